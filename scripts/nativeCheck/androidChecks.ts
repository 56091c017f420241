import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { type Checks, findAll, listLinkedModules } from "./nativeProjects";
import appConfig from "../../app.config";
import { LINKS } from "../../src/domain/system/links";

const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const MAIN_ACTIVITY = `android/app/src/main/java/${appConfig.android?.package?.replaceAll(".", "/")}/MainActivity.kt`;
const RESOURCES = "android/app/src/main/res";
const SYSTEM_MODULE = "modules/offhand-system/android/src/main";

function readLibraryManifests(): string[] {
  return listLinkedModules("android")
    .flatMap(({ sourceDirectories }) => sourceDirectories)
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, "utf8"));
}

export const ANDROID_CHECKS: Checks = {
  "the app and its modules request exactly these permissions": (readFile) => {
    const manifests = [readFile(MANIFEST), ...readLibraryManifests()].join("\n");
    const requested = findAll(manifests, /<uses-permission\s+android:name="(.+?)"/g);
    const blocked = findAll(
      readFile(MANIFEST),
      /<uses-permission android:name="([^"]+)" tools:node="remove"/g,
    );
    assert.deepEqual(
      requested
        .filter((name) => !blocked.includes(name))
        .map((name) => name.replace("android.permission.", "")),
      [
        "CAMERA",
        "INTERNET",
        "POST_NOTIFICATIONS",
        "READ_CALENDAR",
        "RECEIVE_BOOT_COMPLETED",
        "RECORD_AUDIO",
        "SCHEDULE_EXACT_ALARM",
        "VIBRATE",
        "WRITE_CALENDAR",
        "WRITE_EXTERNAL_STORAGE",
      ],
    );
  },

  "the storage permission ends with Android 9": (readFile) =>
    assert.match(readFile(MANIFEST), /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace/),

  "Firebase auto-init is off": (readFile) =>
    assert.match(readFile(MANIFEST), /"firebase_messaging_auto_init_enabled" android:value="false"/),

  "the app opens its links": (readFile) => assert.match(readFile(MANIFEST), /<data android:scheme="offhand"/),

  "the app receives single and multiple shares": (readFile) =>
    assert.deepEqual(findAll(readFile(MANIFEST), /"android\.intent\.action\.(SEND\w*)"/g), [
      "SEND",
      "SEND_MULTIPLE",
    ]),

  "the activity normalizes each intent before a library reads it": (readFile) => {
    assert.match(readFile(MAIN_ACTIVITY), /normalizeLaunchIntent\([^}]*super\.onCreate\(/);
    assert.match(readFile(MAIN_ACTIVITY), /normalizeShareIntent\([^}]*super\.onNewIntent\(/);
  },

  "the widget has a receiver": (readFile) =>
    assert.match(readFile(MANIFEST), /<receiver android:name="\.widget\.TodayWidget"/),

  "the provider that checks its caller replaces the widget library's": (readFile) => {
    assert.match(readFile(MANIFEST), /RNWidgetImageProvider" tools:node="remove"/);
    assert.match(readFile(`${SYSTEM_MODULE}/AndroidManifest.xml`), /"\.WidgetImageProvider"/);
  },

  "the quick settings tile is declared and has its link": (readFile) => {
    assert.match(readFile(`${SYSTEM_MODULE}/AndroidManifest.xml`), /quicksettings\.action\.QS_TILE/);
    assert.match(readFile(MANIFEST), new RegExp(`"OffhandDictationLink" android:value="${LINKS.dictate}"`));
  },

  "each icon shortcut opens its link": (readFile) => {
    assert.match(readFile(MANIFEST), /"android\.app\.shortcuts" android:resource="@xml\/shortcuts"/);
    assert.deepEqual(findAll(readFile(`${RESOURCES}/xml/shortcuts.xml`), /android:data="(.+?)"/g), [
      LINKS.dictate,
      LINKS.type,
      LINKS.search,
      LINKS.today,
    ]);
  },

  "each icon shortcut has its icon": (readFile) => {
    for (const name of findAll(readFile(`${RESOURCES}/xml/shortcuts.xml`), /@drawable\/(\w+)/g)) {
      assert.match(readFile(`${SYSTEM_MODULE}/res/drawable/${name}.xml`), /<vector/);
    }
  },

  "the app action opens today": (readFile) =>
    assert.match(
      readFile(`${RESOURCES}/xml/shortcuts.xml`),
      new RegExp(`OPEN_APP_FEATURE">[^]*<url-template android:value="${LINKS.today}"`),
    ),

  "the system's backup and device transfer leave out the share ID": (readFile) => {
    for (const [attribute, fileName] of Object.entries({
      fullBackupContent: "backup_rules",
      dataExtractionRules: "data_extraction_rules",
    })) {
      assert.match(readFile(MANIFEST), new RegExp(`android:${attribute}="@xml/${fileName}"`));
      assert.match(readFile(`${RESOURCES}/xml/${fileName}.xml`), /<exclude domain="database" path="\."/);
    }
  },
};
