import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** Swallows taps for a moment after it appears, so a double tap cannot reach what the first opened. */
export default function TapGuard() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setUp, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, []);
  return (
    isUp && (
      <Pressable aria-hidden accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} />
    )
  );
}
