import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EntrySheet, { DeleteEntryButton } from './EntrySheet';
import { expectedGrams, previewWeight } from '../../clinical/assessment';
import { mayBeUnfinished, parseWeight } from '../../clinical/input/numbers';
import { parseNote } from '../../clinical/input/text';
import { validateEntryTime } from '../../clinical/input/times';
import { elapsed } from '../../clinical/time';
import BodyWeightField from '../../components/forms/BodyWeightField';
import NoteField from '../../components/forms/NoteField';
import SaveButton from '../../components/forms/SaveButton';
import useFormField from '../../components/forms/useFormField';
import DateTimeField from '../../components/ui/DateTimeField';
import ScrollBody from '../../components/ui/ScrollBody';
import { SheetFooter } from '../../components/ui/Sheet';
import Text from '../../components/ui/Text';
import { useShowToast } from '../../components/ui/Toast';
import WeightResult from '../../components/weights/WeightResult';
import { isAgeInWeeks } from '../../format/dates';
import { mrnText, sexAndAgeText } from '../../format/patients';
import { problemText } from '../../format/problems';
import { joinParts } from '../../format/quantities';
import { largeChangeWarning } from '../../format/weights';
import { now, useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useSettings } from '../../store/hooks';

function WeightForm({ form, id, record, entry, onSave, onDelete }) {
  const { t } = useTranslation();
  const { patient } = record;
  const { birthAt } = patient;
  const { chartRef } = useSettings();
  const thisMinute = useNow();
  const [typing, setTyping] = useState(null);
  const grams = useFormField(form.control, 'grams', parseWeight);
  const note = useFormField(form.control, 'note', parseNote);
  const at = useFormField(form.control, 'at', (chosen, values) =>
    validateEntryTime(chosen ?? values.typedAt ?? now(), { birthAt, now: now() }),
  );
  const typedAtField = useFormField(form.control, 'typedAt');

  const weightG = parseWeight(grams.value).value;
  const measuredAt = at.value ?? typedAtField.value;
  const time = validateEntryTime(measuredAt ?? thisMinute, { birthAt, now: thisMinute });
  const preview =
    weightG && time.value
      ? previewWeight(record, { id, weightG, measuredAt: time.value }, chartRef)
      : undefined;
  const isHeldBack =
    preview !== undefined &&
    (typing === 'pounds' ||
      (typing === 'grams' && mayBeUnfinished(weightG, expectedGrams(preview, patient))));
  const warning = preview && largeChangeWarning(preview);
  const shown = isHeldBack ? undefined : preview;

  function typeGrams(text) {
    // A new weight is timed when it is typed, however much later it is saved.
    const typedAt = text === '' ? null : now();
    if (!entry && typedAt !== typedAtField.value) typedAtField.onChange(typedAt);
    grams.onChange(text);
  }

  return (
    <>
      <ScrollBody>
        <BodyWeightField
          testID="weight-grams"
          label={t('weight.label')}
          size="large"
          autoFocus={!entry}
          {...grams}
          onChange={typeGrams}
          typing={typing}
          onTypingChange={setTyping}
          warning={isHeldBack ? undefined : warning}
        />
        <DateTimeField
          testID="weight-at"
          label={t('entry.time')}
          earliest={birthAt}
          original={entry?.measuredAt}
          value={measuredAt}
          onChange={at.onChange}
          error={problemText(time)}
        />
        <NoteField testID="weight-note" {...note} />
        {!isAgeInWeeks(elapsed(birthAt, time.value ?? thisMinute)) && (
          <Text variant="caption" muted>
            {t('percentile.earlyLoss')}
          </Text>
        )}
        {entry && <DeleteEntryButton label={t('weight.delete')} onPress={onDelete} />}
      </ScrollBody>
      <SheetFooter>
        <WeightResult
          assessment={shown}
          patient={patient}
          placeholder={t(
            isHeldBack && typing === 'pounds' ? 'weight.waitingForOunces' : 'weight.waiting',
          )}
        />
        <SaveButton
          testID="weight-save"
          label={t('weight.save')}
          form={form}
          onSave={onSave}
          showWarning={isHeldBack && warning ? () => setTyping(null) : undefined}
        />
      </SheetFooter>
    </>
  );
}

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
      typedAt: null,
      note: entry?.note ?? '',
    },
  });

  async function save({ grams, at, typedAt, note }) {
    await saveWeight({
      id,
      patientId: patient.id,
      measuredAt: at ?? typedAt,
      weightG: parseWeight(grams).value,
      note: parseNote(note).value,
    });
    showToast(t('weight.saved'));
    onClose();
  }

  return (
    <EntrySheet
      control={form.control}
      entry={entry}
      height={entry ? 740 : 690}
      title={t(entry ? 'weight.edit' : 'weight.add')}
      subtitle={joinParts(mrnText(patient), sexAndAgeText(patient, thisMinute))}
      question={question}
      setQuestion={setQuestion}
      onClose={onClose}
    >
      <WeightForm
        form={form}
        id={id}
        record={record}
        entry={entry}
        onSave={save}
        onDelete={() => setQuestion('delete')}
      />
    </EntrySheet>
  );
}
