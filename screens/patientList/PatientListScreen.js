import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import PatientSearch from './PatientSearch';
import NoLockNotice from '../../components/settings/NoLockNotice';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import Inline from '../../components/ui/Inline';
import Screen from '../../components/ui/Screen';
import SwipeRow from '../../components/ui/SwipeRow';
import Text from '../../components/ui/Text';
import { useSettings, useStoreSelector } from '../../store/hooks';
import { space } from '../../theme';
import DeletePatientSheet from '../patientDetail/DeletePatientSheet';
import DeleteAllSheet from '../settings/DeleteAllSheet';
import StorageNotice from '../settings/StorageNotice';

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

export default function PatientListScreen({ navigation }) {
  const { t } = useTranslation();
  const { lockEnabled } = useSettings();
  // Adding a patient starts the search afresh, or an old query would hide them.
  const lastAdded = useStoreSelector((state) => state.patients.at(-1)?.id);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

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
          <IconButton key={route} label={t(label)} onPress={() => open(route)} {...tool} />
        ))}
      </Inline>
    </Inline>
  );

  const notices = (
    <View style={styles.notices}>
      <StorageNotice onErase={() => setSheet(<DeleteAllSheet onClose={close} />)} />
      {lockEnabled && <NoLockNotice phoneOnly />}
    </View>
  );

  const renderRow = (patient, facts) => (
    <SwipeRow
      testID="patient-row"
      across
      recordId={patient.id}
      actions={{
        delete: () =>
          setSheet(<DeletePatientSheet patient={patient} onDeleted={close} onClose={close} />),
      }}
      onPress={() => open('Patient', { patientId: patient.id })}
    >
      {facts}
    </SwipeRow>
  );

  return (
    <Screen
      header={header}
      sheet={sheet}
      footer={
        <Button
          testID="patient-add"
          icon="add"
          label={t('patients.add')}
          onPress={() => open('PatientForm')}
        />
      }
    >
      <PatientSearch
        key={lastAdded}
        searchTestID="patient-search"
        header={notices}
        renderRow={renderRow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingVertical: space.lg },
  notices: { gap: space.row },
});
