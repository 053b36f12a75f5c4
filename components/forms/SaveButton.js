import { Keyboard } from 'react-native';

import Button from '../ui/Button';
import Message from '../ui/Message';
import useAsyncAction from '../ui/useAsyncAction';

/** Validates the `form`, if there is one, and saves once. A failed save says why, above the button. */
export default function SaveButton({ form, onSave, ...rest }) {
  const { run, busy, failure } = useAsyncAction();
  // With the keyboard down, a refused form's errors have room to show.
  const save = () => run(form ? form.handleSubmit(onSave, () => Keyboard.dismiss()) : onSave);
  return (
    <>
      <Message text={failure} />
      <Button busy={busy} onPress={save} {...rest} />
    </>
  );
}
