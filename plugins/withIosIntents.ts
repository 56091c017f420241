import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { type ConfigPlugin, IOSConfig, withFinalizedMod, withInfoPlist } from "expo/config-plugins";

import { LINKS } from "../src/domain/system/links";

/** Xcode finds the phrases for Siri only in the app's own target, so these are not in a module. */
const APP_SOURCES = ["DictateIntent.swift", "TodaySummaryIntent.swift"];
const WIDGET_SOURCES = ["DictateIntent.swift", "DictationControl.swift"];

/** expo-widgets generates the bundle, and ends it with a Live Activity that this app does not use. */
const WIDGET_BUNDLE_PATH = "ExpoWidgetsTarget/index.swift";
const LIVE_ACTIVITY_ENTRY = "WidgetLiveActivity()";
const CONTROL_ENTRY = "if #available(iOS 18.0, *) { DictationControl() }";

function readSource(fileName: string): string {
  return readFileSync(path.join(__dirname, "ios", fileName), "utf8");
}

const withDictationControl: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    "ios",
    (modConfig) => {
      const bundlePath = path.join(modConfig.modRequest.platformProjectRoot, WIDGET_BUNDLE_PATH);
      const bundle = readFileSync(bundlePath, "utf8");
      if (!bundle.includes(LIVE_ACTIVITY_ENTRY))
        throw new Error(`${bundlePath} has no ${LIVE_ACTIVITY_ENTRY}.`);
      const sources = [bundle.replace(LIVE_ACTIVITY_ENTRY, CONTROL_ENTRY), ...WIDGET_SOURCES.map(readSource)];
      writeFileSync(bundlePath, sources.join("\n\n"));
      return modConfig;
    },
  ]);

/** Adds the intents for Siri to the app, and the dictation control to the widget extension. */
const withIosIntents: ConfigPlugin = (config) => {
  const configWithSources = APP_SOURCES.reduce(
    (current, filePath) =>
      IOSConfig.XcodeProjectFile.withBuildSourceFile(current, {
        filePath,
        contents: readSource(filePath),
        overwrite: true,
      }),
    config,
  );
  return withInfoPlist(withDictationControl(configWithSources), (modConfig) => {
    modConfig.modResults.OffhandDictationLink = LINKS.dictate;
    return modConfig;
  });
};

export default withIosIntents;
