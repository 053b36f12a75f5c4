import { useState } from 'react';

import BandLimits from './BandLimits';
import { GAIN_CREDIT } from '../../clinical/expectedGain';
import { CREDITS } from '../../clinical/lms';
import NoLockNotice from '../../components/shared/NoLockNotice';
import ReferenceChoice from '../../components/shared/ReferenceChoice';
import Button from '../../components/ui/Button';
import Field from '../../components/ui/Field';
import Header from '../../components/ui/Header';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import ScrollBody from '../../components/ui/ScrollBody';
import SwitchRow from '../../components/ui/SwitchRow';
import Text from '../../components/ui/Text';
import { useShowToast } from '../../components/ui/Toast';
import useSaveErrorHandler from '../../components/ui/useSaveErrorHandler';
import { t } from '../../i18n';
import { appInfo } from '../../services/appInfo';
import { authenticate } from '../../services/deviceLock';
import { useActions, useSettings, useStoreSelector } from '../../store/hooks';
import DeleteAllSheet from '../shared/DeleteAllSheet';

export default function SettingsScreen({ navigation }) {
  const { saveSettings } = useActions();
  const showToast = useShowToast();
  const settings = useSettings();
  const hasUnreadableCopies = useStoreSelector((state) => state.hasUnreadableCopies);
  const handleError = useSaveErrorHandler((message) => showToast(message, 'red'));
  const [isErasing, setErasing] = useState(false);

  const save = (fields) =>
    saveSettings(fields).then(() => showToast(t('settings.saved')), handleError);

  async function switchLock(lockEnabled) {
    if (lockEnabled || (await authenticate())) save({ lockEnabled });
    else showToast(t('lock.staysOn'), 'neutral');
  }

  return (
    <Screen
      header={<Header title={t('settings.title')} />}
      sheet={isErasing && <DeleteAllSheet onClose={() => setErasing(false)} />}
    >
      <ScrollBody>
        <Notice lines={[t('disclaimer')]} />
        <ReferenceChoice
          testID="settings-ref"
          value={settings.chartRef}
          onChange={(chartRef) => save({ chartRef })}
        />
        <BandLimits onSave={save} />
        <Field label={t('settings.privacy')}>
          <SwitchRow
            testID="lock-switch"
            label={t('lock.setting')}
            about={t('lock.settingHint')}
            value={settings.lockEnabled}
            onChange={switchLock}
          />
          <NoLockNotice />
          <Notice
            testID="privacy-note"
            icon="shield-checkmark-outline"
            lines={[
              t('settings.privacyNote'),
              hasUnreadableCopies && t('settings.unreadableCopies'),
            ]}
          />
          <Button
            testID="clear-out"
            guarded
            kind="tile"
            icon="archive-outline"
            label={t('clearOut.title')}
            onPress={() => navigation.navigate('ClearOut')}
          />
          <Button
            testID="delete-all"
            guarded
            kind="tile"
            danger
            icon="trash-outline"
            label={t('erase.action')}
            onPress={() => setErasing(true)}
          />
        </Field>
        <Field label={t('settings.about')}>
          <Text variant="caption" muted>
            {t('settings.credits', { credits: [...CREDITS.UKWHO, GAIN_CREDIT].join('; ') })}
          </Text>
          <Text variant="caption" muted>
            {t('settings.version', { version: appInfo.version })}
          </Text>
        </Field>
      </ScrollBody>
    </Screen>
  );
}
