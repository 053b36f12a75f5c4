import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../components/ui/ConfirmSheet';
import { useShowToast } from '../../components/ui/Toast';
import { dateTimeText } from '../../format/dates';
import { weighingsText } from '../../format/feeds';
import { gramsText, joinParts } from '../../format/quantities';
import { useActions } from '../../store/hooks';

/** Asks before deleting a weight or a feed. */
export default function DeleteEntrySheet({ entry, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { deleteEntry } = useActions();
  const showToast = useShowToast();
  const [kind, amount] = entry.weightG
    ? ['weight', gramsText(entry.weightG)]
    : ['feed', weighingsText(entry)];

  async function confirm() {
    await deleteEntry(entry.id);
    showToast(t(`${kind}.deleted`));
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t(`${kind}.deleteTitle`)}
      body={t('entry.deleteBody', { entry: joinParts(amount, dateTimeText(entry.measuredAt)) })}
      confirmLabel={t(`${kind}.delete`)}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
