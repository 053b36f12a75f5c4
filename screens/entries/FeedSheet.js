import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EntrySheet, { DeleteEntryButton } from './EntrySheet';
import useFeedPreview from './useFeedPreview';
import { isWaiting } from '../../clinical/feedDraft';
import { parseFeedValues, getFeedValues } from '../../clinical/input/feed';
import { parseWeight } from '../../clinical/input/numbers';
import { parseNote } from '../../clinical/input/text';
import { validateEntryTime } from '../../clinical/input/times';
import { nextInSitting } from '../../clinical/transfer';
import { FeedWeightFields, SideField } from '../../components/feeds/FeedFields';
import FeedResult from '../../components/feeds/FeedResult';
import NoteField from '../../components/forms/NoteField';
import SaveButton from '../../components/forms/SaveButton';
import useFormField from '../../components/forms/useFormField';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import DateTimeField from '../../components/ui/DateTimeField';
import ScrollBody from '../../components/ui/ScrollBody';
import { SheetFooter } from '../../components/ui/Sheet';
import { useShowToast } from '../../components/ui/Toast';
import { formatMrn } from '../../format/patients';
import { formatGrams } from '../../format/quantities';
import { now } from '../../services/clock';
import { useActions, useDraft } from '../../store/hooks';

function FeedForm({ form, record, entry, onSave, onDelete }) {
  const { t } = useTranslation();
  const { birthAt } = record.patient;
  const pre = useFormField(form.control, 'pre', parseWeight);
  const post = useFormField(form.control, 'post', parseWeight);
  const side = useFormField(form.control, 'side');
  const at = useFormField(form.control, 'at', (value) =>
    validateEntryTime(value, { birthAt, now: now() }),
  );
  const note = useFormField(form.control, 'note', parseNote);
  const values = {
    pre: pre.value,
    post: post.value,
    side: side.value,
    at: at.value,
    note: note.value,
  };
  const preview = useFeedPreview({ id: entry.id, values, record });
  return (
    <>
      <ScrollBody>
        <FeedWeightFields
          pre={pre.value}
          post={post.value}
          wasRefused={Boolean(pre.error ?? post.error)}
          onChange={(name, text) => ({ pre, post })[name].onChange(text)}
          warning={preview.warning}
          typing={preview.typing}
          onTypingChange={preview.setTyping}
        />
        <SideField value={side.value} onChange={side.onChange} />
        <DateTimeField
          testID="feed-at"
          label={t('feed.time')}
          earliest={birthAt}
          original={entry.measuredAt}
          value={at.value}
          onChange={at.onChange}
          error={preview.timeError}
        />
        <NoteField testID="feed-note" {...note} />
        <DeleteEntryButton label={t('feed.delete')} onPress={onDelete} />
      </ScrollBody>
      <SheetFooter>
        <FeedResult result={preview.result} />
        <SaveButton
          testID="feed-save"
          label={t('feed.save')}
          form={form}
          onSave={onSave}
          showWarning={preview.showWarning}
        />
      </SheetFooter>
    </>
  );
}

/** Edits a saved feed. */
export default function FeedSheet({ record, entry, onClose }) {
  const { t } = useTranslation();
  const { patient, feeds } = record;
  const { saveFeed } = useActions();
  const showToast = useShowToast();
  const draft = useDraft(patient.id);
  const form = useForm({ defaultValues: getFeedValues(entry) });
  const [question, setQuestion] = useState(null);
  // The edited feed and the one that follows it, while she is asked about that one's pre weight.
  const [correction, setCorrection] = useState(null);

  async function save(feed) {
    await saveFeed(feed);
    showToast(t('feed.saved'));
    onClose();
  }

  function submit(values) {
    const feed = { id: entry.id, patientId: patient.id, ...parseFeedValues(values) };
    const waiting = isWaiting(draft, now())
      ? [{ ...draft, measuredAt: draft.measuredAt ?? draft.takenAt }]
      : [];
    const next =
      feed.postG !== entry.postG && nextInSitting(patient, [...feeds, ...waiting], entry.id);
    return next && next.preG !== feed.postG ? setCorrection({ feed, next }) : save(feed);
  }

  if (correction) {
    const { feed, next } = correction;
    return (
      <ConfirmSheet
        title={t('sitting.correctTitle')}
        body={t('sitting.correctBody', {
          from: formatGrams(next.preG),
          to: formatGrams(feed.postG),
        })}
        confirmLabel={t('sitting.correctBoth')}
        onConfirm={() => save({ ...feed, nextId: next.id })}
        alternative={{ label: t('sitting.correctOne'), onPress: () => save(feed) }}
        onClose={() => setCorrection(null)}
      />
    );
  }

  return (
    <EntrySheet
      control={form.control}
      entry={entry}
      height={790}
      title={t('feed.edit')}
      subtitle={formatMrn(patient)}
      question={question}
      setQuestion={setQuestion}
      onClose={onClose}
    >
      <FeedForm
        form={form}
        record={record}
        entry={entry}
        onSave={submit}
        onDelete={() => setQuestion('delete')}
      />
    </EntrySheet>
  );
}
