// The adapter under each preset, against a mock of what expo-speech-recognition's native code returns.
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { createSpeechAdapter } from "../../src/platform/speech/createSpeechAdapter";

const SUPPORTED_LOCALES = ["de-DE", "en-AE", "en-GB", "en-US"];
let mockOnDeviceLocales: string[];

jest.mock("expo", () => ({
  requireNativeModule: () => ({
    supportsOnDeviceSpeech: async (locale) => mockOnDeviceLocales.includes(locale),
  }),
}));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    addListener: jest.fn(),
    start: jest.fn(),
  },
}));

const library = jest.mocked(ExpoSpeechRecognitionModule);

beforeAll(() => jest.spyOn(Platform, "Version", "get").mockReturnValue(34));

/** Returns the locale in which recognition starts, or null when dictation is unavailable. */
async function getStartedLocale(languageTag: string, onDeviceLocales: string[]) {
  const isIos = Platform.OS === "ios";
  mockOnDeviceLocales = onDeviceLocales;
  // iOS answers for the device's locale only, and lists every supported locale as installed.
  library.supportsOnDeviceRecognition.mockReturnValue(!isIos || onDeviceLocales.includes(languageTag));
  library.getSupportedLocales.mockResolvedValue({
    locales: SUPPORTED_LOCALES,
    installedLocales: isIos ? SUPPORTED_LOCALES : onDeviceLocales,
  });
  const adapter = createSpeechAdapter(languageTag);
  if (!(await adapter.isAvailable())) return null;
  adapter.start([], {});
  return library.start.mock.lastCall[0].lang;
}

test("the device's own locale is used when it has a model", async () => {
  expect(await getStartedLocale("en-GB", ["en-GB", "en-US"])).toBe("en-GB");
});

test("a locale without a model uses another model of its language", async () => {
  expect(await getStartedLocale("en-DE", ["de-DE", "en-GB"])).toBe("en-GB");
});

test("en-US is the first choice among other English models", async () => {
  expect(await getStartedLocale("en-NL", ["en-AE", "en-US"])).toBe("en-US");
});

test("a language without a model has no dictation", async () => {
  expect(await getStartedLocale("en-DE", ["de-DE"])).toBeNull();
});
