import { use } from 'react';

import { describeHeadline } from '../../format/findings';
import { joinParts } from '../../format/quantities';
import {
  describeChange,
  describePercentile,
  describePercentileFigure,
  describeRecentChange,
} from '../../format/weights';
import { t } from '../../i18n';
import { tones } from '../../theme';
import Banner from '../ui/Banner';
import ResultPanel from '../ui/ResultPanel';
import { IsSheetShortContext } from '../ui/Sheet';
import StatRow from '../ui/StatRow';
import Text from '../ui/Text';

/** For a newborn the loss leads; from day 14, the gain and the percentile. */
function listFigures(assessment) {
  const { figure, direction, tone } = describeChange(assessment);
  const fromBirth = {
    value: figure,
    caption: t('change.fromBirth', { direction }),
    color: tone === 'neutral' ? undefined : tones[tone].text,
  };
  const others = [describeRecentChange(assessment), describePercentileFigure(assessment)];
  return assessment.isNewborn ? [fromBirth, ...others] : [...others, fromBirth];
}

/** The live result of the weight being typed. */
export default function WeightResult({ assessment, placeholder }) {
  const isShort = use(IsSheetShortContext);
  const panel = { testID: 'weight-result', minHeight: isShort ? 70 : 110 };
  if (!assessment) return <ResultPanel {...panel} placeholder={placeholder} />;

  const headline = describeHeadline(assessment);
  const figures = listFigures(assessment);
  const { second } = describePercentile(assessment);
  const summary = joinParts(...figures.map(({ value, caption }) => `${value} ${caption}`));
  const caption = isShort ? summary : second;
  return (
    <ResultPanel {...panel} spoken={joinParts(headline.title, ...headline.lines, summary)}>
      <Banner
        compact={isShort}
        {...headline}
        lines={isShort ? headline.lines.slice(0, 1) : headline.lines}
      />
      {!isShort && <StatRow items={figures} />}
      {caption && (
        <Text variant="caption" centered>
          {caption}
        </Text>
      )}
    </ResultPanel>
  );
}
