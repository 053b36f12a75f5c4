import { StyleSheet, Switch, View } from 'react-native';

import RowCard from './RowCard';
import Text from './Text';
import { colors } from '../../theme';

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export default function SwitchRow({ testID, label, about, value, onChange }) {
  return (
    <RowCard
      testID={testID}
      role="switch"
      aria-label={label}
      aria-checked={value}
      across
      onPress={() => onChange(!value)}
    >
      <View style={styles.text}>
        <Text variant="strong">{label}</Text>
        <Text variant="caption" muted>
          {about}
        </Text>
      </View>
      <View aria-hidden inert style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.card}
          activeThumbColor={colors.accentSoft}
        />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  picture: { pointerEvents: 'none' },
});
