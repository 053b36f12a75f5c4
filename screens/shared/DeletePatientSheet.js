import ConfirmSheet from '../../components/ui/ConfirmSheet';
import { useShowToast } from '../../components/ui/Toast';
import { t } from '../../i18n';
import { useActions } from '../../store/hooks';

export default function DeletePatientSheet({ patient, onDeleted, onClose }) {
  const { deletePatients } = useActions();
  const showToast = useShowToast();

  async function confirm() {
    await deletePatients([patient.id]);
    showToast(t('patient.deleted'));
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t('patient.deleteTitle', { mrn: patient.mrn })}
      body={t('patient.deleteBody')}
      confirmLabel={t('patient.delete')}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
