import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import useAnnouncement from './useAnnouncement';
import { space, tones } from '../../theme';

/** An error or a warning under a field or above a button, announced as it appears. */
export default function Message({ text, tone = 'red' }) {
  const live = useAnnouncement(text);
  if (!text) return null;
  const { text: color, icon } = tones[tone];
  return (
    <View role="alert" {...live} style={styles.message}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: space.xs },
});
