import { StyleSheet } from 'react-native';

import Field, { getBoxStyle } from './Field';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { colors } from '../../theme';

/** A field whose value is chosen elsewhere. Children appear under its box. */
export default function PickerField({ testID, icon, text, guarded, onPress, children, ...field }) {
  return (
    <Field {...field}>
      <Touchable
        testID={testID}
        aria-label={`${field['aria-label'] ?? field.label}: ${text}`}
        guarded={guarded}
        style={getBoxStyle(field)}
        onPress={onPress}
      >
        <Icon name={icon} color={colors.secondary} />
        <Text variant="input" style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.secondary} />
      </Touchable>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
