import Button from '../../components/ui/Button';
import Inline from '../../components/ui/Inline';
import Message from '../../components/ui/Message';
import Notice from '../../components/ui/Notice';
import useAnnouncement from '../../components/ui/useAnnouncement';
import useAsyncAction from '../../components/ui/useAsyncAction';
import { formatDamage } from '../../format/damage';
import { t } from '../../i18n';
import { toLocalTimestamp } from '../../services/clock';
import { useActions } from '../../store/hooks';

/** What the launch could not read, and the ways forward. */
export default function StorageNotice({ damage, style, onDeleteAll }) {
  const { repair } = useActions();
  const { run, busy, error } = useAsyncAction();
  const live = useAnnouncement(t('storage.title'));
  const canRepair = !damage.some(({ isBlocking }) => isBlocking);
  const lines = formatDamage(
    damage.map((item) => ({ ...item, at: toLocalTimestamp(item.savedAt ?? 0) })),
  );

  return (
    <Notice
      testID="storage-notice"
      role="alert"
      style={style}
      {...live}
      tone="red"
      title={t('storage.title')}
      lines={[...lines, t('storage.savingOff'), canRepair && t('storage.repairHint')]}
    >
      <Message text={error} />
      <Inline>
        {canRepair && (
          <Button
            testID="notice-continue"
            kind="tile"
            guarded
            label={t('action.continue')}
            busy={busy}
            onPress={() => run(repair)}
          />
        )}
        <Button
          testID="delete-all"
          kind="tile"
          guarded
          danger
          label={t('erase.action')}
          onPress={onDeleteAll}
        />
      </Inline>
    </Notice>
  );
}
