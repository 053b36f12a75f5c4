import ConfirmSheet from '../../components/ui/ConfirmSheet';
import { useShowToast } from '../../components/ui/Toast';
import { formatDateTime } from '../../format/dates';
import { formatFeed, formatWeighings } from '../../format/feeds';
import { formatGrams, joinParts } from '../../format/quantities';
import { t } from '../../i18n';
import { useActions } from '../../store/hooks';

/** Asks before deleting a weight or a feed. */
export default function DeleteEntrySheet({ entry, onDeleted, onClose }) {
  const { deleteEntry } = useActions();
  const showToast = useShowToast();
  const [kind, amount] = entry.weightG
    ? ['weight', formatGrams(entry.weightG)]
    : ['feed', joinParts(formatFeed(entry), formatWeighings(entry))];

  async function confirm() {
    await deleteEntry(entry.id);
    showToast(t(`${kind}.deleted`));
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t(`${kind}.deleteTitle`)}
      body={t('entry.deleteBody', { entry: joinParts(amount, formatDateTime(entry.measuredAt)) })}
      confirmLabel={t(`${kind}.delete`)}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
