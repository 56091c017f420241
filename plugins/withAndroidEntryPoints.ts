import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

import { ICON_SHORTCUTS } from "./iconShortcuts";
import { withAndroidResources } from "./withAndroidResources";
import { LINKS } from "../src/domain/system/links";

const { addMetaDataItemToMainApplication, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const OPEN_FEATURE = "actions.intent.OPEN_APP_FEATURE";
const SHORTCUTS_KEY = "android.app.shortcuts";

function createShortcutsXml(packageName: string): string {
  const target = `android:targetPackage="${packageName}" android:targetClass="${packageName}.MainActivity"`;
  const shortcuts = ICON_SHORTCUTS.map(
    ({ name }) => `
  <shortcut
    android:shortcutId="${name}"
    android:icon="@drawable/offhand_shortcut_${name}"
    android:shortcutShortLabel="@string/shortcut_${name}">
    <intent android:action="android.intent.action.VIEW" android:data="${LINKS[name]}" ${target} />
    <capability-binding android:key="${OPEN_FEATURE}">
      <parameter-binding android:key="feature" android:value="@array/shortcut_${name}_names" />
    </capability-binding>
  </shortcut>`,
  );
  // The assistant opens the shortcut whose spoken name matches, or else today.
  return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="${OPEN_FEATURE}">
    <shortcut-fulfillment>
      <parameter android:name="feature" />
    </shortcut-fulfillment>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${LINKS.today}" />
    </intent>
  </capability>${shortcuts.join("")}
</shortcuts>`;
}

function createShortcutStringsXml(): string {
  const resources = ICON_SHORTCUTS.map(({ name, title, spokenNames }) => {
    const items = spokenNames.map((spokenName) => `<item>${spokenName}</item>`).join("");
    return `
  <string name="shortcut_${name}">${title}</string>
  <string-array name="shortcut_${name}_names">${items}</string-array>`;
  });
  return `<resources>${resources.join("")}\n</resources>`;
}

/** Adds the icon shortcuts and the app action, and gives the quick settings tile its link. */
const withAndroidEntryPoints: ConfigPlugin = (config) =>
  withAndroidManifest(
    withAndroidResources(config, {
      "xml/shortcuts.xml": createShortcutsXml(config.android?.package ?? ""),
      "values/shortcuts.xml": createShortcutStringsXml(),
    }),
    (modConfig) => {
      const application = getMainApplicationOrThrow(modConfig.modResults);
      addMetaDataItemToMainApplication(application, "OffhandDictationLink", LINKS.dictate);
      Object.assign(getMainActivityOrThrow(modConfig.modResults), {
        "meta-data": [{ $: { "android:name": SHORTCUTS_KEY, "android:resource": "@xml/shortcuts" } }],
      });
      return modConfig;
    },
  );

export default withAndroidEntryPoints;
