import { useState } from 'react';
import { useForm } from 'react-hook-form';

import EntrySheet from './EntrySheet';
import { parseTopUp } from '../../clinical/input/numbers';
import { validateEntryTime } from '../../clinical/input/times';
import { getOtherSide } from '../../clinical/sitting';
import SaveButton from '../../components/forms/SaveButton';
import useFormField from '../../components/forms/useFormField';
import Button from '../../components/ui/Button';
import DateTimeField from '../../components/ui/DateTimeField';
import Footer from '../../components/ui/Footer';
import ScrollBody from '../../components/ui/ScrollBody';
import TextField from '../../components/ui/TextField';
import { useShowToast } from '../../components/ui/Toast';
import { formatMrn } from '../../format/patients';
import { t } from '../../i18n';
import { now, useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions } from '../../store/hooks';

function TopUpForm({ form, patient: { birthAt }, entry, onSave, children }) {
  const thisMinute = useNow();
  const parseTime = (chosen) => validateEntryTime(chosen, { birthAt, now: thisMinute });
  const amount = useFormField(form.control, 'amount', parseTopUp);
  const at = useFormField(form.control, 'at', parseTime, { isPicked: true });
  return (
    <>
      <ScrollBody>
        <TextField
          testID="top-up-ml"
          label={t('topUp.amount')}
          numeric
          size="medium"
          unit={t('unit.mL')}
          autoFocus={!entry}
          {...amount}
        />
        <DateTimeField
          testID="top-up-at"
          label={t('entry.time')}
          earliest={birthAt}
          original={entry?.measuredAt}
          {...at}
        />
        {children}
      </ScrollBody>
      <Footer divided>
        <SaveButton testID="top-up-save" label={t('topUp.save')} form={form} onSave={onSave} />
      </Footer>
    </>
  );
}

/** Adds a bottle by its millilitres, or edits such an `entry`. `onWeigh` is handed the feed to start. */
export default function TopUpSheet({ record, entry, onWeigh, onClose, onSaved = onClose }) {
  const { patient } = record;
  const { saveFeed } = useActions();
  const showToast = useShowToast();
  const [id] = useState(() => entry?.id ?? newId());
  const form = useForm({
    defaultValues: { amount: String(entry?.transferG ?? ''), at: entry?.measuredAt ?? now() },
  });

  async function save({ amount, at }) {
    const transferG = parseTopUp(amount).value;
    await saveFeed({ id, patientId: patient.id, measuredAt: at, side: 'bottle', transferG });
    showToast(t('topUp.saved'));
    onSaved();
  }

  const weigh = () => onWeigh({ ...getOtherSide(record, now()), side: 'bottle' });

  return (
    <EntrySheet
      control={form.control}
      entry={entry}
      height={440}
      title={t('feeds.topUp')}
      subtitle={formatMrn(patient)}
      onClose={onClose}
    >
      {(deleteButton) => (
        <TopUpForm form={form} patient={patient} entry={entry} onSave={save}>
          {deleteButton ?? (
            <Button
              testID="top-up-weigh"
              kind="text"
              guarded
              icon="scale-outline"
              label={t('topUp.weigh')}
              onPress={weigh}
            />
          )}
        </TopUpForm>
      )}
    </EntrySheet>
  );
}
