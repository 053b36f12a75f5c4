import { useTranslation } from 'react-i18next';

import TextField from '../ui/TextField';

export default function NoteField(props) {
  const { t } = useTranslation();
  return <TextField optional label={t('entry.note')} hint={t('entry.noteHint')} {...props} />;
}
