import Button from '../ui/Button';
import Message from '../ui/Message';

/** Takes the result of useSubmit as `saving`. */
export default function SaveButton({ saving: { submit, busy, failure }, ...rest }) {
  return (
    <>
      <Message text={failure} />
      <Button busy={busy} onPress={submit} {...rest} />
    </>
  );
}
