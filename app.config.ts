// Lets this file and the local plugins import TypeScript.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { IOS_QUICK_ACTIONS } from "./plugins/iconShortcuts";
import { createWidgetPlugins } from "./plugins/widgetPlugins";
import { LINK_SCHEME } from "./src/domain/system/links";
import { DARK_COLORS, LIGHT_COLORS } from "./src/theme/colors";

const APPLICATION_ID = "app.offhand";
const APP_GROUP_ID = `group.${APPLICATION_ID}`;
const MAX_SHARED_FILE_COUNT = 20;

const config: ExpoConfig = {
  name: "Offhand",
  slug: "offhand",
  version: "1.0.1",
  scheme: LINK_SCHEME,
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // In landscape an iPhone's keyboard leaves no room for a sheet. An iPad keeps every orientation.
    infoPlist: { UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: LIGHT_COLORS.background,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Libraries add these. Files come from the system's pickers, and nothing is pushed.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: { favicon: "./assets/favicon.png" },
  experiments: { reactCompiler: true },
  plugins: [
    // A plugin's changes apply after those of the plugins below it.
    "./plugins/withPrivacyDefaults.ts",
    "./plugins/withIosDisplayNames.ts",
    "./plugins/withIosIntents.ts",
    "./plugins/withAndroidEntryPoints.ts",
    "./plugins/withAndroidIntents.ts",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: LIGHT_COLORS.background,
        dark: { backgroundColor: DARK_COLORS.background },
      },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: "Offhand listens while you dictate. The audio never leaves this device.",
        speechRecognitionPermission: "Offhand turns what you say into text on this device.",
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: LIGHT_COLORS.primary }],
    "expo-background-task",
    [
      "expo-image-picker",
      {
        cameraPermission: "Offhand uses the camera to attach photos and scan documents.",
        photosPermission: "Offhand attaches the photos that you choose.",
      },
    ],
    [
      "expo-calendar",
      {
        calendarPermission:
          "Offhand keeps your events in a calendar of its own, and can show your other calendars beside them.",
        remindersPermission:
          "Offhand reads your reminders when you import them. It changes nothing in Reminders.",
      },
    ],
    ["react-native-cloud-storage", { iCloudContainerEnvironment: "Production" }],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${APPLICATION_ID}.share`,
          appGroupId: APP_GROUP_ID,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ["*/*"], multipleShareMimeTypes: ["*/*"] },
      },
    ],
    ["expo-quick-actions", { iosActions: IOS_QUICK_ACTIONS }],
    ...createWidgetPlugins(APPLICATION_ID, APP_GROUP_ID),
  ],
};

export default config;
