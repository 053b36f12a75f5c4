import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Android: blocks screenshots and blanks the app switcher. iOS: blurs it, over the app's own cover. */
export const guardScreen = () =>
  Platform.OS === 'android'
    ? preventScreenCaptureAsync()
    : enableAppSwitcherProtectionAsync(FULL_BLUR);
