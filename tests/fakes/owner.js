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
      losesNextPrompt: false,
      answerLostPrompt: null,
      duringPrompt: () => {},
    });
  },
};

export const library = {
  SecurityLevel,
  getEnrolledLevelAsync: async () => owner.level,
  async cancelAuthenticate() {
    if (Platform.OS !== 'android') throw new Error('Not available on iOS');
    owner.answerLostPrompt?.({ success: false, error: 'user_cancel' });
    owner.answerLostPrompt = null;
  },
  async authenticateAsync() {
    const isIos = Platform.OS === 'ios';
    if (!owner.hasPasscode)
      return { success: false, error: isIos ? 'passcode_not_set' : 'not_enrolled' };
    // Android refuses every prompt while one that it lost is unanswered.
    if (owner.answerLostPrompt && !isIos) return { success: false, error: 'app_cancel' };
    if (owner.losesNextPrompt) {
      owner.losesNextPrompt = false;
      return new Promise((resolve) => (owner.answerLostPrompt = resolve));
    }
    owner.prompts += 1;
    // The prompt itself takes the app out of the foreground.
    appState.set(isIos ? 'inactive' : 'background');
    await owner.duringPrompt();
    appState.set('active');
    return owner.unlocks ? { success: true } : { success: false, error: 'user_cancel' };
  },
};
