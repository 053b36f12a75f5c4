import Constants from 'expo-constants';

const { version, extra } = Constants.expoConfig;

export const appInfo = {
  version,
  parentAppUrl: extra.parentAppUrl,
  isParentAppPlaceholder: /^https:\/\/example\.com\//.test(extra.parentAppUrl),
};
