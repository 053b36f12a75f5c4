import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FeedFields from '../../components/feeds/FeedFields';
import { feedOfValues, valuesOfFeed } from '../../components/feeds/feedValues';
import LiveTransfer from '../../components/feeds/LiveTransfer';
import EntrySheet from '../../components/forms/EntrySheet';
import { useShowToast } from '../../components/ui/Toast';
import { mrnText } from '../../format/patients';
import { useActions, useFeeds, useSettings } from '../../store/hooks';

/** Edits a saved feed. */
export default function FeedSheet({ patient, entry, deleteQuestion, onClose }) {
  const { t } = useTranslation();
  const { saveFeed } = useActions();
  const showToast = useShowToast();
  const form = useForm({ defaultValues: valuesOfFeed(entry) });
  const context = { id: entry.id, patient, feeds: useFeeds(patient.id), bands: useSettings() };

  async function save(values) {
    await saveFeed({ id: entry.id, patientId: patient.id, ...feedOfValues(values) });
    showToast(t('feed.saved'));
    onClose();
  }

  return (
    <EntrySheet
      form={form}
      height={790}
      title={t('feed.edit')}
      subtitle={mrnText(patient)}
      result={<LiveTransfer control={form.control} {...context} />}
      save={{ testID: 'feed-save', label: t('feed.save'), onSave: save }}
      remove={{ label: t('feed.delete'), question: deleteQuestion }}
      onClose={onClose}
    >
      <FeedFields control={form.control} birthAt={patient.birthAt} original={entry.measuredAt} />
    </EntrySheet>
  );
}
