import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { t } from '../i18n';

// isEnrolledAsync would say no on a phone that has a passcode but no biometrics.
export const hasPasscode = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

async function prompt() {
  const ask = () => authenticateAsync({ promptMessage: t('lock.prompt') });
  const result = await ask();
  if (Platform.OS !== 'android' || result.error !== 'app_cancel') return result;
  // Android refuses every prompt after one that it has lost, until that one is cancelled.
  await cancelAuthenticate();
  return ask();
}

/** Asks for the phone's biometrics or passcode. A phone with neither is never locked out. */
export async function authenticate() {
  try {
    if (!(await hasPasscode())) return true;
    const result = await prompt();
    // Android counts a SIM PIN as enrolled, then answers not_enrolled when the screen has no lock.
    return result.success || ['passcode_not_set', 'not_enrolled'].includes(result.error);
  } catch {
    return false;
  }
}
