import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";

import { withAndroidResources } from "./withAndroidResources";

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

/** AsyncStorage, which holds the share ID, is in this domain. The app's own database is in the file domain. */
const BACKUP_EXCLUSION = '<exclude domain="database" path="." />';

/** Libraries declare push notifications, Live Activities and background fetch. The app uses none of them. */
const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, (modConfig) => {
      delete modConfig.modResults["aps-environment"];
      return modConfig;
    }),
    (modConfig) => {
      modConfig.modResults.NSSupportsLiveActivities = false;
      modConfig.modResults.UIBackgroundModes = ["processing"];
      return modConfig;
    },
  );

/** expo-image-picker needs this permission for the camera up to Android 9, and nothing needs it after. */
const withLegacyStorageLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest["uses-permission"]?.find(
      ({ $ }) => $["android:name"] === "android.permission.WRITE_EXTERNAL_STORAGE",
    );
    if (permission) Object.assign(permission.$, { "android:maxSdkVersion": "28" });
    return modConfig;
  });

/** expo-notifications links Firebase Messaging, which by default registers the device with Google. */
const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, "firebase_messaging_auto_init_enabled", "false");
    addMetaDataItemToMainApplication(application, "firebase_analytics_collection_enabled", "false");
    return modConfig;
  });

/** Keeps the share ID out of Android's backup and device transfer. On iOS AsyncStorage excludes itself. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(
    withAndroidResources(config, {
      "xml/backup_rules.xml": `<full-backup-content>${BACKUP_EXCLUSION}</full-backup-content>`,
      "xml/data_extraction_rules.xml": `<data-extraction-rules>
  <cloud-backup>${BACKUP_EXCLUSION}</cloud-backup>
  <device-transfer>${BACKUP_EXCLUSION}</device-transfer>
</data-extraction-rules>`,
    }),
    (modConfig) => {
      Object.assign(getMainApplicationOrThrow(modConfig.modResults).$, {
        "android:fullBackupContent": "@xml/backup_rules",
        "android:dataExtractionRules": "@xml/data_extraction_rules",
      });
      return modConfig;
    },
  );

/** The library's provider serves the widget's images to every app. modules/offhand-system replaces it. */
const withoutPublicWidgetImages: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const removal = {
      "android:name": "com.reactnativeandroidwidget.RNWidgetImageProvider",
      "tools:node": "remove",
    };
    Object.assign(getMainApplicationOrThrow(ensureToolsAvailable(modConfig.modResults)), {
      provider: [{ $: removal }],
    });
    return modConfig;
  });

/** Takes back what libraries add by default. List it first, because the first plugin's changes apply last. */
const withPrivacyDefaults: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutUnusedCapabilities,
    withLegacyStorageLimit,
    withoutFirebaseAutoInit,
    withBackupRules,
    withoutPublicWidgetImages,
  ]);

export default withPrivacyDefaults;
