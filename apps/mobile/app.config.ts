import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const appId = "app.pushtalk";
const brandBlue = "#1264a3";
const microphonePermission = "Push Talk uses the microphone while you talk to your group.";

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
  plugins: [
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
