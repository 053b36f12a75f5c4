import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../components/ui/ConfirmSheet';
import { useShowToast } from '../../components/ui/Toast';
import { dateTimeText } from '../../format/dates';
import { describeTransfer } from '../../format/feeds';
import { joinParts, gramsText } from '../../format/quantities';
import { useActions } from '../../store/hooks';

/** `kind` is 'weight' or 'feed'. */
export default function DeleteEntrySheet({ kind, entry, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { deleteWeight, deleteFeed } = useActions();
  const showToast = useShowToast();
  const [remove, amount] =
    kind === 'weight'
      ? [deleteWeight, gramsText(entry.weightG)]
      : [deleteFeed, describeTransfer(entry.transfer).label];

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
