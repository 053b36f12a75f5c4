import Button from '../../components/ui/Button';
import Inline from '../../components/ui/Inline';
import Message from '../../components/ui/Message';
import Notice from '../../components/ui/Notice';
import useAnnouncement from '../../components/ui/useAnnouncement';
import useAsyncAction from '../../components/ui/useAsyncAction';
import { formatDateTime } from '../../format/dates';
import { t } from '../../i18n';
import { localTimestamp } from '../../services/clock';
import { useActions, useSettings, useStoreSelector } from '../../store/hooks';

/** One time, or each backup's own: the newest alone would hide a save that another backup missed. */
function backupTimesText(times) {
  const backups = Object.entries(times).map(([name, at]) => ({
    name,
    time: formatDateTime(localTimestamp(at)),
  }));
  return backups.every(({ time }) => time === backups[0].time)
    ? backups[0]?.time
    : backups.map(({ name, time }) => t(`storage.spare.${name}`, { time })).join('; ');
}

/** What the launch could not read, and the ways forward. It cannot be dismissed while saving is off. */
export default function StorageNotice({ style, onDeleteAll }) {
  const { dismissNotices } = useActions();
  const { fault } = useStoreSelector((state) => state.health);
  const { notices } = useSettings();
  const { run, failure } = useAsyncAction();
  const causes = fault ? [{ cause: fault }] : notices;
  const live = useAnnouncement(causes.length > 0 && t('storage.title'));
  if (causes.length === 0) return null;
  return (
    <Notice
      testID="storage-notice"
      role="alert"
      style={style}
      {...live}
      tone={fault ? 'red' : 'amber'}
      title={t('storage.title')}
      lines={causes.map(({ cause, times }) =>
        t(`storage.${cause}`, { time: times && backupTimesText(times) }),
      )}
    >
      <Message text={failure} />
      <Inline>
        {!fault && (
          <Button
            testID="notice-dismiss"
            kind="tile"
            label={t('storage.dismiss')}
            onPress={() => run(dismissNotices)}
          />
        )}
        <Button
          testID="delete-all"
          kind="tile"
          danger
          label={t('erase.action')}
          onPress={onDeleteAll}
        />
      </Inline>
    </Notice>
  );
}
