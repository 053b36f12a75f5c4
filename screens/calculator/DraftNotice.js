import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/ui/Button';
import Message from '../../components/ui/Message';
import { draftText, draftTimeText } from '../../format/feeds';
import { useNow } from '../../services/clock';
import { useStoreSelector } from '../../store/hooks';
import { space } from '../../theme';

/** What is kept of the feed on screen. It says "kept" only once the store holds the pre weight. */
export default function DraftNotice({ draft, notice, hasFailed, onDiscard }) {
  const { t } = useTranslation();
  const isStored = useStoreSelector(({ drafts }) => drafts.some(({ id }) => id === draft?.id));
  const now = useNow();
  let warning;
  if (notice === 'lapsed') warning = t('draft.lapsed');
  else if (draft && hasFailed) warning = t('draft.notKept');
  else if (!isStored) return null;
  else if (notice === 'leftOver')
    warning = t('draft.leftOver', { time: draftTimeText(draft, now) });

  return (
    <View testID="feed-draft" style={styles.notice}>
      <View style={styles.text}>
        <Message
          tone={warning ? 'amber' : 'neutral'}
          text={warning ?? draftText(draft, now, 'kept')}
        />
      </View>
      {draft && (
        <Button testID="draft-discard" kind="tile" label={t('draft.discard')} onPress={onDiscard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  text: { flexGrow: 1, flexBasis: 170 },
});
