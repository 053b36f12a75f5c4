import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PatientPickerSheet from './PatientPickerSheet';
import useDraftedFeed from './useDraftedFeed';
import DraftNotice from '../../components/feeds/DraftNotice';
import FeedFields from '../../components/feeds/FeedFields';
import { feedOfValues } from '../../components/feeds/feedValues';
import LiveTransfer from '../../components/feeds/LiveTransfer';
import SaveButton from '../../components/forms/SaveButton';
import Typing from '../../components/forms/Typing';
import Header from '../../components/ui/Header';
import PickerField from '../../components/ui/PickerField';
import Screen from '../../components/ui/Screen';
import ScrollBody from '../../components/ui/ScrollBody';
import { useShowToast } from '../../components/ui/Toast';
import { mrnText } from '../../format/patients';
import { useActions, useFeeds, usePatient, useSettings } from '../../store/hooks';

/** Linked to a patient by its route, or bare until one is picked. */
export default function CalculatorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { saveFeed } = useActions();
  const showToast = useShowToast();
  const linkedId = route.params?.patientId;
  const [patientId, setPatientId] = useState(linkedId);
  const [isPicking, setPicking] = useState(false);
  const { form, id, takenAt, status, waitingFor, storeFor, clear } = useDraftedFeed(
    linkedId,
    patientId,
  );
  const patient = usePatient(patientId);
  const context = { id, takenAt, patient, feeds: useFeeds(patientId), bands: useSettings() };

  async function save(values) {
    if (!patient) return setPicking(true);
    const fields = feedOfValues(values);
    await saveFeed({ id, patientId, ...fields, measuredAt: fields.measuredAt ?? takenAt });
    showToast(t('feed.saved'));
    if (linkedId && !route.params.wasPicked) navigation.goBack();
    else navigation.replace('Patient', { patientId, tab: 'feeds' });
  }

  function pick(pickedId) {
    // With no weight of its own on screen, the calculator takes up the patient's waiting feed.
    if (waitingFor(pickedId) && (!takenAt || (status === 'leftOver' && !form.getValues('post')))) {
      return navigation.replace('Calculator', { patientId: pickedId, wasPicked: true });
    }
    setPatientId(pickedId);
    storeFor(pickedId);
    setPicking(false);
  }

  const footer = (
    <>
      <LiveTransfer control={form.control} {...context} />
      <SaveButton
        testID="feed-save"
        label={t(patient ? 'feed.save' : 'feed.saveTo')}
        form={form}
        onSave={save}
      />
    </>
  );

  return (
    <Typing>
      <Screen
        header={<Header title={t('feed.calculator')} subtitle={patient && mrnText(patient)} />}
        footer={footer}
        sheet={isPicking && <PatientPickerSheet onPick={pick} onClose={() => setPicking(false)} />}
      >
        <ScrollBody>
          <FeedFields control={form.control} birthAt={patient?.birthAt} takenAt={takenAt}>
            <DraftNotice
              control={form.control}
              status={status}
              takenAt={takenAt}
              onDiscard={clear}
            />
            {!linkedId && (
              <PickerField
                testID="feed-patient"
                icon="person-outline"
                optional
                label={t('feed.patient')}
                text={patient ? mrnText(patient) : t('feed.choosePatient')}
                onPress={() => setPicking(true)}
              />
            )}
          </FeedFields>
        </ScrollBody>
      </Screen>
    </Typing>
  );
}
