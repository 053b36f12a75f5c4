import { Keyboard } from 'react-native';

import Button from '../ui/Button';
import Message from '../ui/Message';
import useAsyncAction from '../ui/useAsyncAction';

/**
 * Validates the `form`, if there is one, and saves once. A failed save says why, above the button.
 * While a warning is held back, the first tap calls `showWarning` and the second saves.
 */
export default function SaveButton({ form, onSave, showWarning, ...rest }) {
  const { run, busy, error } = useAsyncAction();

  function save() {
    // With the keyboard down, a warning or a refused form's errors have room to show.
    if (!showWarning)
      return run(form ? form.handleSubmit(onSave, () => Keyboard.dismiss()) : onSave);
    Keyboard.dismiss();
    return showWarning();
  }

  return (
    <>
      <Message text={error} />
      <Button
        guarded
        busy={busy}
        onPress={save}
        // A browser would leave the field before the tap arrives. A phone does not.
        onMouseDown={(event) => event.preventDefault()}
        {...rest}
      />
    </>
  );
}
