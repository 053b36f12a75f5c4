import { StyleSheet, View } from 'react-native';

import { agoText } from '../../format/dates';
import { sexAndAgeText } from '../../format/patients';
import { gramsText, joinParts } from '../../format/quantities';
import {
  checkLabels,
  describeChange,
  describePercentile,
  flagLabel,
  rateText,
} from '../../format/weights';
import { t } from '../../i18n';
import { colors, space } from '../../theme';
import Badge from '../ui/Badge';
import { IconTile } from '../ui/Icon';
import Inline from '../ui/Inline';
import RowCard from '../ui/RowCard';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';

/** The first flag and a count of the rest, then the checks. */
function alertsText(latest, { hasGaps }) {
  const [first, ...rest] = latest.flags;
  const flags = first && t('patients.flags', { first: flagLabel(first), count: rest.length });
  return joinParts(flags, ...checkLabels(latest), hasGaps && t('gaps.label'));
}

function PatientSummary({ patient, latest, hasWaitingFeed, now }) {
  const change = describeChange(latest);
  const alerts = alertsText(latest, patient);
  return (
    <>
      <IconTile name={`${patient.sex}-outline`} />
      <View style={styles.lines}>
        <Inline spread>
          <Text variant="label">{patient.mrn}</Text>
          <Text variant="label" figures>
            {gramsText(latest.weightG)}
          </Text>
        </Inline>
        <Text variant="caption" muted>
          {joinParts(
            sexAndAgeText(patient, now),
            t('patient.weighed', { ago: agoText(latest.measuredAt, now) }),
          )}
        </Text>
        {!latest.isNewborn && (
          <Text variant="tag" figures>
            {joinParts(describePercentile(latest).label, rateText(latest))}
          </Text>
        )}
        <Inline>
          {alerts !== '' && <Badge tone="amber" label={alerts} />}
          <Badge tone={change.tone} label={change.label} />
          {hasWaitingFeed && <Badge tone="neutral" icon="time-outline" label={t('draft.badge')} />}
        </Inline>
      </View>
    </>
  );
}

/** A patient in a list. With `onDelete` it can be swiped; without, it stands on a white sheet. */
export default function PatientRow({ onSelect, onDelete, ...summary }) {
  const { id } = summary.patient;
  const row = { testID: 'patient-row', across: true, onPress: () => onSelect(id) };
  return onDelete ? (
    <SwipeRow recordId={id} onDelete={() => onDelete(id)} {...row}>
      <PatientSummary {...summary} />
    </SwipeRow>
  ) : (
    <RowCard style={styles.outlined} {...row}>
      <PatientSummary {...summary} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  outlined: { marginBottom: space.row, borderWidth: 1, borderColor: colors.divider },
  lines: { flex: 1, gap: space.xs },
});
