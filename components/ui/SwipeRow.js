import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import Icon from './Icon';
import RowCard from './RowCard';
import Text from './Text';
import Touchable from './Touchable';
import { t } from '../../i18n';
import { colors, radii, sizes, space, tones } from '../../theme';

const ACTION_WIDTH = 84;
const SLOP = 10;
const SETTLE = { duration: 180 };

const ACTIONS = [
  { name: 'edit', label: t('action.edit'), icon: 'create-outline', fill: colors.accent },
  { name: 'delete', label: t('action.delete'), icon: 'trash-outline', fill: tones.red.text },
];

/**
 * A row that slides left to show Edit and Delete, whichever it has a handler for. A screen reader gets
 * them as the row's own actions. A `flat` one stands inside a card.
 */
export default function SwipeRow({ flat, onEdit, onDelete, onPress, style, ...rest }) {
  const handlers = { edit: onEdit, delete: onDelete };
  const actions = ACTIONS.filter(({ name }) => handlers[name]);
  const width = actions.length * ACTION_WIDTH;
  const offset = useSharedValue(0);
  // The buttons are built only once a swipe starts, which ReanimatedSwipeable cannot do.
  const [position, setPosition] = useState('closed');
  const isOpen = position !== 'closed';
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));

  function settle(to) {
    'worklet';
    offset.set(
      withTiming(to, SETTLE, (isFinished) => {
        if (isFinished) scheduleOnRN(setPosition, to > 0 ? 'open' : 'closed');
      }),
    );
  }

  const pan = Gesture.Pan()
    .enabled(width > 0)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(setPosition, 'moving'))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() - changeX, 0, width)))
    .onEnd(({ translationX }) => settle(translationX < -SLOP ? width : 0));

  function run(name) {
    settle(0);
    handlers[name]?.();
  }

  return (
    <View style={flat ? styles.flatTrack : styles.track}>
      {isOpen && (
        <View style={[styles.actions, { width }]}>
          {actions.map(({ name, label, icon, fill }) => (
            <Touchable
              key={name}
              guarded
              style={[styles.action, { backgroundColor: fill }]}
              onPress={() => run(name)}
            >
              {!flat && <Icon name={icon} color={colors.onFill} />}
              <Text variant="tag" color={colors.onFill} maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slide}>
          <RowCard
            guarded={!isOpen}
            style={[flat && styles.flatRow, style]}
            accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) => run(nativeEvent.actionName)}
            // A mouse ends its swipe with a click, which must not close the row again.
            onPress={isOpen ? () => position === 'open' && settle(0) : onPress}
            {...rest}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginBottom: space.row },
  flatTrack: { borderTopWidth: 1, borderTopColor: colors.divider },
  flatRow: { minHeight: sizes.target, paddingHorizontal: 0, borderRadius: 0 },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  action: {
    flex: 1,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.row,
  },
});
