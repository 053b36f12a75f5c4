import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';

export default function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('unsaved.title')}
      body={t('unsaved.body')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
