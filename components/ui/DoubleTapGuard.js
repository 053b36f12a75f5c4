import { createContext, use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_MS = 450;
const REACH = 44;

const BlockContext = createContext(null);

/** Keeps taps from the whole screen while a sheet slides in under wherever the thumb happens to be. */
export function useOpeningGuard(duration) {
  const block = use(BlockContext);
  useLayoutEffect(() => block({ area: StyleSheet.absoluteFill, duration }), [block, duration]);
}

/** Wraps an onPress, so that the second tap of a double tap reaches nothing that the first brought up. */
export function useGuardedPress(onPress) {
  const block = use(BlockContext);
  const lastPressAt = useRef(-Infinity);
  return (event) => {
    const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
    // On a busy phone the second tap can land before the cover is drawn.
    if (timestamp - lastPressAt.current < DOUBLE_TAP_MS) return;
    lastPressAt.current = timestamp;
    // A keyboard or a screen reader presses without a position.
    if (pageX) {
      const area = { left: pageX - REACH, top: pageY - REACH, width: 2 * REACH, height: 2 * REACH };
      block({ area, duration: DOUBLE_TAP_MS });
    }
    onPress();
  };
}

const takeTouch = () => true;

/** Covers only the place that was tapped, so a quick tap anywhere else still counts. */
export default function DoubleTapGuard({ children }) {
  const [cover, setCover] = useState(null);
  useEffect(() => {
    if (!cover) return undefined;
    const timer = setTimeout(setCover, cover.duration, null);
    return () => clearTimeout(timer);
  }, [cover]);

  return (
    <BlockContext value={setCover}>
      {children}
      {cover && (
        <View
          testID="double-tap-guard"
          collapsable={false}
          onStartShouldSetResponder={takeTouch}
          // In a browser the tap would also take the focus from a field that has just opened.
          onMouseDown={(event) => event.preventDefault()}
          style={[styles.guard, cover.area]}
        />
      )}
    </BlockContext>
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute' },
});
