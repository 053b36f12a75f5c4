import ConfirmSheet from '../../components/ui/ConfirmSheet';
import { formatDraft } from '../../format/feeds';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useDraft, useRecord } from '../../store/hooks';

/** Asks before a weight `typed` in the home calculator changes a patient's unsaved feed. */
export default function DraftConflictSheet({ patientId, typed, onConfirm, onClose }) {
  const { patient } = useRecord(patientId);
  const own = useDraft(patientId);
  const now = useNow();
  const wording = (typed.pre.trim() && 'replace') || (typed.post.trim() && 'complete') || 'change';
  return (
    <ConfirmSheet
      title={t(`draft.${wording}.title`, { mrn: patient.mrn })}
      body={t('draft.conflict', {
        own: own && formatDraft(own, now),
        typed: formatDraft(typed, now),
      })}
      confirmLabel={t(`draft.${wording}.confirm`)}
      confirmTestID="draft-use-typed"
      danger={wording === 'replace'}
      onConfirm={() => onConfirm(patientId)}
      onClose={onClose}
    />
  );
}
