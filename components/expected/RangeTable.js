import { StyleSheet, View } from 'react-native';

import { buildExpectedDays } from '../../clinical/expectedRange';
import { DAY, elapsed, getWholeDays, timestampAfter } from '../../clinical/time';
import { formatCalendarDate } from '../../format/dates';
import { formatGramsRange, joinParts } from '../../format/quantities';
import { describeChange, formatWeightAtAge } from '../../format/weights';
import { t } from '../../i18n';
import { colors, radii, shadows, space, tones } from '../../theme';
import Inline from '../ui/Inline';
import Text from '../ui/Text';
import WeightStatus from '../weights/WeightStatus';

function JudgedWeight({ assessment, limits, position, isWarning }) {
  return (
    <>
      <Inline spread>
        <Text variant="tag" figures>
          {formatWeightAtAge(assessment)}
        </Text>
        <Text variant="caption" muted figures>
          {assessment.isBirth
            ? t('change.birth')
            : t('range.limitsThen', { range: formatGramsRange(limits) })}
        </Text>
      </Inline>
      {!assessment.isBirth && (
        <WeightStatus
          badge={{ tone: isWarning ? 'amber' : 'neutral', label: t(`range.${position}`) }}
          change={describeChange({ fromBirth: assessment.fromBirth })}
        />
      )}
    </>
  );
}

function getHighlight(weights) {
  if (weights.some(({ isWarning }) => isWarning)) return styles.warning;
  return weights.some(({ position }) => position !== 'within') && styles.outside;
}

function DayRow({ day, limits, weights, startsAt, isToday }) {
  const isQuiet = weights.length === 0 && !isToday;
  return (
    <Inline
      testID="range-row"
      accessible
      spread
      style={[
        styles.row,
        day > 0 && styles.divided,
        getHighlight(weights),
        isToday && styles.today,
      ]}
    >
      <Text
        variant={isQuiet ? 'caption' : 'tag'}
        muted={isQuiet}
        color={isToday ? colors.accentStrong : undefined}
      >
        {joinParts(
          isToday && t('range.today'),
          t('range.day', { day, date: formatCalendarDate(startsAt) }),
        )}
      </Text>
      <Text variant="caption" muted={isQuiet} figures>
        {formatGramsRange(limits)}
      </Text>
      {weights.map((judged) => (
        <View key={judged.assessment.id} style={styles.weight}>
          <JudgedWeight {...judged} />
        </View>
      ))}
    </Inline>
  );
}

export default function RangeTable({ assessments, now }) {
  const birthAt = assessments[0].measuredAt;
  const today = getWholeDays(elapsed(birthAt, now));
  const days = buildExpectedDays(assessments);
  const latest = days.flatMap(({ weights }) => weights)[assessments.length - 1];
  return (
    <View style={styles.table}>
      {latest && !latest.assessment.isBirth && (
        <View testID="range-latest" accessible style={[styles.row, styles.weight, styles.latest]}>
          <Text variant="tag" muted>
            {t('range.latest')}
          </Text>
          <JudgedWeight {...latest} />
        </View>
      )}
      {days.map((row) => (
        <DayRow
          key={row.day}
          {...row}
          startsAt={timestampAfter(birthAt, row.day * DAY)}
          isToday={row.day === today}
        />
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
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  latest: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  today: { paddingLeft: space.md, borderLeftWidth: space.xs, borderLeftColor: colors.accent },
  outside: { backgroundColor: colors.page },
  warning: { backgroundColor: tones.amber.tint },
  weight: { width: '100%', gap: space.xs },
});
