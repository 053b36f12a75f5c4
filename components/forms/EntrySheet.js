import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import SaveButton from './SaveButton';
import Typing from './Typing';
import Button from '../ui/Button';
import DiscardSheet from '../ui/DiscardSheet';
import ScrollBody from '../ui/ScrollBody';
import Sheet from '../ui/Sheet';

/**
 * The sheet for one weight or feed: fields, live result and Save. It asks before losing input.
 * Its height is fixed, so that it holds still as results and warnings come and go.
 */
export default function EntrySheet({ form, result, save, remove, onClose, children, ...frame }) {
  const [question, setQuestion] = useState(null);
  const resume = () => setQuestion(null);
  const askToDiscard = () => setQuestion(<DiscardSheet onDiscard={onClose} onClose={resume} />);
  const { isDirty } = form.formState;
  usePreventRemove(isDirty, askToDiscard);

  if (question) return question;

  const footer = (
    <>
      {result}
      <SaveButton form={form} {...save} />
    </>
  );
  return (
    <Typing>
      <Sheet
        {...frame}
        keepKeyboard
        footer={footer}
        preventDrag={isDirty}
        onClose={isDirty ? askToDiscard : onClose}
      >
        <ScrollBody>
          {children}
          {remove && (
            <Button
              testID="entry-delete"
              kind="text"
              danger
              icon="trash-outline"
              label={remove.label}
              onPress={() => setQuestion(remove.question(resume))}
            />
          )}
        </ScrollBody>
      </Sheet>
    </Typing>
  );
}
