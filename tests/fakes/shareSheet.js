import { Platform } from 'react-native';

import { files } from './files';

/** `outcome` is 'sent', 'cancelled', 'failed' or 'open', which stays so until `close` is called. */
export const shareSheet = {
  reset() {
    Object.assign(this, {
      outcome: 'sent',
      target: 'com.apple.UIKit.activity.Mail',
      offered: [],
      close: null,
    });
  },
};

async function present(uri) {
  shareSheet.offered.push({ uri, content: files.contents.get(uri) });
  if (shareSheet.outcome === 'failed') throw new Error('No activity found');
  if (shareSheet.outcome !== 'open') return shareSheet.outcome;
  return new Promise((resolve) => (shareSheet.close = resolve));
}

// expo-sharing answers the same way whether the user sent or cancelled.
export const expoLibrary = { shareAsync: async (uri) => void (await present(uri)) };

/** React Native's Share.share, which sends no file on Android and always reports success there. */
export async function reactNativeShare({ url }, { excludedActivityTypes = [] } = {}) {
  if (Platform.OS !== 'ios') return { action: 'sharedAction', activityType: null };
  // She closes a sheet that lacks the target she wanted.
  const isCancelled =
    (await present(url)) === 'cancelled' || excludedActivityTypes.includes(shareSheet.target);
  return isCancelled
    ? { action: 'dismissedAction', activityType: null }
    : { action: 'sharedAction', activityType: shareSheet.target };
}
