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

      style={!onDelete && styles.outlined}
      onPress={() => onSelect(id)}
      onDelete={onDelete && (() => onDelete(id))}
    >
      <Inline spread>
        <Text variant="label">{mrn}</Text>
        <Text variant="label" figures>
          {formatGrams(latest.weightG)}
        </Text>
      </Inline>
      <Inline spread>
        <Text variant="caption" muted>
          {joinParts(formatSexAndAge(patient, now), gestation)}
        </Text>
        <Text variant="caption" muted>
          {formatTimeAgo(latest.measuredAt, now)}
        </Text>
      </Inline>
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
  outlined: { borderWidth: 1, borderColor: colors.divider },
});
