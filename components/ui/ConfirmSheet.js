import { useTranslation } from 'react-i18next';

import Button from './Button';
import Message from './Message';
import ScrollBody from './ScrollBody';
import Sheet from './Sheet';
import Text from './Text';
import useAsyncAction from './useAsyncAction';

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
  const { run, busy, failure } = useAsyncAction();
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
        onPress={() => run(onConfirm)}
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
    <Sheet title={title} footer={footer} preventDrag={busy} onClose={close}>
      <ScrollBody>
        <Text muted>{body}</Text>
        {children}
      </ScrollBody>
    </Sheet>
  );
}
