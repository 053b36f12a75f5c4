import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { draftOf, isWaiting } from '../../clinical/feedDraft';
import { continuationsOf } from '../../clinical/transfer';
import ContinueButtons from '../../components/feeds/ContinueButtons';
import Button from '../../components/ui/Button';
import Message from '../../components/ui/Message';
import { draftText } from '../../format/feeds';
import { useNow } from '../../services/clock';
import { useStateWhileFocused } from '../../store/hooks';

export default function FeedButtons({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patientId = record.patient.id;
  const draft = draftOf(useStateWhileFocused().drafts, patientId);
  const now = useNow();
  const hasDraft = isWaiting(draft, now);
  const weigh = (continueWith) => navigation.navigate('Calculator', { patientId, continueWith });
  return (
    <>
      {hasDraft && <Message tone="neutral" text={draftText(draft, now, 'waiting')} />}
      {draft && !hasDraft && <Message tone="amber" text={t('draft.lapsed')} />}
      {!hasDraft && continuationsOf(record, now) && <ContinueButtons onPress={weigh} />}
      <Button
        testID="feed-new"
        icon={hasDraft ? 'time-outline' : 'add'}
        label={t(hasDraft ? 'feeds.resume' : 'feeds.new')}
        onPress={() => weigh()}
      />
    </>
  );
}
