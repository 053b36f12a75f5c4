import { useTranslation } from 'react-i18next';

import FormText from './FormText';
import { parseNote } from '../../clinical/input/text';

export default function NoteField(props) {
  const { t } = useTranslation();
  return (
    <FormText
      name="note"
      optional
      label={t('entry.note')}
      hint={t('entry.noteHint')}
      read={parseNote}
      {...props}
    />
  );
}
