import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

// The library skips a key it has seen, but Android makes a new, unguarded window when the text size
// or language changes.
let requests = 0;

/** Android: blocks screenshots and blanks the app switcher. iOS: blurs it, over the app's own cover. */
export const preventScreenCapture = () =>
  Platform.OS === 'android'
    ? preventScreenCaptureAsync(String((requests += 1)))
    : enableAppSwitcherProtectionAsync(FULL_BLUR);
