import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EntrySheet from './EntrySheet';
import WeightForm, { TypedWeightProvider } from './WeightForm';
import { parseWeight } from '../../clinical/input/numbers';
import { parseNote } from '../../clinical/input/text';
import { useShowToast } from '../../components/ui/Toast';
import { formatMrn, formatSexAndAge } from '../../format/patients';
import { joinParts } from '../../format/quantities';
import { useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions } from '../../store/hooks';

/** Adds a weight, or edits `entry`. */
export default function WeightSheet({ record, entry, onClose }) {
  const { t } = useTranslation();
  const { patient } = record;
  const { saveWeight } = useActions();
  const showToast = useShowToast();
  const thisMinute = useNow();
  const [id] = useState(() => entry?.id ?? newId());
  const [question, setQuestion] = useState(null);
  const form = useForm({
    defaultValues: {
      grams: String(entry?.weightG ?? ''),
      at: entry?.measuredAt ?? null,
      note: entry?.note ?? '',
    },
  });

  async function save(values) {
    await saveWeight({
      id,
      patientId: patient.id,
      measuredAt: values.at,
      weightG: parseWeight(values.grams).value,
      note: parseNote(values.note).value,
    });
    showToast(t('weight.saved'));
    onClose();
  }

  return (
    <TypedWeightProvider control={form.control} id={id} record={record}>
      <EntrySheet
        control={form.control}
        entry={entry}
        height={entry ? 740 : 690}
        title={t(entry ? 'weight.edit' : 'weight.add')}
        subtitle={joinParts(formatMrn(patient), formatSexAndAge(patient, thisMinute))}
        question={question}
        setQuestion={setQuestion}
        onClose={onClose}
      >
        <WeightForm
          form={form}
          patient={patient}
          entry={entry}
          onSave={save}
          onDelete={() => setQuestion('delete')}
        />
      </EntrySheet>
    </TypedWeightProvider>
  );
}
