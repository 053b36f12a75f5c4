import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import DeleteEntrySheet from './DeleteEntrySheet';
import DeletePatientSheet from './DeletePatientSheet';
import FeedSheet from '../feeds/FeedSheet';
import WeightSheet from '../weights/WeightSheet';

/** The sheet open over a patient, if any, and the ways to open a sheet or screen about them. */
export default function usePatientSheets(patient) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);

  const openers = useMemo(() => {
    const close = () => setSheet(null);
    const editPatient = () => navigation.navigate('PatientForm', { patientId: patient.id });

    function entryActions(kind, EditSheet) {
      const question = (entry, onCancel) => (
        <DeleteEntrySheet kind={kind} entry={entry} onDeleted={close} onClose={onCancel} />
      );
      const onDelete = (entry) => setSheet(question(entry, close));
      const onEdit = (entry) =>
        // The birth entry follows the patient.
        entry.isBirth
          ? editPatient()
          : setSheet(
              <EditSheet
                patient={patient}
                entry={entry}
                deleteQuestion={(onCancel) => question(entry, onCancel)}
                onClose={close}
              />,
            );
      return { onEdit, onDelete };
    }

    return {
      editPatient,
      exportPdf: () => navigation.navigate('PdfPreview', { patientId: patient.id }),
      deletePatient: () =>
        setSheet(
          <DeletePatientSheet
            patient={patient}
            onDeleted={() => navigation.popToTop()}
            onClose={close}
          />,
        ),
      addWeight: () => setSheet(<WeightSheet patient={patient} onClose={close} />),
      weightActions: entryActions('weight', WeightSheet),
      feedActions: entryActions('feed', FeedSheet),
    };
  }, [navigation, patient]);

  return [sheet, openers];
}
