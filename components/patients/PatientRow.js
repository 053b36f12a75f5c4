import { StyleSheet } from 'react-native';

import { formatTimeAgo } from '../../format/dates';
import { formatSexAndAge } from '../../format/patients';
import { formatGrams, joinParts } from '../../format/quantities';
import {
  checkLabels,
  describeChange,
  describePercentile,
  flagLabel,
  formatRate,
} from '../../format/weights';
import { t } from '../../i18n';
import { colors, sizes, space } from '../../theme';
import Badge from '../ui/Badge';
import { IconTile } from '../ui/Icon';
import SwipeRow from '../ui/SwipeRow';
import Text from '../ui/Text';

/** The first flag and a count of the rest, then the checks. */
function formatAlerts(latest, { hasGaps }) {
  const [first, ...rest] = latest.flags;
  const flags = first && t('patients.flags', { first: flagLabel(first), count: rest.length });
  return joinParts(flags, ...checkLabels(latest), hasGaps && t('gaps.label'));
}

/** A patient in a list. With `onDelete` it can be swiped; without, it stands on a white sheet. */
export default function PatientRow({ patient, latest, hasWaitingFeed, now, onSelect, onDelete }) {
  const { id, mrn, sex } = patient;
  const change = describeChange(latest);
  const alerts = formatAlerts(latest, patient);
  return (
    <SwipeRow
      testID="patient-row"
      recordId={id}
      style={[styles.row, !onDelete && styles.outlined]}
      onPress={() => onSelect(id)}
      onDelete={onDelete && (() => onDelete(id))}
    >
      <IconTile name={`${sex}-outline`} style={styles.tile} />
      <Text variant="label" style={styles.mrn}>
        {mrn}
      </Text>
      <Text variant="label" figures>
        {formatGrams(latest.weightG)}
      </Text>
      <Text variant="caption" muted style={styles.line}>
        {joinParts(
          formatSexAndAge(patient, now),
          t('patient.weighed', { ago: formatTimeAgo(latest.measuredAt, now) }),
        )}
      </Text>
      {!latest.isNewborn && (
        <Text variant="tag" figures style={styles.line}>
          {joinParts(describePercentile(latest).label, formatRate(latest))}
        </Text>
      )}
      {alerts !== '' && <Badge tone="amber" label={alerts} />}
      <Badge tone={change.tone} label={change.label} />
      {hasWaitingFeed && <Badge tone="neutral" icon="time-outline" label={t('draft.badge')} />}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  // One wrapping row with no inner views, since a search redraws it at every keystroke.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    columnGap: space.sm,
    paddingLeft: space.lg + sizes.target + space.md,
  },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  tile: { position: 'absolute', top: space.md, left: space.lg },
  mrn: { flexGrow: 1 },
  line: { width: '100%' },
});
