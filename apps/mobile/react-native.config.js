const files = require("./plugins/firebaseFiles");

// Firebase fails a native build without its config file, so it stays unlinked on a platform that has none.
const platforms = { ...(!files.ios && { ios: null }), ...(!files.android && { android: null }) };
const firebase = files.ios && files.android ? {} : { platforms };

module.exports = {
  dependencies: { "@react-native-firebase/app": firebase, "@react-native-firebase/crashlytics": firebase },
};
