import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { gestationNote, gestationOf } from '../../clinical/gestation';
import { parseGestationDays, parseGestationWeeks, parseWeight } from '../../clinical/input/numbers';
import { parseMrn } from '../../clinical/input/text';
import { removeById } from '../../clinical/records';
import SaveButton from '../../components/forms/SaveButton';
import PatientFields from '../../components/patients/PatientFields';
import DiscardSheet from '../../components/ui/DiscardSheet';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScrollBody from '../../components/ui/ScrollBody';
import { useShowToast } from '../../components/ui/Toast';
import { now } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useFeeds, usePatient, useStoreSelector, useWeights } from '../../store/hooks';

function valuesOfPatient(patient) {
  const gestation = patient && gestationOf(patient);
  return {
    mrn: patient?.mrn ?? '',
    sex: patient?.sex ?? null,
    at: patient?.birthAt ?? null,
    grams: String(patient?.birthWeightG ?? ''),
    weeks: String(gestation?.weeks ?? ''),
    days: String(gestation?.days ?? ''),
  };
}

function patientOfValues({ mrn, sex, at, grams, weeks, days }) {
  const gestationWeeks = parseGestationWeeks(weeks, days).value;
  return {
    mrn: parseMrn(mrn).value,
    sex,
    birthAt: at ?? now(),
    birthWeightG: parseWeight(grams).value,
    note: gestationWeeks
      ? gestationNote(gestationWeeks, parseGestationDays(days).value ?? 0)
      : undefined,
  };
}

export default function PatientFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { savePatient } = useActions();
  const showToast = useShowToast();
  const patient = usePatient(route.params?.patientId);
  const [id] = useState(() => patient?.id ?? newId());
  const otherPatients = removeById(
    useStoreSelector((state) => state.patients),
    id,
  );
  const form = useForm({ defaultValues: valuesOfPatient(patient) });
  const isSaved = useRef(false);
  const [exit, setExit] = useState(null);

  async function save(values) {
    await savePatient({ id, ...patientOfValues(values) });
    isSaved.current = true;
    showToast(t('patient.saved'));
    if (patient) navigation.goBack();
    else navigation.replace('Patient', { patientId: id });
  }

  // A new patient who turns out to exist already is not work worth keeping.
  const { isDirty, errors } = form.formState;
  const isDuplicate = !patient && errors.mrn?.message === t('problem.mrnTaken');
  usePreventRemove(isDirty && !isDuplicate, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setExit(action),
  );

  return (
    <Screen
      header={<Header title={t(patient ? 'patient.edit' : 'patients.add')} />}
      footer={
        <SaveButton testID="patient-save" label={t('patient.save')} form={form} onSave={save} />
      }
      sheet={
        exit && (
          <DiscardSheet onDiscard={() => navigation.dispatch(exit)} onClose={() => setExit(null)} />
        )
      }
    >
      <ScrollBody>
        <PatientFields
          control={form.control}
          patient={patient}
          otherPatients={otherPatients}
          weights={useWeights(id)}
          feeds={useFeeds(id)}
        />
      </ScrollBody>
    </Screen>
  );
}
