import { useState } from 'react';
import { useForm } from 'react-hook-form';

import EntrySheet from './EntrySheet';
import WeightForm from './WeightForm';
import { parseNote } from '../../clinical/input/text';
import { buildBodyWeight, parseBodyWeight } from '../../clinical/input/weight';
import { useShowToast } from '../../components/ui/Toast';
import { formatMrn, formatSexAndAge } from '../../format/patients';
import { joinParts } from '../../format/quantities';
import { t } from '../../i18n';
import { now, useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useSettings } from '../../store/hooks';
import useRememberUnit from '../shared/useRememberUnit';

/** Adds a weight, or edits `entry`. */
export default function WeightSheet({ record, entry, onClose }) {
  const { patient } = record;
  const { saveWeight } = useActions();
  const showToast = useShowToast();
  const thisMinute = useNow();
  const [id] = useState(() => entry?.id ?? newId());
  const { weightUnit } = useSettings();
  const form = useForm({
    defaultValues: {
      at: entry?.measuredAt ?? null,
      weight: buildBodyWeight(entry?.weightG, weightUnit),
      note: entry?.note ?? '',
    },
  });

  const rememberUnit = useRememberUnit(form);

  // Grams to the minute they were first typed, which is their time however much later they are saved.
  // An entry never changes, so adding one need not redraw the sheet.
  const [typedAt] = useState(() => new Map());
  function noteTime() {
    const { value } = parseBodyWeight(form.getValues('weight'));
    if (value && !typedAt.has(value)) typedAt.set(value, now());
  }

  async function save({ at, weight, note }) {
    const weightG = parseBodyWeight(weight).value;
    const measuredAt = at ?? typedAt.get(weightG);
    await saveWeight({
      id,
      patientId: patient.id,
      measuredAt,
      weightG,
      note: parseNote(note).value,
    });
    showToast(t('weight.saved'));
    onClose();
  }

  return (
    <EntrySheet
      control={form.control}
      entry={entry}
      height={entry ? 750 : 700}
      title={t(entry ? 'weight.edit' : 'weight.add')}
      subtitle={joinParts(formatMrn(patient), formatSexAndAge(patient, thisMinute))}
      onClose={onClose}
    >
      {(deleteButton) => (
        <WeightForm
          form={form}
          id={id}
          record={record}
          entry={entry}
          typedAt={typedAt}
          onWeightChange={noteTime}
          onUnitChange={rememberUnit}
          onSave={save}
        >
          {deleteButton}
        </WeightForm>
      )}
    </EntrySheet>
  );
}
