import assert from "node:assert/strict";

import { type Checks, findAll } from "./nativeProjects";
import { LINKS } from "../../src/domain/system/links";

const PROJECT = "ios/Offhand.xcodeproj/project.pbxproj";
const INFO_PLIST = "ios/Offhand/Info.plist";
const WIDGET_BUNDLE = "ios/ExpoWidgetsTarget/index.swift";
const PLIST_KEY = /<key>(.+?)<\/key>/g;

function getEntitlementsPath(targetName: string): string {
  return `ios/${targetName}/${targetName}.entitlements`;
}

export const IOS_CHECKS: Checks = {
  "the app embeds the widget and share extensions": (readFile) =>
    assert.deepEqual(findAll(readFile(PROJECT), /(\S+)\.appex in Embed Foundation Extensions \*\/,/g), [
      "ExpoWidgetsTarget",
      "expo-sharing-extension",
    ]),

  "the extensions have the app's name": (readFile) =>
    assert.deepEqual(findAll(readFile(PROJECT), /CFBundleDisplayName = "?(.+?)"?;/g), ["Offhand"]),

  "the widget bundle has the three widgets and the control": (readFile) =>
    assert.deepEqual(findAll(readFile(WIDGET_BUNDLE), /(\w*(?:Widget|Control)\w*)\(\)/g), [
      "DictateWidget",
      "DictationControl",
      "TodayWidget",
      "TypeWidget",
    ]),

  "the control's intent is in both targets and has its link": (readFile) => {
    assert.match(readFile(PROJECT), /DictateIntent\.swift in Sources \*\/,/);
    assert.match(readFile(WIDGET_BUNDLE), /struct DictateIntent/);
    assert.match(readFile(INFO_PLIST), new RegExp(`OffhandDictationLink</key>\\s*<string>${LINKS.dictate}<`));
  },

  "the app compiles the Siri intent": (readFile) =>
    assert.match(readFile(PROJECT), /TodaySummaryIntent\.swift in Sources \*\/,/),

  "each icon shortcut names its link": (readFile) =>
    assert.deepEqual(findAll(readFile(INFO_PLIST), /ShortcutItemType<\/key>\s*<string>(.+?)</g), [
      LINKS.dictate,
      LINKS.type,
      LINKS.search,
      LINKS.today,
    ]),

  "the app is entitled to iCloud Drive and an app group, and not to push": (readFile) =>
    assert.deepEqual(findAll(readFile(getEntitlementsPath("Offhand")), PLIST_KEY), [
      "com.apple.developer.icloud-container-environment",
      "com.apple.developer.icloud-container-identifiers",
      "com.apple.developer.icloud-services",
      "com.apple.developer.ubiquity-container-identifiers",
      "com.apple.security.application-groups",
    ]),

  "the extensions are entitled only to the app's group": (readFile) => {
    const appGroups = findAll(readFile(getEntitlementsPath("Offhand")), /<string>(group\..+?)</g);
    for (const targetName of ["ExpoWidgetsTarget", "expo-sharing-extension"]) {
      assert.deepEqual(findAll(readFile(getEntitlementsPath(targetName)), /<string>(.+?)</g), appGroups);
    }
  },

  "the app can ask for exactly these permissions": (readFile) =>
    assert.deepEqual(findAll(readFile(INFO_PLIST), /<key>NS(\w+)UsageDescription</g), [
      "Calendars",
      "CalendarsFullAccess",
      "Camera",
      "Microphone",
      "PhotoLibrary",
      "Reminders",
      "RemindersFullAccess",
      "SpeechRecognition",
    ]),

  "no permission has a library's default text": (readFile) =>
    assert.deepEqual(
      findAll(readFile(INFO_PLIST), /<key>(\w+UsageDescription)<\/key>\s*<string>(?!Offhand )/g),
      [],
    ),

  "the only background mode is processing": (readFile) =>
    assert.match(
      readFile(INFO_PLIST),
      /UIBackgroundModes<\/key>\s*<array>\s*<string>processing<\/string>\s*<\/array>/,
    ),
};
