import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

import type {
  SpeechAdapter,
  SpeechFailure,
  SpeechListener,
  SpeechSession,
} from "../../types/adapters/speech";
import { toPermissionStatus } from "../toPermissionStatus";
import { findOnDeviceLocale } from "./findOnDeviceLocale";
import { toSpeechFailure } from "./speechFailures";

/** The library reports volume from -2 to 10, and anything below 0 is inaudible. */
const MAX_VOLUME = 10;

function startRecognition(locale: string, hints: string[], listener: SpeechListener): SpeechSession {
  let failure: SpeechFailure | null = null;
  let markStarted: () => void;
  const started = new Promise<void>((resolve) => (markStarted = resolve));
  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener("start", () => markStarted()),
    ExpoSpeechRecognitionModule.addListener("result", ({ results, isFinal }) => {
      if (results[0]) listener.onPhrase(results[0].transcript, isFinal);
    }),
    ExpoSpeechRecognitionModule.addListener("volumechange", ({ value }) =>
      listener.onLevel(Math.max(0, value / MAX_VOLUME)),
    ),
    ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
      failure = toSpeechFailure(error);
    }),
    ExpoSpeechRecognitionModule.addListener("end", () => {
      subscriptions.forEach((subscription) => subscription.remove());
      listener.onEnd(failure);
    }),
  ];
  ExpoSpeechRecognitionModule.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    contextualStrings: hints,
    volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
  });
  // A stop that arrives while the recognizer is being created is ignored, and the microphone would stay on.
  return { stop: () => void started.then(() => ExpoSpeechRecognitionModule.stop()) };
}

/** On-device recognition needs the microphone permission only. */
export function createSpeechAdapter(languageTag: string): SpeechAdapter {
  let onDeviceLocale: string | null = null;
  return {
    isAvailable: async () => {
      onDeviceLocale = await findOnDeviceLocale(languageTag);
      return onDeviceLocale !== null;
    },
    getPermission: async () =>
      toPermissionStatus(await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync()),
    start: (hints, listener) => {
      if (onDeviceLocale === null) throw new Error("start was called before isAvailable returned true.");
      return startRecognition(onDeviceLocale, hints, listener);
    },
  };
}
