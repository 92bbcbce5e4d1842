import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const appId = "app.pushtalk";
const brandBlue = "#1264a3";
const microphonePermission = "Push Talk uses the microphone while you talk to your group.";
const locationPermission = "Push Talk shows your position to the groups that you share it with.";
const { GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY, EXPO_PUBLIC_GOOGLE_MAPS_KEY = "" } = process.env;

export default {
  name: "Push Talk",
  slug: "push-talk",
  scheme: "pushtalk",
  description: "Walkie-talkie, chat and map for teams in the field.",
  version,
  platforms: ["ios", "android", "web"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: brandBlue },
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: "#111827" },
  extra: {
    googleMaps: {
      android: !!GOOGLE_MAPS_ANDROID_KEY,
      ios: !!GOOGLE_MAPS_IOS_KEY,
      browserKey: EXPO_PUBLIC_GOOGLE_MAPS_KEY,
    },
  },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission: locationPermission,
        locationAlwaysAndWhenInUsePermission: locationPermission,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
    "./plugins/withCrashReports",
    "expo-localization",
    // Notifications are raised by the app itself, so it needs no entitlement for Apple's push service.
    ["expo-notifications", { icon: "./assets/mark.png", color: brandBlue, enableRemoteNotifications: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: brandBlue }],
    // expo-audio only asks for the permission; react-native-audio-api carries the live audio.
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    [
      "react-native-audio-api",
      // Its bundled libraries include a second libopus, which would clash with ours.
      { iosMicrophonePermission: microphonePermission, disableFFmpeg: true, disableStaticExternalLibs: true },
    ],
  ],
} satisfies ExpoConfig;
