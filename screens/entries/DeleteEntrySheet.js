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
  const { deleteWeight, deleteFeed } = useActions();
  const showToast = useShowToast();
  const [kind, remove, amount] = entry.weightG
    ? ['weight', deleteWeight, gramsText(entry.weightG)]
    : ['feed', deleteFeed, weighingsText(entry)];

  async function confirm() {
    await remove(entry.id);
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
