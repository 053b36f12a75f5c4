// Generates the native projects, as a build would, and reads what they would ask of the phone.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { Platform } from 'react-native';

import manifestOfApp from './package.json';

const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) =>
  readFileSync(join(folder, Platform.OS, path), 'utf8').replace(/>\s+</g, '><');

function prebuild(settings) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
    DEVELOPMENT_BUILD: '',
    ...settings,
  };
  const command = [
    resolve('node_modules/expo/bin/cli'),
    'prebuild',
    '--clean',
    '--no-install',
    '-p',
    Platform.OS,
  ];
  execFileSync(process.execPath, command, { cwd: folder, env, stdio: 'pipe' });
}

beforeAll(() => {
  for (const name of ['package.json', 'app.config.js', 'plugins', 'assets'])
    cpSync(name, join(folder, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  prebuild();
});
afterAll(() => rmSync(folder, { recursive: true }));

test('Reanimated is past the release that reverts a sheet, and Expo is told to leave it so', () => {
  expect(require('react-native-reanimated/package.json').version).toBe('4.5.5');
  expect(manifestOfApp.expo.install.exclude).toContain('react-native-reanimated');
});

test('`npm start` does not set the offline mode that an iPhone’s Expo Go refuses', () => {
  expect(manifestOfApp.scripts.start).not.toContain('EXPO_OFFLINE');
});

if (Platform.OS === 'android') {
  const manifest = () => read('app/src/main/AndroidManifest.xml');
  const permissions = (isRemoved) =>
    manifest()
      .match(/<uses-permission[^>]*>/g)
      .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
      .map((tag) => /permission\.(\w+)/.exec(tag)[1])
      .sort();

  test('Android backs nothing up, transfers nothing and takes no updates', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/no_data_transfer"');
    expect(manifest()).toContain('"expo.modules.updates.ENABLED" android:value="false"');
    const rules = read('app/src/main/res/xml/no_data_transfer.xml');
    expect(rules).not.toContain('<include');
    for (const route of ['cloud-backup', 'device-transfer']) {
      const section = new RegExp(`<${route}>.*</${route}>`).exec(rules)[0];
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external'])
        expect(section).toContain(`<exclude domain="${domain}" path="." />`);
    }
  });

  test('Android’s own dialogs stay light', () => {
    expect(read('app/src/main/res/values/strings.xml')).toMatch(
      /expo_system_ui_user_interface_style[^>]*>light</,
    );
  });

  test('Android storage has room for a full store and its copies', () => {
    expect(read('gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
  });

  test('Android asks only for the lock’s permissions, and for the network only in development', () => {
    expect(permissions(false)).toEqual(['USE_BIOMETRIC', 'USE_FINGERPRINT']);
    expect(permissions(true)).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
      'WRITE_SETTINGS',
    ]);
    prebuild({ DEVELOPMENT_BUILD: '1' });
    expect(permissions(false)).toContain('INTERNET');
  });
} else {
  test('iOS asks only for Face ID, shares no files and keeps the store out of iCloud', () => {
    const info = read('InfantGrowth/Info.plist');
    expect(info.match(/\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
    expect(info).not.toMatch(
      /UIFileSharingEnabled|RCTAsyncStorageExcludeFromBackup|UIBackgroundModes/,
    );
    expect(read('InfantGrowth/Supporting/Expo.plist')).toContain(
      '<key>EXUpdatesEnabled</key><false/>',
    );
  });

  test('iOS launches through a scene', () => {
    expect(read('InfantGrowth/Info.plist')).toMatch(
      /UIApplicationSceneManifest.*UISceneDelegateClassName/s,
    );
  });

  test('iOS declares no tracking and no collected data', () => {
    const privacy = read('InfantGrowth/PrivacyInfo.xcprivacy');
    expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacy).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });
}
