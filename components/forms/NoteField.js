import { t } from '../../i18n';
import TextField from '../ui/TextField';

export default function NoteField(props) {
  return <TextField optional label={t('entry.note')} hint={t('entry.noteHint')} {...props} />;
}
