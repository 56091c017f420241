import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import { WIDGET_NAMES } from "../src/widgets/widgetNames";

const TODAY_DESCRIPTION = "Check off today’s tasks, or add something by typing or speaking.";

/** An alarm updates the widget at midnight. This covers a change of time zone. */
const ANDROID_UPDATE_PERIOD_MS = 3 * 60 * 60 * 1000;

const IOS_WIDGETS = [
  {
    name: WIDGET_NAMES.today,
    displayName: "Today",
    description: TODAY_DESCRIPTION,
    ios: { supportedFamilies: ["systemSmall", "systemMedium", "systemLarge", "accessoryRectangular"] },
  },
  {
    name: WIDGET_NAMES.dictate,
    displayName: "Dictate",
    description: "Say a task, event or question.",
    ios: { supportedFamilies: ["accessoryCircular"] },
  },
  {
    name: WIDGET_NAMES.type,
    displayName: "Type",
    description: "Type a task, event, note or question.",
    ios: { supportedFamilies: ["accessoryCircular"] },
  },
];

const ANDROID_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    "./node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
    "./node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf",
    "./node_modules/@expo-google-fonts/newsreader/600SemiBold/Newsreader_600SemiBold.ttf",
  ],
  widgets: [
    {
      name: WIDGET_NAMES.today,
      label: "Today",
      description: TODAY_DESCRIPTION,
      previewImage: "./assets/widget-preview.png",
      minWidth: "180dp",
      minHeight: "110dp",
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
    },
  ],
};

export function createWidgetPlugins(
  applicationId: string,
  appGroupId: string,
): NonNullable<ExpoConfig["plugins"]> {
  return [
    [
      "expo-widgets",
      { bundleIdentifier: `${applicationId}.widgets`, groupIdentifier: appGroupId, widgets: IOS_WIDGETS },
    ],
    ["react-native-android-widget", ANDROID_OPTIONS],
  ];
}
