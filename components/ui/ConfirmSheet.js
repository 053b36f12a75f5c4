import Button from './Button';
import Message from './Message';
import ScrollBody from './ScrollBody';
import Sheet, { SheetFooter } from './Sheet';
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
  cancelLabel,
  alternative,
  disabled,
  onConfirm,
  onClose,
  children,
}) {
  const { run, busy, failure } = useAsyncAction();
  const close = () => !busy && onClose();

  return (
    <Sheet title={title} preventDrag={busy} onClose={close}>
      <ScrollBody>
        <Text muted>{body}</Text>
        {children}
      </ScrollBody>
      <SheetFooter>
        <Message text={failure} />
        <Button
          testID={alternative ? 'choice-first' : 'confirm-delete'}
          danger={!alternative}
          label={confirmLabel}
          busy={busy}
          disabled={disabled}
          onPress={() => run(onConfirm)}
        />
        <Button
          testID={alternative ? 'choice-second' : 'confirm-cancel'}
          kind="text"
          label={alternative?.label ?? cancelLabel ?? t('action.cancel')}
          onPress={alternative ? () => run(alternative.onPress) : close}
        />
      </SheetFooter>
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
