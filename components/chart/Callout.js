import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { clamp } from './ageWindow';
import { factLine } from '../../format/quantities';
import { describeReading } from '../../format/readings';
import { colors, radii, shadows, space } from '../../theme';
import Text from '../ui/Text';
import useAnnouncement from '../ui/useAnnouncement';
import Verdict from '../weights/Verdict';

const WIDTH = 210;
const CLEARANCE = 18;

/** Opens on the roomier side of its mark, and never past the chart's edges. */
export default function Callout({ mark: { reading, x, y }, size }) {
  const words = describeReading(reading);
  const headline = factLine(words.grams, words.age);
  const live = useAnnouncement(factLine(headline, words.change.label, words.percentile.label));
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
      <Verdict words={words} lossLeads={reading.lossLeads} />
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
