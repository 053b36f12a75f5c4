jest.mock('@react-native-async-storage/async-storage', () => require('./asyncStorage').library);
jest.mock('@react-native-community/datetimepicker', () => require('./datePicker').library);
jest.mock('expo-brightness', () => require('./screen').brightnessLibrary);
jest.mock('expo-constants', () => ({
  expoConfig: require('../../app.config'),
  get executionEnvironment() {
    return require('./files').files.isExpoGo ? 'storeClient' : 'bare';
  },
}));
jest.mock('expo-crypto', () => require('./crypto').library);
jest.mock('expo-file-system', () => require('./files').fileSystemLibrary);
jest.mock('expo-local-authentication', () => require('./owner').library);
jest.mock('expo-localization', () => require('./region').library);
jest.mock('expo-print', () => require('./files').printLibrary);
jest.mock('expo-screen-capture', () => require('./screen').captureLibrary);
jest.mock('expo-secure-store', () => require('./secureStore').library);
jest.mock('expo-sharing', () => require('./shareSheet').expoLibrary);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-view-shot', () => require('./files').viewShotLibrary);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
