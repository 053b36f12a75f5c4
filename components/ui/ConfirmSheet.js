import { useTranslation } from 'react-i18next';

import Button from './Button';
import Message from './Message';
import ScrollBody from './ScrollBody';
import Sheet from './Sheet';
import Text from './Text';
import useAttempt from './useAttempt';

/** Asks before something is lost. It stays open, with the reason, if `onConfirm` rejects. */
export default function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  disabled,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { attempt, busy, failure } = useAttempt();
  const close = () => !busy && onClose();
  const footer = (
    <>
      <Message text={failure} />
      <Button
        testID="confirm-delete"
        danger
        label={confirmLabel}
        busy={busy}
        disabled={disabled}
        onPress={() => attempt(onConfirm)}
      />
      <Button
        testID="confirm-cancel"
        kind="text"
        label={cancelLabel ?? t('action.cancel')}
        onPress={close}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} isHeld={busy} onClose={close}>
      <ScrollBody>
        <Text muted>{body}</Text>
        {children}
      </ScrollBody>
    </Sheet>
  );
}
