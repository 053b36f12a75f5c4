import { useNavigation } from '@react-navigation/native';

import DeletePatientSheet from './DeletePatientSheet';
import DeleteEntrySheet from '../entries/DeleteEntrySheet';
import FeedSheet from '../entries/FeedSheet';
import WeightSheet from '../entries/WeightSheet';

/** The sheet that is open over a patient. */
export default function PatientSheet({ type, entryId, record, onClose }) {
  const navigation = useNavigation();
  const { patient, weights, feeds } = record;
  if (type === 'deletePatient') {
    return (
      <DeletePatientSheet
        patient={patient}
        onDeleted={() => navigation.popToTop()}
        onClose={onClose}
      />
    );
  }
  const entry = weights.concat(feeds).find(({ id }) => id === entryId);
  // An entry just deleted is gone before its sheet has closed.
  if (entryId && !entry) return null;
  if (type === 'weight') return <WeightSheet record={record} entry={entry} onClose={onClose} />;
  if (type === 'feed') return <FeedSheet record={record} entry={entry} onClose={onClose} />;
  return <DeleteEntrySheet entry={entry} onDeleted={onClose} onClose={onClose} />;
}
