import { StyleSheet, View } from 'react-native';

import { expectedDays } from '../../clinical/expectedRange';
import { formatAge } from '../../format/dates';
import { formatGramsRange, formatGrams, joinParts } from '../../format/quantities';
import { describeChange } from '../../format/weights';
import { t } from '../../i18n';
import { colors, radii, shadows, space, tones } from '../../theme';
import Badge from '../ui/Badge';
import Inline from '../ui/Inline';
import Text from '../ui/Text';

function JudgedWeight({ assessment, limits, position, isWarning, isLatest }) {
  const change = describeChange(assessment);
  const weightAt = t('range.weightAt', {
    weight: formatGrams(assessment.weightG),
    age: formatAge(assessment.age),
  });
  return (
    <View style={styles.weight}>
      <Inline spread>
        <Text variant="tag" figures color={isLatest ? colors.accentStrong : undefined}>
          {joinParts(isLatest && t('range.latest'), weightAt)}
        </Text>
        <Text variant="caption" muted figures>
          {assessment.isBirth
            ? change.label
            : t('range.limitsThen', { range: formatGramsRange(limits) })}
        </Text>
      </Inline>
      {!assessment.isBirth && (
        <Inline>
          <Badge tone={isWarning ? 'amber' : 'neutral'} label={t(`range.${position}`)} />
          <Badge tone={change.tone} label={change.label} />
        </Inline>
      )}
    </View>
  );
}

function getHighlight(weights) {
  if (weights.some(({ isWarning }) => isWarning)) return styles.warning;
  return weights.some(({ position }) => position !== 'within') && styles.outside;
}

export default function RangeTable({ assessments }) {
  const latest = assessments.at(-1);
  const days = expectedDays(assessments);
  const judgedLatest = days
    .flatMap(({ weights }) => weights)
    .find(({ assessment }) => assessment === latest);
  return (
    <View style={styles.table}>
      {judgedLatest && !latest.isBirth && (
        <View testID="range-latest" accessible style={[styles.row, styles.latest, styles.summary]}>
          <JudgedWeight isLatest {...judgedLatest} />
        </View>
      )}
      {days.map(({ day, limits, weights }) => {
        const isEmpty = weights.length === 0;
        const heading = (
          <>
            <Text variant={isEmpty ? 'caption' : 'strong'} muted={isEmpty}>
              {t('range.day', { day })}
            </Text>
            <Text variant={isEmpty ? 'caption' : 'body'} muted={isEmpty} figures>
              {formatGramsRange(limits)}
            </Text>
          </>
        );
        return isEmpty ? (
          <Inline key={day} testID="range-row" accessible spread style={styles.emptyRow}>
            {heading}
          </Inline>
        ) : (
          <View
            key={day}
            testID="range-row"
            accessible
            style={[
              styles.row,
              day > 0 && styles.divided,
              getHighlight(weights),
              weights.at(-1).assessment === latest && styles.latest,
            ]}
          >
            <Inline spread>{heading}</Inline>
            {weights.map((judged) => (
              <JudgedWeight
                key={judged.assessment.id}
                isLatest={judged.assessment === latest}
                {...judged}
              />
            ))}
          </View>
        );
      })}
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
  emptyRow: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  latest: { paddingLeft: space.md, borderLeftWidth: space.xs, borderLeftColor: colors.accent },
  summary: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  outside: { backgroundColor: colors.page },
  warning: { backgroundColor: tones.amber.tint },
  weight: { gap: space.xs },
});
