import { formatGrams, joinParts, formatPounds, formatSigned } from '../../format/quantities';
import { describeChange, describePercentile } from '../../format/weights';
import { t } from '../../i18n';
import { tones } from '../../theme';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import StatRow from '../ui/StatRow';
import Text from '../ui/Text';

/**
 * A weight's two leading figures, then its verdict on loss. For a newborn they are loss and
 * percentile; from day 14, percentile and gain per day.
 */
export default function WeightStats({ assessment, withWeight, note }) {
  const { weightG, isBirth, isNewborn, score, fromPrevious } = assessment;
  const change = describeChange(assessment);
  const percentile = describePercentile(assessment);
  const rate = isNewborn ? null : fromPrevious.gramsPerDay;

  const percentileStat = score
    ? { value: percentile.figure, caption: percentile.name }
    : { value: '–', caption: percentile.figure };
  const changeStat =
    rate === null
      ? {
          value: change.figure,
          caption: t('change.fromBirth', { direction: change.direction }),
          color: change.tone === 'neutral' ? undefined : tones[change.tone].text,
        }
      : { value: formatSigned(rate), caption: t('change.rate') };
  const stats = isNewborn ? [changeStat, percentileStat] : [percentileStat, changeStat];
  const weightStat = { value: formatGrams(weightG), caption: formatPounds(weightG) };
  const badge = rate === null && !isBirth ? change.verdict : change.label;

  return (
    <>
      <StatRow items={withWeight ? [weightStat, ...stats] : stats} />
      <Inline centered>
        {badge && <Badge tone={change.tone} label={badge} />}
        <Text variant="caption" muted figures centered>
          {joinParts(percentile.second, note)}
        </Text>
      </Inline>
    </>
  );
}
