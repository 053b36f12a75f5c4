import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import Field, { getBoxStyle } from './Field';
import Icon from './Icon';
import PrivateInput from './PrivateInput';
import Text from './Text';
import { colors, type } from '../../theme';

/** `size` is undefined, 'medium' or 'large'. Props that are not the field's go to its input. */
export default function TextField({
  ref,
  label,
  labelHint,
  optional,
  hint,
  warning,
  error,
  isTyping,
  icon,
  unit,
  accessory,
  size,
  style,
  onFocus,
  onBlur,
  onChange,
  ...input
}) {
  const [isActive, setActive] = useState(false);
  const state = { error, warning, isActive };

  // Android's Back hides the keyboard and leaves the field focused.
  const leave = useEffectEvent(() => onBlur?.());
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', () => leave());
    return () => subscription.remove();
  }, [isActive]);

  return (
    <Field ref={ref} {...{ label, labelHint, optional, hint, style }} {...state}>
      <View style={getBoxStyle(state)}>
        {icon && <Icon name={icon} color={colors.secondary} />}
        <PrivateInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={size === 'large' ? 1.4 : undefined}
          style={styles[size]}
          onFocus={() => {
            setActive(true);
            onFocus?.();
          }}
          onBlur={() => {
            setActive(false);
            onBlur?.();
          }}
          onChangeText={onChange}
          {...input}
        />
        {unit && (
          <Text variant="unit" muted>
            {unit}
          </Text>
        )}
        {accessory}
      </View>
    </Field>
  );
}

const digits = ({ fontFamily, fontSize }) => ({
  fontFamily,
  fontSize,
  fontVariant: ['tabular-nums'],
});

const styles = StyleSheet.create({
  medium: digits(type.title),
  large: { ...digits(type.number), minHeight: 70 },
});
