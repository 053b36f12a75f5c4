const { AndroidConfig } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB, too little for three full values and copies set aside.
const SIZE_IN_MB = '64';

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => SIZE_IN_MB }],
  'withLargerStorage',
);
