import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { clamp } from './ageWindow';
import { formatAge } from '../../format/dates';
import { describeStatus } from '../../format/findings';
import { formatGrams, joinParts } from '../../format/quantities';
import { describePercentile, formatRate } from '../../format/weights';
import { t } from '../../i18n';
import { colors, radii, shadows, space } from '../../theme';
import Text from '../ui/Text';
import useAnnouncement from '../ui/useAnnouncement';
import WeightStatus from '../weights/WeightStatus';

const WIDTH = 210;
const CLEARANCE = 18;

/** Opens on the roomier side of its mark, and never past the chart's edges. */
export default function Callout({ mark: { assessment, x, y }, size }) {
  const headline = joinParts(formatGrams(assessment.weightG), formatAge(assessment.age));
  const status = {
    ...describeStatus(assessment),
    lead: assessment.isBirth ? t('change.birth') : formatRate(assessment),
  };
  const { label, second } = describePercentile(assessment);
  const percentile = joinParts(label, second);
  const live = useAnnouncement(
    joinParts(headline, status.badge?.label, ...status.checks, status.change?.label, percentile),
  );
  const place = {
    left: clamp(x - WIDTH / 2, 0, size.width - WIDTH),
    ...(y > size.height / 2 ? { bottom: size.height - y + CLEARANCE } : { top: y + CLEARANCE }),
  };
  return (
    <Animated.View
      testID="chart-callout"
      accessible
      {...live}
      entering={FadeIn.duration(120)}
      style={[styles.callout, place]}
    >
      <Text variant="label" figures>
        {headline}
      </Text>
      <WeightStatus {...status} />
      <Text variant="tag" figures>
        {percentile}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    width: WIDTH,
    gap: space.xs,
    padding: space.row,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.toast,
    pointerEvents: 'none',
  },
});
