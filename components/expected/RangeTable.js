import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { expectedDays } from '../../clinical/expectedRange';
import { ageText } from '../../format/dates';
import { gramsRangeText, gramsText } from '../../format/quantities';
import { describeChange } from '../../format/readings';
import { colors, radii, shadows, space, tones } from '../../theme';
import Badge from '../ui/Badge';
import Line from '../ui/Line';
import Text from '../ui/Text';

function JudgedWeight({ reading, limits, position, isWarning }) {
  const { t } = useTranslation();
  const change = describeChange(reading);
  const word = t(`range.${position}`);
  return (
    <View style={styles.weight}>
      <Line spread>
        <Text variant="tag" figures>
          {t('range.weightAt', { weight: gramsText(reading.weightG), age: ageText(reading.age) })}
        </Text>
        <Text variant="caption" muted figures>
          {reading.isBirth
            ? change.label
            : t('range.limitsThen', { range: gramsRangeText(limits) })}
        </Text>
      </Line>
      {!reading.isBirth && (
        <Line>
          <Badge tone={isWarning ? 'amber' : 'neutral'} label={word} />
          <Badge tone={change.tone} label={change.label} />
        </Line>
      )}
    </View>
  );
}

function highlightOf(weights) {
  if (weights.some(({ isWarning }) => isWarning)) return styles.warning;
  return weights.some(({ position }) => position !== 'within') && styles.outside;
}

export default function RangeTable({ readings }) {
  const { t } = useTranslation();
  return (
    <View style={styles.table}>
      {expectedDays(readings).map(({ day, limits, weights }) => (
        <View
          key={day}
          testID="range-row"
          accessible
          style={[styles.row, day > 0 && styles.divided, highlightOf(weights)]}
        >
          <Line spread>
            <Text variant="strong">{t('range.day', { day })}</Text>
            <Text figures>{gramsRangeText(limits)}</Text>
          </Line>
          {weights.map((judged) => (
            <JudgedWeight key={judged.reading.id} {...judged} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
  },
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.row },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  outside: { backgroundColor: colors.page },
  warning: { backgroundColor: tones.amber.tint },
  weight: { gap: space.xs },
});
