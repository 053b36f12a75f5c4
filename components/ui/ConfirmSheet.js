import Button from './Button';
import { DOUBLE_TAP_MS } from './DoubleTapGuard';
import Footer from './Footer';
import Message from './Message';
import ScrollBody from './ScrollBody';
import Sheet from './Sheet';
import Text from './Text';
import useAsyncAction from './useAsyncAction';
import { t } from '../../i18n';

/**
 * Asks before something is lost. It stays open, with the reason, if `onConfirm` rejects. An
 * `alternative` of { label, onPress } makes it a choice between two ways on.
 */
export default function ConfirmSheet({
  title,
  body,
  confirmLabel,
  confirmTestID = 'confirm-delete',
  danger = true,
  cancelLabel,
  alternative,
  disabled,
  onConfirm,
  onClose,
  children,
}) {
  const { run, busy, error } = useAsyncAction();

  const close = () => !busy && onClose();

  return (
    <Sheet title={title} guardMs={DOUBLE_TAP_MS} preventDrag={busy} onClose={close}>
      <ScrollBody>
        <Text muted>{body}</Text>
        {children}
      </ScrollBody>
      <Footer divided>
        <Message text={error} />
        <Button
          testID={confirmTestID}
          guarded
          danger={danger}
          label={confirmLabel}
          busy={busy}
          disabled={disabled}
          onPress={() => run(onConfirm)}
        />
        <Button
          testID={alternative ? 'choice-second' : 'confirm-cancel'}
          kind="text"
          guarded={Boolean(alternative)}
          label={alternative?.label ?? cancelLabel ?? t('action.cancel')}
          onPress={alternative ? () => run(alternative.onPress) : close}
        />
      </Footer>
    </Sheet>
  );
}

export function DiscardSheet({ onDiscard, onClose }) {
  return (
    <ConfirmSheet
      title={t('unsaved.title')}
      body={t('unsaved.body')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
