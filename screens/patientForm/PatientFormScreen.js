import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { parsePatientValues, getPatientValues } from './patientValues';
import { birthTimeWarning, birthWeightWarning, mrnWarning } from './warnings';
import {
  mayBeUnfinished,
  parseGestationDays,
  parseGestationWeeks,
  parseWeight,
} from '../../clinical/input/numbers';
import { parseMrn } from '../../clinical/input/text';
import { EARLIEST_BIRTH, validateBirthTime } from '../../clinical/input/times';
import { SEXES } from '../../clinical/lms';
import { removeById } from '../../clinical/records';
import { elapsed } from '../../clinical/time';
import BodyWeightField from '../../components/forms/BodyWeightField';
import SaveButton from '../../components/forms/SaveButton';
import useFormField from '../../components/forms/useFormField';
import { DiscardSheet } from '../../components/ui/ConfirmSheet';
import DateTimeField from '../../components/ui/DateTimeField';
import Field from '../../components/ui/Field';
import FieldRow from '../../components/ui/FieldRow';
import Header from '../../components/ui/Header';
import RadioGroup from '../../components/ui/RadioGroup';
import Screen from '../../components/ui/Screen';
import ScrollBody from '../../components/ui/ScrollBody';
import TextField from '../../components/ui/TextField';
import { useShowToast } from '../../components/ui/Toast';
import { formatAge } from '../../format/dates';
import { formatError } from '../../format/errors';
import { formatMrn } from '../../format/patients';
import { t } from '../../i18n';
import { now, useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useRecord, useSettings, useStoreSelector } from '../../store/hooks';

const SEX_OPTIONS = SEXES.map((sex) => ({
  value: sex,
  label: t(`sex.${sex}`),
  icon: `${sex}-outline`,
  testID: `sex-${sex}`,
}));

const NEW_RECORD = { weights: [], feeds: [] };

const requireSex = (sex) => (sex ? {} : { error: 'sexMissing' });

export default function PatientFormScreen({ navigation, route }) {
  const { savePatient } = useActions();
  const showToast = useShowToast();
  const { chartRef } = useSettings();
  const thisMinute = useNow();
  const { patient, weights, feeds } = useRecord(route.params?.patientId) ?? NEW_RECORD;
  const [id] = useState(() => patient?.id ?? newId());
  const otherPatients = removeById(
    useStoreSelector((state) => state.patients),
    id,
  );

  const form = useForm({ defaultValues: getPatientValues(patient) });
  const { control } = form;
  const mrn = useFormField(control, 'mrn', (text) => parseMrn(text, otherPatients));
  const sex = useFormField(control, 'sex', requireSex);
  const at = useFormField(control, 'at', (value) =>
    validateBirthTime(value, { weights, feeds, now: now() }),
  );
  const grams = useFormField(control, 'grams', parseWeight);
  const weeks = useFormField(control, 'weeks', (text, values) =>
    parseGestationWeeks(text, values.days),
  );
  const days = useFormField(control, 'days', parseGestationDays, ['weeks']);
  const [typing, setTyping] = useState(null);

  const birth = at.value ? validateBirthTime(at.value, { weights, feeds, now: thisMinute }) : {};
  const typed = parsePatientValues({
    mrn: mrn.value,
    sex: sex.value,
    at: birth.value ?? patient?.birthAt ?? thisMinute,
    grams: grams.value,
    weeks: weeks.value,
    days: days.value,
  });
  const weightWarning = birthWeightWarning(typed, weights, chartRef);
  const isHeldBack =
    typing === 'pounds' || (typing === 'grams' && mayBeUnfinished(typed.birthWeightG));
  const hasName = parseMrn(mrn.value).error === 'mrnSpace';

  const isSaved = useRef(false);
  async function save(values) {
    await savePatient({ id, ...parsePatientValues(values) });
    isSaved.current = true;
    showToast(t('patient.saved'));
    if (patient) navigation.goBack();
    else navigation.replace('Patient', { patientId: id });
  }

  // A new patient who turns out to exist already is not work worth keeping.
  const [exit, setExit] = useState(null);
  const { isDirty } = useFormState({ control });
  const isDuplicate = !patient && mrn.error === t('error.mrnTaken');
  usePreventRemove(isDirty && !isDuplicate, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setExit(action),
  );

  return (
    <Screen
      header={
        <Header
          title={t(patient ? 'patient.edit' : 'patients.add')}
          subtitle={typed.mrn && formatMrn(typed)}
        />
      }
      footer={
        <SaveButton
          testID="patient-save"
          label={t('patient.save')}
          form={form}
          onSave={save}
          showWarning={isHeldBack && weightWarning ? () => setTyping(null) : undefined}
        />
      }
      sheet={
        exit && (
          <DiscardSheet onDiscard={() => navigation.dispatch(exit)} onClose={() => setExit(null)} />
        )
      }
    >
      <ScrollBody>
        <TextField
          testID="mrn"
          label={t('patient.mrn')}
          icon="id-card-outline"
          autoCapitalize="characters"
          hint={t('patient.mrnHint')}
          warning={mrnWarning(mrn.value, otherPatients)}
          {...mrn}
          error={hasName ? t('error.mrnSpace') : mrn.error}
        />
        <RadioGroup
          layout="cards"
          label={t('patient.sex')}
          options={SEX_OPTIONS}
          value={sex.value}
          onChange={sex.onChange}
          error={sex.error}
        />
        <DateTimeField
          testID="birth-at"
          label={t('patient.birthAt')}
          required
          earliest={EARLIEST_BIRTH}
          original={patient?.birthAt}
          value={at.value}
          onChange={at.onChange}
          error={formatError(birth) ?? at.error}
          warning={birth.value && birthTimeWarning(birth.value, thisMinute)}
          hint={
            birth.value && t('patient.ageNow', { age: formatAge(elapsed(birth.value, thisMinute)) })
          }
        />
        <BodyWeightField
          testID="birth-weight"
          label={t('patient.birthWeight')}
          size="medium"
          {...grams}
          typing={typing}
          onTypingChange={setTyping}
          warning={isHeldBack ? undefined : weightWarning}
        />
        <Field label={t('patient.gestation')} optional hint={t('patient.gestationHint')}>
          <FieldRow>
            <TextField
              testID="gestation-weeks"
              numeric
              unit={t('patient.weeks')}
              aria-label={t('patient.gestationWeeks')}
              {...weeks}
            />
            <TextField
              testID="gestation-days"
              numeric
              unit={t('patient.days')}
              aria-label={t('patient.gestationDays')}
              {...days}
            />
          </FieldRow>
        </Field>
      </ScrollBody>
    </Screen>
  );
}
