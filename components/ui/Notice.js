import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { colors, radii, space, tones } from '../../theme';

/** A tinted note. `lines` are its paragraphs, and any children its buttons. */
export default function Notice({ tone = 'neutral', icon, title, lines, style, children, ...rest }) {
  const { text, tint, icon: toneIcon } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }, style]} {...rest}>
      <Icon name={icon ?? toneIcon} color={text} />
      <View style={styles.text}>
        {title && <Text variant="strong">{title}</Text>}
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="caption" color={colors.text}>
            {line}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.row, padding: space.md, borderRadius: radii.row },
  text: { flex: 1, gap: space.sm, justifyContent: 'center' },
});
