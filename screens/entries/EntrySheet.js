import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import DeleteEntrySheet from './DeleteEntrySheet';
import Button from '../../components/ui/Button';
import { DiscardSheet } from '../../components/ui/ConfirmSheet';
import Sheet from '../../components/ui/Sheet';
import { t } from '../../i18n';

/**
 * The sheet for one weight or feed, or the question that stands in for it. Its height is fixed, so that
 * it holds still as results and warnings come and go. `children` is handed the Delete button, if any.
 */
export default function EntrySheet({ control, entry, onClose, children, ...frame }) {
  const { isDirty } = useFormState({ control });
  const [question, setQuestion] = useState(null);
  const resume = () => setQuestion(null);
  const askToDiscard = () => setQuestion('discard');
  const navigation = useNavigation();
  // The app itself pops to another screen only once the entry is saved.
  usePreventRemove(isDirty, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : askToDiscard(),
  );

  const deleteButton = entry && (
    <Button
      testID="entry-delete"
      kind="text"
      guarded
      danger
      icon="trash-outline"
      label={t(entry.weightG ? 'weight.delete' : 'feed.delete')}
      onPress={() => setQuestion('delete')}
    />
  );

  if (question === 'discard') return <DiscardSheet onDiscard={onClose} onClose={resume} />;
  if (question === 'delete')
    return <DeleteEntrySheet entry={entry} onDeleted={onClose} onClose={resume} />;
  return (
    <Sheet {...frame} keepKeyboard preventDrag={isDirty} onClose={isDirty ? askToDiscard : onClose}>
      {children(deleteButton)}
    </Sheet>
  );
}
