import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import SaveButton from './SaveButton';
import useSubmit from './useSubmit';
import Button from '../ui/Button';
import DiscardSheet from '../ui/DiscardSheet';
import ScrollBody from '../ui/ScrollBody';
import Sheet from '../ui/Sheet';

/** The sheet for one weight or feed: fields, live result and Save. It asks before losing input. */
export default function EntrySheet({ form, result, save, remove, onClose, children, ...heading }) {
  const [isAsking, setAsking] = useState(false);
  const saving = useSubmit(form, save.onPress);
  const { isDirty } = form.formState;
  usePreventRemove(isDirty, () => setAsking(true));

  if (isAsking) return <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />;

  const footer = (
    <>
      {result}
      <SaveButton testID={save.testID} label={save.label} saving={saving} />
    </>
  );
  return (
    <Sheet
      {...heading}
      takesKeyboard
      footer={footer}
      isHeld={isDirty}
      onClose={isDirty ? () => setAsking(true) : onClose}
    >
      <ScrollBody>
        {children}
        {remove && (
          <Button testID="entry-delete" kind="text" danger icon="trash-outline" {...remove} />
        )}
      </ScrollBody>
    </Sheet>
  );
}
