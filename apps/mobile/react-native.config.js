// Firebase fails the native build without its config files, so it stays unlinked while nothing uses it.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: {
    "@react-native-firebase/app": unlinked,
    "@react-native-firebase/crashlytics": unlinked,
  },
};
