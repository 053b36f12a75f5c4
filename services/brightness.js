import * as Brightness from 'expo-brightness';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

// In turn, or a quick exit would restore before the raise, or take full brightness for the old level.
const inTurn = pLimit(1);
let restore = null;

// A screen left at its usual brightness can still be scanned.
const attempt = (task) => inTurn(task).catch(() => {});

async function buildRestore() {
  // On Android the old level would keep overriding the system's own, and reading it can throw.
  if (Platform.OS === 'android') return Brightness.restoreSystemBrightnessAsync;
  const level = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(level);
}

export const raiseBrightness = () =>
  attempt(async () => {
    restore ??= await buildRestore();
    await Brightness.setBrightnessAsync(1);
  });

export const restoreBrightness = () =>
  attempt(async () => {
    await restore?.();
    restore = null;
  });
