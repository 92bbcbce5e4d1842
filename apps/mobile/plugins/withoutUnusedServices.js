const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** expo-task-manager asks for background fetch, though the location task needs only its own mode. */
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return mod;
  });

/** expo-notifications links Google's push library, which would register the phone once Firebase is there. */
const withoutGooglePush = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, "firebase_messaging_auto_init_enabled", "false");
    return mod;
  });

module.exports = (config) => withPlugins(config, [withoutBackgroundFetch, withoutGooglePush]);
