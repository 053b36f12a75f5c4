import { useState } from 'react';

import { isConfirmationWord } from '../../clinical/input/text';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import TextField from '../../components/ui/TextField';
import { useShowToast } from '../../components/ui/Toast';
import { formatError } from '../../format/errors';
import { t } from '../../i18n';
import { useActions } from '../../store/hooks';

export default function DeleteAllSheet({ onClose }) {
  const { deleteAllData } = useActions();
  const showToast = useShowToast();
  const [word, setWord] = useState('');

  async function erase() {
    const { isFinished } = await deleteAllData();
    if (isFinished) showToast(t('erase.done'));
    else showToast(formatError({ error: 'eraseUnfinished' }), 'amber');
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('erase.title')}
      body={t('erase.body')}
      confirmLabel={t('erase.action')}
      disabled={!isConfirmationWord(word, t('erase.word'))}
      onConfirm={erase}
      onClose={onClose}
    >
      <TextField
        testID="delete-word"
        label={t('erase.label')}
        autoCapitalize="characters"
        value={word}
        onChange={setWord}
      />
    </ConfirmSheet>
  );
}
