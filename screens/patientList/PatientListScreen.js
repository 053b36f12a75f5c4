import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import StorageNotice from './StorageNotice';
import NoLockNotice from '../../components/shared/NoLockNotice';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import Inline from '../../components/ui/Inline';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { t } from '../../i18n';
import { useRecord, useSettings, useStoreSelector } from '../../store/hooks';
import { space } from '../../theme';
import DeleteAllSheet from '../shared/DeleteAllSheet';
import DeletePatientSheet from '../shared/DeletePatientSheet';
import PatientSearch from '../shared/PatientSearch';

const TOOLS = [
  {
    testID: 'open-calculator',
    icon: 'calculator-outline',
    label: 'feed.calculator',
    route: 'Calculator',
  },
  { testID: 'open-qr', icon: 'qr-code-outline', label: 'qr.title', route: 'FamilyQr' },
  { testID: 'open-settings', icon: 'settings-outline', label: 'settings.title', route: 'Settings' },
];

/** `sheet` is { type: 'deleteAll' } or { type: 'deletePatient', patientId }. */
function ListSheet({ type, patientId, onClose }) {
  const record = useRecord(patientId);
  if (type === 'deleteAll') return <DeleteAllSheet onClose={onClose} />;
  return (
    record && <DeletePatientSheet patient={record.patient} onDeleted={onClose} onClose={onClose} />
  );
}

export default function PatientListScreen({ navigation }) {
  const { lockEnabled } = useSettings();
  const isNearlyFull = useStoreSelector((state) => state.isNearlyFull);
  const damage = useStoreSelector((state) => state.damage);
  const [sheet, setSheet] = useState(null);

  function open(route, params) {
    Keyboard.dismiss();
    navigation.navigate(route, params);
  }

  const header = (
    <Inline spread style={styles.header}>
      <Text variant="headline" heading={1}>
        {t('patients.title')}
      </Text>
      <Inline>
        {TOOLS.map(({ route, label, ...tool }) => (
          <IconButton key={route} guarded label={t(label)} onPress={() => open(route)} {...tool} />
        ))}
      </Inline>
    </Inline>
  );

  const notices = (
    <>
      {damage.length > 0 && (
        <StorageNotice
          damage={damage}
          style={styles.notice}
          onDeleteAll={() => setSheet({ type: 'deleteAll' })}
        />
      )}
      {isNearlyFull && (
        <Notice
          testID="nearly-full"
          tone="amber"
          lines={[t('storage.nearlyFull')]}
          style={styles.notice}
        >
          <Button
            testID="clear-out"
            guarded
            kind="tile"
            label={t('clearOut.title')}
            onPress={() => open('ClearOut')}
          />
        </Notice>
      )}
      {lockEnabled && <NoLockNotice phoneOnly style={styles.notice} />}
    </>
  );

  return (
    <Screen
      header={header}
      sheet={sheet && <ListSheet {...sheet} onClose={() => setSheet(null)} />}
      footer={
        <Button
          testID="patient-add"
          guarded
          icon="add"
          label={t('patients.add')}
          onPress={() => open('PatientForm')}
        />
      }
    >
      <PatientSearch
        searchTestID="patient-search"
        header={notices}
        onSelect={(patientId) => open('Patient', { patientId })}
        onDelete={(patientId) => setSheet({ type: 'deletePatient', patientId })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  notice: { marginBottom: space.row },
});
