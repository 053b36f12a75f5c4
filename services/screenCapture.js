import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

// The library skips a key it has seen, but Android makes a new, unguarded window when the text size
// or language changes.
let requests = 0;

/** Android only. It also blanks the app switcher. */
export function blockScreenshots() {
  if (Platform.OS === 'android') preventScreenCaptureAsync(String((requests += 1))).catch(() => {});
}

/** iOS only, over the app's own cover. Call it once: each call adds more native observers. */
export function blurAppSwitcher() {
  if (Platform.OS === 'ios') enableAppSwitcherProtectionAsync(FULL_BLUR).catch(() => {});
}
