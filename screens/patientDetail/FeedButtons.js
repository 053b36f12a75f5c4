import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isWaiting, otherSideOf } from '../../clinical/transfer';
import Button from '../../components/ui/Button';
import Message from '../../components/ui/Message';
import Text from '../../components/ui/Text';
import useAsyncAction from '../../components/ui/useAsyncAction';
import { timeText } from '../../format/dates';
import { gramsText } from '../../format/quantities';
import { now, useNow } from '../../services/clock';
import { newId } from '../../services/ids';
import { useActions, useDraft } from '../../store/hooks';

export default function FeedButtons({ patientId, feedResults }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveDraft } = useActions();
  const { run, failure } = useAsyncAction();
  const draft = useDraft(patientId);
  const thisMinute = useNow();
  const hasDraft = isWaiting(draft, thisMinute);
  const otherSide = !hasDraft && otherSideOf(feedResults, thisMinute);

  const weigh = () => navigation.navigate('Calculator', { patientId });
  async function weighOtherSide() {
    await saveDraft({ id: newId(), patientId, takenAt: now(), ...otherSide });
    weigh();
  }

  return (
    <>
      <Message text={failure} />
      {hasDraft && (
        <Text variant="caption" muted centered>
          {t('draft.waiting', {
            weight: gramsText(draft.preG),
            time: timeText(draft.measuredAt ?? draft.takenAt),
          })}
        </Text>
      )}
      {otherSide && (
        <Button
          testID="feed-other-side"
          kind="tile"
          icon="swap-horizontal"
          label={t('feeds.otherSide')}
          onPress={() => run(weighOtherSide)}
        />
      )}
      <Button
        testID="feed-new"
        icon={hasDraft ? 'time-outline' : 'add'}
        label={t(hasDraft ? 'feeds.resume' : 'feeds.new')}
        onPress={weigh}
      />
    </>
  );
}
