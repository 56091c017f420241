import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.offhand";
const LIGHT_BACKGROUND = "#F7F3EC";
const DARK_BACKGROUND = "#10162A";

const config: ExpoConfig = {
  name: "Offhand",
  slug: "offhand",
  version: "1.0.0",
  scheme: "offhand",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: LIGHT_BACKGROUND,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
  },
  web: { favicon: "./assets/favicon.png" },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: "Offhand listens while you dictate. The audio never leaves this device.",
        speechRecognitionPermission: "Offhand turns what you say into text on this device.",
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#2B6291" }],
  ],
};

export default config;
