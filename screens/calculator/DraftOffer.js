import { View } from 'react-native';

import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Message from '../../components/ui/Message';
import ScrollBody from '../../components/ui/ScrollBody';
import Text from '../../components/ui/Text';
import useAsyncAction from '../../components/ui/useAsyncAction';
import { formatDraftTime, formatDraftWeights } from '../../format/feeds';
import { formatMrn } from '../../format/patients';
import { joinParts } from '../../format/quantities';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useActions, useRecord } from '../../store/hooks';

/** An old unsaved feed may be another baby's, so it is offered in place of the fields. */
export default function DraftOffer({ draft, header, onContinue }) {
  const { discardDraft } = useActions();
  const { run, busy, error } = useAsyncAction();
  const named = useRecord(draft.saveTo)?.patient;
  const now = useNow();
  return (
    <ScrollBody>
      {header}
      <Card testID="draft-offer">
        <View>
          <Text variant="tag" muted heading={2}>
            {joinParts(t('draft.offer'), named && formatMrn(named))}
          </Text>
          <Text variant="title" figures>
            {formatDraftWeights(draft)}
          </Text>
          <Text>
            {joinParts(draft.side && t(`side.${draft.side}`), formatDraftTime(draft, now))}
          </Text>
        </View>
        <Message text={error} />
        <Button testID="draft-continue" guarded label={t('action.continue')} onPress={onContinue} />
        <Button
          testID="draft-start-new"
          guarded
          kind="text"
          label={t('draft.startNew')}
          busy={busy}
          onPress={() => run(() => discardDraft(draft.id))}
        />
      </Card>
    </ScrollBody>
  );
}
