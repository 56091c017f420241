import { requireNativeModule } from "expo";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { type IosSystemModule, SYSTEM_MODULE_NAME } from "../../../modules/offhand-system";

/** Before Android 13 the library uses the network recognizer even when asked not to. */
const MIN_ANDROID_API_LEVEL = 33;
/** Tried before the other English locales, which the library lists alphabetically. */
const DEFAULT_ENGLISH_LOCALE = "en-US";

/** Returns the listed locales in the language of `languageTag`, the best match first. */
async function listCandidateLocales(languageTag: string): Promise<string[]> {
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return [...new Set([languageTag, DEFAULT_ENGLISH_LOCALE, ...installedLocales])].filter(
    (locale) => installedLocales.includes(locale) && locale.split("-")[0] === languageTag.split("-")[0],
  );
}

/**
 * On iOS the library lists every supported locale as installed, and uses the network for one without a model
 * even when asked not to. So the app's own module checks each.
 */
async function findIosLocale(languageTag: string): Promise<string | null> {
  const systemModule = requireNativeModule<IosSystemModule>(SYSTEM_MODULE_NAME);
  for (const locale of await listCandidateLocales(languageTag)) {
    if (await systemModule.supportsOnDeviceSpeech(locale)) return locale;
  }
  return null;
}

async function findAndroidLocale(languageTag: string): Promise<string | null> {
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return null;
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;
  return (await listCandidateLocales(languageTag))[0] ?? null;
}

/** Returns a locale in the language of `languageTag` that this device recognizes without a network, or null. */
export function findOnDeviceLocale(languageTag: string): Promise<string | null> {
  return Platform.OS === "ios" ? findIosLocale(languageTag) : findAndroidLocale(languageTag);
}
