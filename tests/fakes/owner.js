import { Platform } from 'react-native';

import { appState } from './appState';

const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

/** The person holding the phone, which has a passcode but no biometrics unless a test says so. */
export const owner = {
  reset() {
    Object.assign(this, {
      level: SecurityLevel.SECRET,
      hasPasscode: true,
      unlocks: true,
      prompts: 0,
      duringPrompt: () => {},
    });
  },
};

export const library = {
  SecurityLevel,
  getEnrolledLevelAsync: async () => owner.level,
  async authenticateAsync() {
    const isIos = Platform.OS === 'ios';
    if (!owner.hasPasscode)
      return { success: false, error: isIos ? 'passcode_not_set' : 'not_enrolled' };
    owner.prompts += 1;
    // The prompt itself takes the app out of the foreground.
    appState.set(isIos ? 'inactive' : 'background');
    await owner.duringPrompt();
    appState.set('active');
    return owner.unlocks ? { success: true } : { success: false, error: 'user_cancel' };
  },
};
