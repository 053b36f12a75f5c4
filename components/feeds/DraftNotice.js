import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { timeText } from '../../format/dates';
import { space } from '../../theme';
import Button from '../ui/Button';
import Message from '../ui/Message';

export default function DraftNotice({ control, status, takenAt, onDiscard }) {
  const { t } = useTranslation();
  const weighedAt = useWatch({ control, name: 'at' }) || takenAt;
  if (!status) return null;
  return (
    <View testID="feed-draft" style={styles.notice}>
      <View style={styles.words}>
        <Message
          tone={status === 'kept' ? 'neutral' : 'amber'}
          text={t(`draft.${status}`, { time: weighedAt && timeText(weighedAt) })}
        />
      </View>
      {takenAt && (
        <Button testID="draft-discard" kind="tile" label={t('draft.discard')} onPress={onDiscard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexBasis: 170 },
});
