import { createContext, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 450;
const REACH = 44;

const BlockContext = createContext(null);

/** Returns block(area), which keeps taps from an area of the screen for the length of a double tap. */
export const useBlockTaps = () => use(BlockContext);

/** Wraps an onPress, so that the second tap of a double tap reaches nothing that the first brought up. */
export function useGuardedPress(onPress) {
  const block = useBlockTaps();
  const lastPressAt = useRef(-Infinity);
  return (event) => {
    const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
    // On a busy phone the second tap can land before the cover is drawn.
    if (timestamp - lastPressAt.current < DOUBLE_TAP_MS) return;
    lastPressAt.current = timestamp;
    // A keyboard or a screen reader presses without a position.
    if (pageX)
      block({ left: pageX - REACH, top: pageY - REACH, width: 2 * REACH, height: 2 * REACH });
    onPress();
  };
}

const takeTouch = () => true;

/** Covers only the place that was tapped, so a quick tap anywhere else still counts. */
export default function DoubleTapGuard({ children }) {
  const [area, setArea] = useState(null);
  useEffect(() => {
    if (!area) return undefined;
    const timer = setTimeout(setArea, DOUBLE_TAP_MS, null);
    return () => clearTimeout(timer);
  }, [area]);

  return (
    <BlockContext value={setArea}>
      {children}
      {area && (
        <View
          testID="double-tap-guard"
          collapsable={false}
          onStartShouldSetResponder={takeTouch}
          // In a browser the tap would also take the focus from a field that has just opened.
          onMouseDown={(event) => event.preventDefault()}
          style={[styles.guard, area]}
        />
      )}
    </BlockContext>
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute' },
});
