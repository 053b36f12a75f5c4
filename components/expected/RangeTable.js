import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { expectedDays } from '../../clinical/expectedRange';
import { ageText } from '../../format/dates';
import { gramsRangeText, gramsText } from '../../format/quantities';
import { describeChange } from '../../format/weights';
import { colors, radii, shadows, space, tones } from '../../theme';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

function JudgedWeight({ assessment, limits, position, isWarning }) {
  const { t } = useTranslation();
  const change = describeChange(assessment);
  const word = t(`range.${position}`);
  return (
    <View style={styles.weight}>
      <Inline spread>
        <Text variant="tag" figures>
          {t('range.weightAt', {
            weight: gramsText(assessment.weightG),
            age: ageText(assessment.age),
          })}
        </Text>
        <Text variant="caption" muted figures>
          {assessment.isBirth
            ? change.label
            : t('range.limitsThen', { range: gramsRangeText(limits) })}
        </Text>
      </Inline>
      {!assessment.isBirth && (
        <Inline>
          <Badge tone={isWarning ? 'amber' : 'neutral'} label={word} />
          <Badge tone={change.tone} label={change.label} />
        </Inline>
      )}
    </View>
  );
}

function highlightOf(weights) {
  if (weights.some(({ isWarning }) => isWarning)) return styles.warning;
  return weights.some(({ position }) => position !== 'within') && styles.outside;
}

export default function RangeTable({ assessments }) {
  const { t } = useTranslation();
  return (
    <View style={styles.table}>
      {expectedDays(assessments).map(({ day, limits, weights }) => (
        <View
          key={day}
          testID="range-row"
          accessible
          style={[styles.row, day > 0 && styles.divided, highlightOf(weights)]}
        >
          <Inline spread>
            <Text variant="strong">{t('range.day', { day })}</Text>
            <Text figures>{gramsRangeText(limits)}</Text>
          </Inline>
          {weights.map((judged) => (
            <JudgedWeight key={judged.assessment.id} {...judged} />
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
