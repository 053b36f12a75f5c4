import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import Icon from './Icon';
import Text from './Text';
import useAnnouncement from './useAnnouncement';
import { successHaptic } from '../../services/haptics';
import { colors, radii, shadows, space, tones } from '../../theme';

const SHOWN_MS = 3500;
const FADE_MS = 180;

const ShowToastContext = createContext(null);
const ToastContext = createContext(null);

/**
 * Returns showToast(text, tone). With no tone it confirms a stored change, in blue: beside a weight, a
 * green tick would read as a verdict on the baby.
 */
export const useShowToast = () => use(ShowToastContext);

export function ToastContextProvider({ children }) {
  const [toast, setToast] = useState(null);
  function showToast(text, tone) {
    if (!tone) successHaptic();
    const dismiss = () => setToast((shown) => (shown?.dismiss === dismiss ? null : shown));
    setToast({ text, tone: tone ?? 'neutral', dismiss });
  }

  useEffect(() => {
    if (!toast) return undefined;
    const timer = toast.isLeaving
      ? setTimeout(setToast, FADE_MS, null)
      : setTimeout(setToast, SHOWN_MS, { ...toast, isLeaving: true });
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

function ToastCard({ text, tone, isLeaving, dismiss }) {
  // It belongs to the screen that first shows it, and would mislead on the next.
  useEffect(() => dismiss, [dismiss]);
  const { text: color, icon } = tones[tone];
  const fade = isLeaving ? FADE_OUT : FADE_IN;
  return (
    <Animated.View
      testID="toast"
      style={[styles.toast, { borderLeftColor: color }, !useReducedMotion() && fade]}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="strong">{text}</Text>
    </Animated.View>
  );
}

/** A screen's place for the toast. It takes room of its own, so it hides no control. */
export function ToastSlot() {
  const toast = use(ToastContext);
  const shown = useIsFocused() ? toast : null;
  const live = useAnnouncement(shown?.text);
  return (
    <View role="status" {...live}>
      {shown && <ToastCard {...shown} />}
    </View>
  );
}

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: FADE_MS,
};
const FADE_OUT = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0 } },
  animationDuration: FADE_MS,
  animationFillMode: 'forwards',
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.md,
    paddingVertical: space.row,
    borderLeftWidth: 4,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.toast,
  },
});
