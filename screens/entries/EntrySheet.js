import { usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import DeleteEntrySheet from './DeleteEntrySheet';
import Button from '../../components/ui/Button';
import { DiscardSheet } from '../../components/ui/ConfirmSheet';
import Sheet from '../../components/ui/Sheet';

export function DeleteEntryButton(props) {
  return <Button testID="entry-delete" kind="text" danger icon="trash-outline" {...props} />;
}

/**
 * The sheet for one weight or feed, or the `question` ('discard' or 'delete') that stands in for it.
 * Its height is fixed, so that it holds still as results and warnings come and go.
 */
export default function EntrySheet({ control, entry, question, setQuestion, onClose, ...frame }) {
  const { isDirty } = useFormState({ control });
  const resume = () => setQuestion(null);
  const askToDiscard = () => setQuestion('discard');
  usePreventRemove(isDirty, askToDiscard);

  if (question === 'discard') return <DiscardSheet onDiscard={onClose} onClose={resume} />;
  if (question === 'delete')
    return <DeleteEntrySheet entry={entry} onDeleted={onClose} onClose={resume} />;
  return (
    <Sheet
      {...frame}
      keepKeyboard
      preventDrag={isDirty}
      onClose={isDirty ? askToDiscard : onClose}
    />
  );
}
