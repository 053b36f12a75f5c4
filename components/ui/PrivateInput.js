import { Platform, StyleSheet, TextInput } from 'react-native';

import { colors, sizes, type } from '../../theme';

/** Every text input: keyboards and autofill are asked not to learn, correct or suggest. */
export default function PrivateInput({ style, numeric, ...rest }) {
  // Only its password keyboard keeps Android from learning words.
  const textKeyboard = Platform.OS === 'android' ? 'visible-password' : 'default';
  return (
    <TextInput
      keyboardType={numeric ? 'number-pad' : textKeyboard}
      returnKeyType="done"
      // Far past every field's own limit. An unsaved feed is stored as typed, so a paste needs a bound.
      maxLength={2000}
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      importantForAutofill="no"
      textContentType="none"
      placeholderTextColor={colors.secondary}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.target,
    padding: 0,
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    color: colors.text,
    // The box around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
