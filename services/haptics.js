import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// Android's view haptics need no VIBRATE permission. A missed tick is never worth an error.
const play = (onAndroid, elsewhere) =>
  void (
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(onAndroid) : elsewhere()
  ).catch(() => {});

export const selectionHaptic = () =>
  play(Haptics.AndroidHaptics.Clock_Tick, Haptics.selectionAsync);

export const successHaptic = () => play(Haptics.AndroidHaptics.Confirm, Haptics.notificationAsync);
