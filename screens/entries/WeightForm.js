import { createContext, use, useState } from 'react';

import { DeleteEntryButton } from './EntrySheet';
import { expectedGrams, needsAttention, previewWeight } from '../../clinical/assessment';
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
import WeightResult from '../../components/weights/WeightResult';
import { isAgeInWeeks } from '../../format/dates';
import { formatError } from '../../format/errors';
import { largeChangeWarning } from '../../format/weights';
import { t } from '../../i18n';
import { now, useNow } from '../../services/clock';
import { useSettings } from '../../store/hooks';

/** What changes at each keystroke. It reaches the parts that show it, so the rest holds still. */
const TypedWeightContext = createContext(null);

export function TypedWeightProvider({ control, id, record, children }) {
  const { patient } = record;
  const { birthAt } = patient;
  const { chartRef } = useSettings();
  const thisMinute = useNow();
  const [typing, setTyping] = useState(null);
  const grams = useFormField(control, 'grams', parseWeight);
  const weightG = parseWeight(grams.value).value;
  // Grams to the minute they were first typed, which is their time however much later they are saved.
  const [typedAt, setTypedAt] = useState({});
  const at = useFormField(control, 'at', (chosen) =>
    validateEntryTime(chosen ?? typedAt[weightG] ?? now(), { birthAt, now: now() }),
  );

  function typeGrams(text) {
    const { value } = parseWeight(text);
    if (value) setTypedAt({ [value]: now(), ...typedAt });
    grams.onChange(text);
  }

  const measuredAt = at.value ?? typedAt[weightG] ?? null;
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

  const typed = {
    grams: { ...grams, onChange: typeGrams },
    typing,
    setTyping,
    measuredAt,
    setTime: at.onChange,
    timeError: formatError(time),
    isNewborn: !isAgeInWeeks(elapsed(birthAt, time.value ?? thisMinute)),
    result: isHeldBack ? undefined : preview,
    warning: isHeldBack ? undefined : warning,
    needsOunces: isHeldBack && typing === 'pounds',
    hasHiddenWarning: isHeldBack && (warning !== undefined || needsAttention(preview)),
  };
  return <TypedWeightContext value={typed}>{children}</TypedWeightContext>;
}

function WeightField({ autoFocus }) {
  const { grams, typing, setTyping, warning } = use(TypedWeightContext);
  return (
    <BodyWeightField
      testID="weight-grams"
      label={t('weight.label')}
      size="large"
      autoFocus={autoFocus}
      typing={typing}
      onTypingChange={setTyping}
      warning={warning}
      {...grams}
    />
  );
}

function TimeField({ earliest, original }) {
  const { measuredAt, setTime, timeError } = use(TypedWeightContext);
  return (
    <DateTimeField
      testID="weight-at"
      label={t('entry.time')}
      earliest={earliest}
      original={original}
      value={measuredAt}
      onChange={setTime}
      error={timeError}
    />
  );
}

function EarlyLossCaption() {
  return (
    use(TypedWeightContext).isNewborn && (
      <Text variant="caption" muted>
        {t('percentile.earlyLoss')}
      </Text>
    )
  );
}

function ResultAndSave({ patient, form, onSave }) {
  const { result, measuredAt, needsOunces, hasHiddenWarning, setTyping } = use(TypedWeightContext);
  return (
    <>
      <WeightResult
        assessment={result}
        patient={patient}
        placeholder={t(needsOunces ? 'weight.waitingForOunces' : 'weight.waiting')}
      />
      <SaveButton
        testID="weight-save"
        label={t('weight.save')}
        form={form}
        onSave={(values) => onSave({ ...values, at: measuredAt })}
        showWarning={hasHiddenWarning ? () => setTyping(null) : undefined}
      />
    </>
  );
}

export default function WeightForm({ form, patient, entry, onSave, onDelete }) {
  const note = useFormField(form.control, 'note', parseNote);
  return (
    <>
      <ScrollBody>
        <WeightField autoFocus={!entry} />
        <TimeField earliest={patient.birthAt} original={entry?.measuredAt} />
        <NoteField testID="weight-note" {...note} />
        <EarlyLossCaption />
        {entry && <DeleteEntryButton label={t('weight.delete')} onPress={onDelete} />}
      </ScrollBody>
      <SheetFooter>
        <ResultAndSave patient={patient} form={form} onSave={onSave} />
      </SheetFooter>
    </>
  );
}
