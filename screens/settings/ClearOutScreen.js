import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isWaiting } from '../../clinical/feedDraft';
import { DAY } from '../../clinical/time';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import Icon from '../../components/ui/Icon';
import Inline from '../../components/ui/Inline';
import RowCard from '../../components/ui/RowCard';
import RowList from '../../components/ui/RowList';
import Screen from '../../components/ui/Screen';
import SwitchRow from '../../components/ui/SwitchRow';
import Text from '../../components/ui/Text';
import { useShowToast } from '../../components/ui/Toast';
import { formatCalendarDate } from '../../format/dates';
import { t } from '../../i18n';
import { toLocalTimestamp, nowMs } from '../../services/clock';
import { useActions, useStoreSelector } from '../../store/hooks';
import { findInactiveSince } from '../../store/selectors';
import { colors, space, tones } from '../../theme';

const PERIODS_IN_DAYS = [30, 90, 180, 365];

function CandidateRow({ patient, lastActivity, exportStatus, isChosen, onToggle }) {
  return (
    <RowCard
      testID="clear-out-row"
      role="checkbox"
      aria-checked={isChosen}
      across
      style={styles.row}
      onPress={onToggle}
    >
      <Icon
        name={isChosen ? 'trash' : 'ellipse-outline'}
        size={24}
        color={isChosen ? tones.red.text : colors.outline}
      />
      <View style={styles.lines}>
        <Inline spread>
          <Text variant="label">{patient.mrn}</Text>
          <Text variant="tag" muted color={isChosen ? tones.red.text : undefined}>
            {t(isChosen ? 'action.delete' : 'clearOut.keep')}
          </Text>
        </Inline>
        <Text variant="caption" muted>
          {t('clearOut.lastEntry', { date: formatCalendarDate(toLocalTimestamp(lastActivity)) })}
        </Text>
        <Text
          variant="caption"
          muted
          color={exportStatus === 'current' ? undefined : tones.amber.text}
        >
          {t(`exportStatus.${exportStatus}`)}
        </Text>
      </View>
    </RowCard>
  );
}

export default function ClearOutScreen({ navigation }) {
  const { deletePatients } = useActions();
  const showToast = useShowToast();
  const { records, drafts } = useStoreSelector((state) => state);
  // Fixed, so that no one joins the list between her reading it and confirming.
  const [openedAt] = useState(nowMs);
  const [days, setDays] = useState(90);
  const [includesUnexported, setIncludesUnexported] = useState(false);
  // Patient id to her own choice for that patient.
  const [choices, setChoices] = useState({});
  // The patients she is asked about, who stay named while they are being deleted.
  const [confirming, setConfirming] = useState(null);

  const waiting = drafts.filter((draft) => isWaiting(draft, toLocalTimestamp(openedAt)));
  const candidates = findInactiveSince(records, waiting, openedAt - days * DAY);
  const isUnexported = ({ exportStatus }) => exportStatus !== 'current';
  const isChosen = (candidate) =>
    choices[candidate.patient.id] ?? (includesUnexported || !isUnexported(candidate));
  const chosen = candidates.filter(isChosen);
  const unexportedCount = candidates.filter(isUnexported).length;

  function choosePeriod(period) {
    setDays(period);
    // A longer list must not take in patients with no PDF unasked.
    setIncludesUnexported(false);
  }

  async function confirm() {
    await deletePatients(confirming.map(({ patient }) => patient.id));
    showToast(t('clearOut.done', { count: confirming.length }));
    navigation.goBack();
  }

  const controls = (
    <View style={styles.controls}>
      <Text variant="label">{t('clearOut.period')}</Text>
      <Inline role="radiogroup" aria-label={t('clearOut.period')}>
        {PERIODS_IN_DAYS.map((period) => (
          <Chip
            key={period}
            testID={`clear-out-${period}`}
            role="radio"
            label={t('duration.days', { value: period })}
            isSelected={period === days}
            style={styles.chip}
            onPress={() => choosePeriod(period)}
          />
        ))}
      </Inline>
      {unexportedCount > 0 && (
        <SwitchRow
          testID="clear-out-unexported"
          label={t('clearOut.include', { count: unexportedCount })}
          about={t('clearOut.includeHint')}
          value={includesUnexported}
          onChange={setIncludesUnexported}
        />
      )}
    </View>
  );

  const sheet = confirming && (
    <ConfirmSheet
      title={t('clearOut.confirmTitle', { count: confirming.length })}
      body={`${t('clearOut.confirmBody', { count: confirming.filter(isUnexported).length })} ${t('clearOut.notes')}`}
      confirmLabel={t('clearOut.delete', { count: confirming.length })}
      onConfirm={confirm}
      onClose={() => setConfirming(null)}
    />
  );

  return (
    <Screen
      header={<Header title={t('clearOut.title')} />}
      sheet={sheet}
      footer={
        <Button
          testID="clear-out-delete"
          guarded
          danger
          disabled={chosen.length === 0}
          label={t('clearOut.delete', { count: chosen.length })}
          onPress={() => setConfirming(chosen)}
        />
      }
    >
      <RowList
        data={candidates}
        ListHeaderComponent={controls}
        ListEmptyComponent={
          <EmptyState
            icon="archive-outline"
            title={t('clearOut.empty')}
            hint={t('clearOut.emptyHint', { days })}
          />
        }
        renderItem={({ item }) => (
          <CandidateRow
            {...item}
            isChosen={isChosen(item)}
            onToggle={() => setChoices({ ...choices, [item.patient.id]: !isChosen(item) })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.row, marginBottom: space.row },
  chip: { flexGrow: 1, paddingHorizontal: space.xs },
  row: { marginBottom: space.row },
  lines: { flex: 1 },
});
