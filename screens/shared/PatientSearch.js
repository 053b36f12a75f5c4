import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findDraft, isWaiting } from '../../clinical/feedDraft';
import PatientRow from '../../components/patients/PatientRow';
import Chip from '../../components/ui/Chip';
import EmptyState from '../../components/ui/EmptyState';
import RowList from '../../components/ui/RowList';
import SearchBox from '../../components/ui/SearchBox';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useStateWhileFocused } from '../../store/hooks';
import { findRecords, getLatestWeight, findNeedingAttention } from '../../store/selectors';
import { space } from '../../theme';

function NoPatients({ isStoreEmpty, isFiltered }) {
  if (isStoreEmpty) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('patients.empty')}
        hint={t('patients.emptyHint')}
      />
    );
  }
  return isFiltered ? (
    <EmptyState
      icon="people-outline"
      title={t('patients.noneFlagged')}
      hint={t('patients.noneFlaggedHint')}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      title={t('patients.noMatch')}
      hint={t('patients.noMatchHint')}
    />
  );
}

function AttentionChip({ records, chartRef, isOn, onChange }) {
  return (
    <Chip
      testID="needs-attention"
      role="checkbox"
      icon="warning-outline"
      label={t('patients.needsAttention', {
        total: findNeedingAttention(records, chartRef).length,
      })}
      isSelected={isOn}
      style={styles.chip}
      onPress={() => onChange(!isOn)}
    />
  );
}

/** A search box over the list of patients. With `onDelete` it is the home list; without, a picker. */
export default function PatientSearch({ searchTestID, header, onSelect, onDelete }) {
  const { records, patients, drafts, settings } = useStateWhileFocused();
  const { chartRef } = settings;
  const now = useNow();
  const [query, setQuery] = useState('');
  const [wantsFilter, setWantsFilter] = useState(false);

  // Coming back from one patient, the next MRN can be typed at once.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => setQuery('')), [navigation]);

  // A search covers everyone, or a patient who is there would seem to be missing.
  const isFiltered = wantsFilter && query === '';
  function filter(isOn) {
    setWantsFilter(isOn);
    setQuery('');
  }

  return (
    <>
      {patients.length > 0 && (
        <View style={styles.controls}>
          <SearchBox
            testID={searchTestID}
            label={t('patients.search')}
            value={query}
            onChange={setQuery}
          />
          {onDelete && (
            <AttentionChip
              records={records}
              chartRef={chartRef}
              isOn={isFiltered}
              onChange={filter}
            />
          )}
        </View>
      )}
      <RowList
        scrollToTopKey={`${query} ${isFiltered} ${patients.at(-1)?.id}`}
        data={isFiltered ? findNeedingAttention(records, chartRef) : findRecords(records, query)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <NoPatients isStoreEmpty={patients.length === 0} isFiltered={isFiltered} />
        }
        renderItem={({ item }) => (
          <PatientRow
            patient={item.patient}
            latest={getLatestWeight(item, chartRef)}
            hasWaitingFeed={isWaiting(findDraft(drafts, item.patient.id), now)}
            now={now}
            onSelect={onSelect}
            onDelete={onDelete}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  chip: { alignSelf: 'flex-start', maxWidth: '100%' },
});
