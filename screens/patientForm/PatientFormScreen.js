import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getPatientValues, parsePatientValues } from './patientValues';
import { getBirthTimeWarning, getBirthWeightWarning, getMrnWarning } from './warnings';
import { parseGestationDays, parseGestationWeeks } from '../../clinical/input/numbers';
import { parseMrn } from '../../clinical/input/text';
import { EARLIEST_BIRTH, validateBirthTime } from '../../clinical/input/times';
import { mayBeUnfinished, parseBodyWeight } from '../../clinical/input/weight';
import { SEXES } from '../../clinical/lms';
import { removeById } from '../../clinical/records';
import { elapsed } from '../../clinical/time';
import BodyWeightField from '../../components/forms/BodyWeightField';
import SaveButton from '../../components/forms/SaveButton';
import useFormField from '../../components/forms/useFormField';
import Button from '../../components/ui/Button';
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
import { formatMrn } from '../../format/patients';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useRecord, useSettings, useStoreSelector } from '../../store/hooks';
import { space } from '../../theme';
import DeletePatientSheet from '../shared/DeletePatientSheet';
import useRememberUnit from '../shared/useRememberUnit';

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
  const { chartRef, weightUnit } = useSettings();
  const thisMinute = useNow();
  const { patient, weights, feeds } = useRecord(route.params?.patientId) ?? NEW_RECORD;
  const [id] = useState(() => patient?.id ?? newId());
  const otherPatients = removeById(
    useStoreSelector((state) => state.patients),
    id,
  );

  const form = useForm({ defaultValues: getPatientValues(patient, weightUnit) });
  const rememberUnit = useRememberUnit(form);
  const { control } = form;
  const parseBirthTime = (value) => validateBirthTime(value, { weights, feeds, now: thisMinute });
  const mrn = useFormField(control, 'mrn', (text) => parseMrn(text, otherPatients));
  const sex = useFormField(control, 'sex', requireSex, { isPicked: true });
  const at = useFormField(control, 'at', parseBirthTime, { isPicked: true });
  const days = useFormField(control, 'days', parseGestationDays);
  const weeks = useFormField(control, 'weeks', (text) => parseGestationWeeks(text, days.value));
  const weight = useFormField(control, 'weight', parseBodyWeight);

  const birthAt = parseBirthTime(at.value).value;
  const typed = parsePatientValues({
    mrn: mrn.value,
    sex: sex.value,
    at: birthAt ?? patient?.birthAt ?? thisMinute,
    weight: weight.value,
    weeks: weeks.value,
    days: days.value,
  });
  const weightWarning = getBirthWeightWarning(typed, weights, chartRef);
  const isHeldBack = weight.isTyping && mayBeUnfinished(weight.value);

  const isDone = useRef(false);
  async function save(values) {
    await savePatient({ id, ...parsePatientValues(values) });
    isDone.current = true;
    showToast(t('patient.saved'));
    if (!navigation.isFocused()) return;
    if (patient) navigation.goBack();
    else navigation.replace('Patient', { patientId: id });
  }

  const [isDeleting, setDeleting] = useState(false);
  function leaveDeleted() {
    isDone.current = true;
    navigation.popToTop();
  }

  // A new patient who turns out to exist already is not work worth keeping.
  const [exit, setExit] = useState(null);
  const { isDirty } = useFormState({ control });
  const isDuplicate = !patient && parseMrn(mrn.value, otherPatients).error === 'mrnTaken';
  usePreventRemove(isDirty && !isDuplicate, ({ data: { action } }) =>
    isDone.current ? navigation.dispatch(action) : setExit(action),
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
          showWarning={isHeldBack && weightWarning ? weight.onBlur : undefined}
        />
      }
      sheet={
        exit ? (
          <DiscardSheet onDiscard={() => navigation.dispatch(exit)} onClose={() => setExit(null)} />
        ) : (
          isDeleting &&
          patient && (
            <DeletePatientSheet
              patient={patient}
              onDeleted={leaveDeleted}
              onClose={() => setDeleting(false)}
            />
          )
        )
      }
    >
      <ScrollBody contentStyle={styles.fields}>
        <TextField
          testID="mrn"
          label={t('patient.mrn')}
          icon="id-card-outline"
          autoCapitalize="characters"
          hint={t('patient.mrnHint')}
          warning={getMrnWarning(mrn, otherPatients)}
          {...mrn}
        />
        <RadioGroup layout="cards" label={t('patient.sex')} options={SEX_OPTIONS} {...sex} />
        <DateTimeField
          testID="birth-at"
          label={t('patient.birthAt')}
          required
          earliest={EARLIEST_BIRTH}
          original={patient?.birthAt}
          warning={birthAt && getBirthTimeWarning(birthAt, thisMinute)}
          labelHint={
            birthAt && t('patient.ageNow', { age: formatAge(elapsed(birthAt, thisMinute)) })
          }
          {...at}
        />
        {/* Before the weight, so that it is seen: preterm percentiles depend on it. */}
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
        <BodyWeightField
          testID="birth-weight"
          label={t('patient.birthWeight')}
          size="medium"
          warning={isHeldBack ? undefined : weightWarning}
          onUnitChange={rememberUnit}
          {...weight}
        />
        {patient && (
          <Button
            testID="patient-delete"
            kind="text"
            guarded
            danger
            icon="trash-outline"
            label={t('patient.delete')}
            onPress={() => setDeleting(true)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
});
