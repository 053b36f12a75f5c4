import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { t } from '../i18n';
import { withSystemDialog } from './appLock';

// isEnrolledAsync would say no on a phone that has a passcode but no biometrics.
export const hasPasscode = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Asks for the phone's biometrics or passcode. A phone with neither is never locked out. */
export async function authenticate() {
  try {
    if (!(await hasPasscode())) return true;
    const result = await withSystemDialog(() =>
      authenticateAsync({ promptMessage: t('lock.prompt') }),
    );
    // Android counts a SIM PIN as enrolled, then answers not_enrolled when the screen has no lock.
    return result.success || ['passcode_not_set', 'not_enrolled'].includes(result.error);
  } catch {
    return false;
  }
}
