import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { expectedGrams, assessWeights } from '../../clinical/assessment';
import { mayBeUnfinished, parseWeight } from '../../clinical/input/numbers';
import { parseNote } from '../../clinical/input/text';
import { validateEntryTime } from '../../clinical/input/times';
import { upsertById } from '../../clinical/records';
import EntrySheet from '../../components/forms/EntrySheet';
import GramsField from '../../components/forms/GramsField';
import NoteField from '../../components/forms/NoteField';
import TimeField from '../../components/forms/TimeField';
import { useTyping } from '../../components/forms/Typing';
import { useShowToast } from '../../components/ui/Toast';
import LiveReading from '../../components/weights/LiveReading';
import { mrnText, sexAndAgeText } from '../../format/patients';
import { joinParts } from '../../format/quantities';
import { flagTexts, surpriseText } from '../../format/weights';
import { now, useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useSettings, useWeights } from '../../store/hooks';

/** What the weight being typed would read as if saved. Empty while it is invalid or unfinished. */
function usePreview({ control, id, patient }) {
  const [grams, at] = useWatch({ control, name: ['grams', 'at'] });
  const [typingIn] = useTyping();
  const weights = useWeights(patient.id);
  const { chartRef } = useSettings();
  // Draws again as each minute turns, since "Now" moves on.
  useNow();
  const weightG = parseWeight(grams).value;
  const measuredAt = validateEntryTime(at ?? now(), { birthAt: patient.birthAt, now: now() }).value;
  if (!weightG || !measuredAt) return {};

  const assessments = assessWeights(
    patient,
    upsertById(weights, { id, measuredAt, weightG }),
    chartRef,
  );
  const reading = assessments.find((candidate) => candidate.id === id);
  if (typingIn && mayBeUnfinished(weightG, expectedGrams(reading, patient))) return {};
  return { reading, flags: reading === assessments.at(-1) ? flagTexts(assessments, patient) : [] };
}

function LiveResult(typed) {
  return <LiveReading {...usePreview(typed)} />;
}

function WeightField({ typed, ...rest }) {
  const { reading } = usePreview(typed);
  return (
    <GramsField
      control={typed.control}
      name="grams"
      size="large"
      warning={reading && surpriseText(reading)}
      {...rest}
    />
  );
}

/** Adds a weight, or edits `entry`. */
export default function WeightSheet({ patient, entry, deleteQuestion, onClose }) {
  const { t } = useTranslation();
  const { saveWeight } = useActions();
  const showToast = useShowToast();
  const [id] = useState(() => entry?.id ?? newId());
  const form = useForm({
    defaultValues: {
      grams: String(entry?.weightG ?? ''),
      at: entry?.measuredAt ?? null,
      note: entry?.note ?? '',
    },
  });
  const { control } = form;
  const typed = { control, id, patient };
  const { birthAt } = patient;

  async function save({ grams, at, note }) {
    await saveWeight({
      id,
      patientId: patient.id,
      measuredAt: at ?? now(),
      weightG: parseWeight(grams).value,
      note: parseNote(note).value,
    });
    showToast(t('weight.saved'));
    onClose();
  }

  return (
    <EntrySheet
      form={form}
      height={entry ? 700 : 630}
      title={t(entry ? 'weight.edit' : 'weight.add')}
      subtitle={joinParts(mrnText(patient), sexAndAgeText(patient, now()))}
      result={<LiveResult {...typed} />}
      save={{ testID: 'weight-save', label: t('weight.save'), onSave: save }}
      remove={entry && { label: t('weight.delete'), question: deleteQuestion }}
      onClose={onClose}
    >
      <WeightField
        testID="weight-grams"
        typed={typed}
        label={t('weight.label')}
        autoFocus={!entry}
      />
      <TimeField
        testID="weight-at"
        control={control}
        label={t('entry.time')}
        earliest={birthAt}
        original={entry?.measuredAt}
        read={(at) => validateEntryTime(at, { birthAt, now: now() })}
      />
      <NoteField testID="weight-note" control={control} />
    </EntrySheet>
  );
}
