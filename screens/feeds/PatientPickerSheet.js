import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import RowCard from '../../components/ui/RowCard';
import Sheet from '../../components/ui/Sheet';
import { colors } from '../../theme';
import PatientSearch from '../patientList/PatientSearch';

export default function PatientPickerSheet({ onPick, onClose }) {
  const { t } = useTranslation();
  const renderRow = (patient, facts) => (
    <RowCard testID="patient-row" across style={styles.row} onPress={() => onPick(patient.id)}>
      {facts}
    </RowCard>
  );
  return (
    <Sheet height={Infinity} title={t('feed.choosePatient')} onClose={onClose}>
      <PatientSearch searchTestID="picker-search" renderRow={renderRow} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderColor: colors.divider },
});
