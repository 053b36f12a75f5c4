import { Keyboard } from 'react-native';

import useAttempt from '../ui/useAttempt';

/** Validates a form and saves it once. A refused or failed save keeps what was typed. */
export default function useSubmit(form, save) {
  const { attempt, ...status } = useAttempt();
  // With the keyboard down, the errors have room to show.
  const submit = () => attempt(form.handleSubmit(save, () => Keyboard.dismiss()));
  return { submit, ...status };
}
