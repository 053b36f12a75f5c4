import GrowthChart from '../../components/chart/GrowthChart';
import RangeTable from '../../components/expected/RangeTable';
import RegainCard from '../../components/expected/RegainCard';
import FeedRow from '../../components/feeds/FeedRow';
import EmptyState from '../../components/ui/EmptyState';
import Text from '../../components/ui/Text';
import WeightRow from '../../components/weights/WeightRow';
import { bandLimitsText } from '../../format/feeds';
import { referenceCaption } from '../../format/weights';
import { t } from '../../i18n';

const caption = (text) =>
  text && (
    <Text key="caption" variant="caption" muted>
      {text}
    </Text>
  );

const newestFirst = (entries) => [...entries].reverse();

/** Each tab as the keyed blocks that the patient's list draws under its header. */
export const tabContents = {
  chart: ({ patient, assessments, settings }) => [
    <GrowthChart
      key="chart"
      assessments={assessments}
      sex={patient.sex}
      chartRef={settings.chartRef}
    />,
  ],
  weights: ({ assessments, settings, weightActions }) => [
    ...newestFirst(assessments).map((reading) => (
      <WeightRow key={reading.id} reading={reading} {...weightActions} />
    )),
    caption(referenceCaption(settings.chartRef)),
  ],
  expected: ({ patient, assessments }) => [
    <RegainCard key="regain" patient={patient} assessments={assessments} />,
    <RangeTable key="table" assessments={assessments} />,
    caption(t('range.about')),
  ],
  feeds: ({ feedResults, settings, feedActions }) => [
    ...newestFirst(feedResults).map((feed) => (
      <FeedRow key={feed.id} feed={feed} {...feedActions} />
    )),
    feedResults.length === 0 ? (
      <EmptyState
        key="empty"
        icon="water-outline"
        title={t('feeds.empty')}
        hint={t('feeds.emptyHint')}
      />
    ) : (
      caption(bandLimitsText(settings))
    ),
  ],
};
