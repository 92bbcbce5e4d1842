const { withAppDelegate, withPlugins } = require("expo/config-plugins");
const files = require("./firebaseFiles");

const launch = /didFinishLaunchingWithOptions[^{]*\{\n/;
const start = "FirebaseApp.configure()";

/** This call is added here, because Firebase's own plugin cannot place it in Expo's AppDelegate and only warns. */
const withFirebaseStart = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(start)) return mod;
    if (!launch.test(contents)) throw new Error("AppDelegate.swift has no launch method to start Firebase in.");
    mod.modResults.contents = contents.replace(launch, `$&    ${start}\n`);
    return mod;
  });

/** Adds Crashlytics when Firebase's config files are there. Its plugins fail without them. */
module.exports = function withCrashReports(config) {
  if (!files.ios && !files.android) return config;
  config.ios = { ...config.ios, googleServicesFile: files.ios };
  config.android = { ...config.android, googleServicesFile: files.android };
  return withPlugins(config, [
    // Firebase's pods need static frameworks, which its Swift packages cannot be linked into.
    ["@react-native-firebase/app", { ios: { disableSPM: true } }],
    ["expo-build-properties", { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } }],
    "@react-native-firebase/crashlytics",
    withFirebaseStart,
  ]);
};
