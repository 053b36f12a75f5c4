import { createContext, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_MS = 450;
const REACH = 44;

const BlockContext = createContext(null);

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
    if (pageX)
      block({ left: pageX - REACH, top: pageY - REACH, width: 2 * REACH, height: 2 * REACH });
    onPress();
  };
}

function Cover({ testID, style }) {
  return (
    <View
      testID={testID}
      collapsable={false}
      onStartShouldSetResponder={() => true}
      // In a browser the tap would also take the focus from a field that has just opened.
      onMouseDown={(event) => event.preventDefault()}
      style={[styles.guard, style]}
    />
  );
}

/** Keeps taps from a sheet while it slides in under wherever the thumb happens to be. */
export function OpeningGuard({ duration }) {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setOver, duration, true);
    return () => clearTimeout(timer);
  }, [duration]);
  return !isOver && <Cover style={StyleSheet.absoluteFill} />;
}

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
      {area && <Cover testID="double-tap-guard" style={area} />}
    </BlockContext>
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute' },
});
