const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// A null platform is not linked. Linked without its file, Firebase fails the
// iOS build and is unused on Android.
const unlinkedPlatforms = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: unlinkedPlatforms },
    '@react-native-firebase/crashlytics': { platforms: unlinkedPlatforms },
  },
};
