import { StyleSheet } from 'react-native';

import { getAgeCorrection } from '../../clinical/gestation';
import { formatTimeAgo } from '../../format/dates';
import { describeStatus } from '../../format/findings';
import { formatSexAndAge } from '../../format/patients';
import { formatGrams, joinParts } from '../../format/quantities';
import { t } from '../../i18n';
import { colors } from '../../theme';
import Icon from '../ui/Icon';
import Inline from '../ui/Inline';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';
import WeightStatus from '../weights/WeightStatus';

/** A patient in a list. With `onDelete` it can be swiped; without, it stands on a white sheet. */
export default function PatientRow({ patient, latest, hasWaitingFeed, now, onSelect, onDelete }) {
  const { id, mrn, note } = patient;
  const { badge, lead, change } = describeStatus(latest);
  const gestation = getAgeCorrection(patient) > 0 && t('patient.bornAt', { note });
  return (
    <SwipeRow
      testID="patient-row"

      style={[styles.row, !onDelete && styles.outlined]}
      onPress={() => onSelect(id)}
      onDelete={onDelete && (() => onDelete(id))}
    >
      <Text variant="label" style={styles.lineStart}>
        {mrn}
      </Text>
      <Text variant="label" figures>
        {formatGrams(latest.weightG)}
      </Text>
      <Text variant="caption" muted style={styles.lineStart}>
        {joinParts(formatSexAndAge(patient, now), gestation)}
      </Text>
      <Text variant="caption" muted style={styles.lineEnd}>
        {formatTimeAgo(latest.measuredAt, now)}
      </Text>
      <WeightStatus badge={badge} lead={lead} change={change} />
      {hasWaitingFeed && (
        <Inline>
          <Icon name="time-outline" size={18} />
          <Text variant="tag" color={colors.accent}>
            {t('draft.badge')}
          </Text>
        </Inline>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  // One wrapping row with no inner views, since a search builds rows at every keystroke.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  lineStart: { flexGrow: 1, flexBasis: '65%' },
  lineEnd: { minWidth: '25%', textAlign: 'right' },
  outlined: { borderWidth: 1, borderColor: colors.divider },
});
