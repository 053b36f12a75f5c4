const { version } = require('./package.json');

/** The link in the Family QR code. The screen calls it a placeholder while it is at example.com. */
const PARENT_APP_URL = 'https://example.com/parent-app';

const APP_ID = 'org.infantgrowth.tracking';
const PAGE_COLOR = '#EBF4FF';

// Added by the template or by a library, and never used.
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_SETTINGS',
];

// Only a development build needs the network, to reach Metro.
const blocked = [
  ...UNUSED_PERMISSIONS,
  ...(process.env.DEVELOPMENT_BUILD === '1' ? [] : ['INTERNET']),
];

module.exports = {
  name: 'Infant Growth',
  slug: 'infant-growth-tracking',
  version,
  orientation: 'portrait',
  // With expo-system-ui, this also keeps Android's own dialogs light.
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: blocked.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE_COLOR },
  },
  web: { favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: PAGE_COLOR },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your patient records.' }],
    // An app built with Xcode 27 and no scene manifest is reported to die at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withNoDataTransfer',
    './plugins/withLargerStorage',
  ],
  extra: { parentAppUrl: PARENT_APP_URL },
};
