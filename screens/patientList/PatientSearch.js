import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PatientFacts from '../../components/patients/PatientFacts';
import EmptyState from '../../components/ui/EmptyState';
import RowList from '../../components/ui/RowList';
import SearchBox from '../../components/ui/SearchBox';
import { useNow } from '../../services/clock';
import { useSettings, useStoreSelector, useWeights } from '../../store/hooks';
import { findPatients } from '../../store/selectors';
import { space } from '../../theme';

// By position, so that a search refills the rows on screen instead of building new ones.
const keyOf = (_patient, index) => String(index);

const PatientItem = memo(function PatientItem({ patient, now, renderRow }) {
  const weights = useWeights(patient.id);
  const { chartRef } = useSettings();
  return renderRow(
    patient,
    <PatientFacts patient={patient} weights={weights} chartRef={chartRef} now={now} />,
  );
});

/** A search box over the list of patients. `renderRow` wraps each patient's facts in a row. */
export default function PatientSearch({ searchTestID, header, renderRow }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const patients = useStoreSelector((state) => state.patients);
  const now = useNow();

  const empty =
    patients.length === 0 ? (
      <EmptyState
        icon="people-outline"
        title={t('patients.empty')}
        hint={t('patients.emptyHint')}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('patients.noMatch')}
        hint={t('patients.noMatchHint')}
      />
    );

  return (
    <>
      {patients.length > 0 && (
        <View style={styles.search}>
          <SearchBox
            testID={searchTestID}
            label={t('patients.search')}
            value={query}
            onChange={setQuery}
          />
        </View>
      )}
      <RowList
        topKey={query}

        data={findPatients(patients, query)}
        keyExtractor={keyOf}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({ item }) => <PatientItem patient={item} now={now} renderRow={renderRow} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
