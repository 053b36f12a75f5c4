import { useState } from 'react';
import { useForm } from 'react-hook-form';

import EntrySheet from './EntrySheet';
import FeedForm from './FeedForm';
import { isWaiting } from '../../clinical/feedDraft';
import { getFeedValues } from '../../clinical/input/feed';
import { parseWeight } from '../../clinical/input/weight';
import { findNextFeed } from '../../clinical/sitting';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import { useShowToast } from '../../components/ui/Toast';
import { formatMrn } from '../../format/patients';
import { formatGrams } from '../../format/quantities';
import { t } from '../../i18n';
import { now } from '../../services/clock';
import { useActions, useDraft } from '../../store/hooks';

/** Edits a saved feed. */
export default function FeedSheet({ record, entry, onClose }) {
  const { saveFeed } = useActions();
  const showToast = useShowToast();
  const draft = useDraft(entry.patientId);
  const form = useForm({ defaultValues: getFeedValues(entry) });
  // The edited feed, with the `nextId` whose pre weight she is being asked about.
  const [correction, setCorrection] = useState(null);

  async function save(fields) {
    await saveFeed({ id: entry.id, patientId: entry.patientId, ...fields });
    showToast(t('feed.saved'));
    onClose();
  }

  function submit(fields) {
    const draftFollows = isWaiting(draft, now()) && parseWeight(draft.pre).value === entry.postG;
    const next = findNextFeed(record, entry) ?? (draftFollows && draft);
    return next && fields.postG !== entry.postG
      ? setCorrection({ ...fields, nextId: next.id })
      : save(fields);
  }

  return correction ? (
    <ConfirmSheet
      title={t('sitting.correctTitle')}
      body={t('sitting.correctBody', {
        from: formatGrams(entry.postG),
        to: formatGrams(correction.postG),
      })}
      confirmLabel={t('sitting.correctBoth')}
      confirmTestID="choice-first"
      danger={false}
      onConfirm={() => save(correction)}
      alternative={{
        label: t('sitting.correctOne'),
        onPress: () => save({ ...correction, nextId: undefined }),
      }}
      onClose={() => setCorrection(null)}
    />
  ) : (
    <EntrySheet
      control={form.control}
      entry={entry}
      height={720}
      title={t('feed.edit')}
      subtitle={formatMrn(record.patient)}
      onClose={onClose}
    >
      {(deleteButton) => (
        <FeedForm form={form} record={record} entry={entry} onSave={submit}>
          {deleteButton}
        </FeedForm>
      )}
    </EntrySheet>
  );
}
