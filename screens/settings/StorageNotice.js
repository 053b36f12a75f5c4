import { useTranslation } from 'react-i18next';

import Button from '../../components/ui/Button';
import Inline from '../../components/ui/Inline';
import Message from '../../components/ui/Message';
import Notice from '../../components/ui/Notice';
import useAnnouncement from '../../components/ui/useAnnouncement';
import useAsyncAction from '../../components/ui/useAsyncAction';
import { dateTimeText } from '../../format/dates';
import { localTimestamp } from '../../services/clock';
import { useActions, useSettings, useStoreSelector } from '../../store/hooks';

/** What the launch could not read, and the ways forward. It cannot be dismissed while saving is off. */
export default function StorageNotice({ style, onDeleteAll }) {
  const { t } = useTranslation();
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
      lines={causes.map(({ cause, at }) =>
        t(`storage.${cause}`, { time: at && dateTimeText(localTimestamp(at)) }),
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
