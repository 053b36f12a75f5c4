import { use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Inline from './Inline';
import Message from './Message';
import { ScrollIntoViewContext } from './ScrollBody';
import Text from './Text';
import { t } from '../../i18n';
import { colors, radii, sizes, space, tones } from '../../theme';

/** A label, a control, and under it the error, else the warning, else the hint. */
export default function Field({
  ref,
  label,
  labelHint,
  optional,
  hint,
  warning,
  error,
  isActive,
  style,
  children,
}) {
  const view = useRef(null);
  const { scrollIntoView, keepVisible } = use(ScrollIntoViewContext);
  const note = optional ? t('action.optional') : labelHint;

  useEffect(() => (isActive ? keepVisible(view.current) : undefined), [isActive, keepVisible]);

  useEffect(() => {
    if (warning) scrollIntoView(view.current);
  }, [warning, scrollIntoView]);

  // A refused form focuses its first error. That scrolls here, once the errors are drawn.
  const [refusals, setRefusals] = useState(0);
  useImperativeHandle(ref, () => ({ focus: () => setRefusals((count) => count + 1) }), []);
  useEffect(() => {
    if (refusals > 0) scrollIntoView(view.current);
  }, [refusals, scrollIntoView]);

  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      {label && (
        <Inline spread>
          <Text variant="label">{label}</Text>
          {note && (
            <Text variant="caption" muted figures>
              {note}
            </Text>
          )}
        </Inline>
      )}
      {children}
      <Message text={error ?? warning} tone={error ? 'red' : 'amber'} />
      {hint && !error && !warning && (
        <Text variant="caption" muted>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outlined box that a field's control sits in. */
export const getBoxStyle = ({ error, warning, isActive }) => [
  styles.box,
  isActive && styles.active,
  warning && styles.warned,
  error && styles.refused,
];

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    paddingHorizontal: space.lg,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent },
  warned: { borderColor: tones.amber.text },
  refused: { borderColor: tones.red.text },
});
