import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getFeedValues, hasSameValues, pickFeedValues } from '../../clinical/input/feed';
import Button from '../../components/ui/Button';
import Field from '../../components/ui/Field';
import Message from '../../components/ui/Message';
import useAsyncAction from '../../components/ui/useAsyncAction';
import { t } from '../../i18n';
import { useActions, useStoreSelector } from '../../store/hooks';
import FeedForm from '../entries/FeedForm';

const EMPTY = getFeedValues();

/** The feed form over an unsaved feed, which the store holds and hears every change to. */
export default function DraftForm({ patientId, draft, record, hasChoice, header, onSave }) {
  const { editDraft, discardDraft } = useActions();
  const hasDraftError = useStoreSelector((state) => state.hasDraftError);
  const { run, busy, error } = useAsyncAction();
  const values = draft ?? EMPTY;
  const form = useForm({ defaultValues: pickFeedValues(values) });
  const [autoFocus] = useState(!hasChoice && ['pre', 'post'].find((name) => values[name] === ''));

  // A Save or Discard that has been stored empties the form.
  useEffect(() => {
    if (!hasSameValues(values, form.getValues())) form.reset(pickFeedValues(values));
  }, [form, values]);

  const draftId = draft?.id;
  return (
    <FeedForm
      form={form}
      record={record}
      takenAt={draft?.takenAt}
      autoFocus={autoFocus}
      header={
        <>
          {header}
          {hasDraftError && <Message tone="amber" text={t('draft.notKept')} />}
        </>
      }
      onChange={() => editDraft(patientId, form.getValues())}
      onSave={onSave}
    >
      {draftId && (
        <Field warning={error}>
          <Button
            testID="draft-discard"
            kind="text"
            guarded
            danger
            icon="trash-outline"
            label={t('draft.discard')}
            busy={busy}
            onPress={() => run(() => discardDraft(draftId))}
          />
        </Field>
      )}
    </FeedForm>
  );
}
