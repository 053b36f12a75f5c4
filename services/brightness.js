import * as Brightness from 'expo-brightness';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

// In turn, or a quick exit would restore before the raise, or take full brightness for the old level.
const inTurn = pLimit(1);
let levelBefore = null;

// A screen left at its usual brightness can still be scanned.
const attempt = (task) => inTurn(task).catch(() => {});

export const raiseBrightness = () =>
  attempt(async () => {
    levelBefore ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });

export const restoreBrightness = () =>
  attempt(async () => {
    if (levelBefore === null) return;
    // On Android, setting the old level would keep overriding the system's own.
    await (Platform.OS === 'android'
      ? Brightness.restoreSystemBrightnessAsync()
      : Brightness.setBrightnessAsync(levelBefore));
    levelBefore = null;
  });
