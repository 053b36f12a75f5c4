import { Platform } from 'react-native';

export const display = {
  reset() {
    Object.assign(this, {
      systemLevel: 0.4,
      appLevel: null,
      isSecure: false,
      switcherBlur: 0,
      switcherObservers: 0,
      refusesRead: false,
      seenKeys: new Set(),
    });
  },
  level() {
    return this.appLevel ?? this.systemLevel;
  },
};

// iOS sets the whole screen's level. Android overrides it for the app's window until told to stop.
export const brightnessLibrary = {
  async getBrightnessAsync() {
    if (display.refusesRead && Platform.OS === 'android')
      throw new Error('SettingNotFoundException');
    return display.level();
  },
  async setBrightnessAsync(level) {
    display[Platform.OS === 'ios' ? 'systemLevel' : 'appLevel'] = level;
  },
  async restoreSystemBrightnessAsync() {
    display.appLevel = null;
  },
};

export const captureLibrary = {
  async preventScreenCaptureAsync(key = 'default') {
    if (!display.seenKeys.has(key)) display.isSecure = true;
    display.seenKeys.add(key);
  },
  async enableAppSwitcherProtectionAsync(blur = 0.5) {
    if (Platform.OS !== 'ios') throw new Error('Not available on Android');
    display.switcherBlur = blur;
    display.switcherObservers += 1;
  },
};
