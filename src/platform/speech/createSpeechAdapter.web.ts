import { toSpeechFailure } from "./speechFailures";
import type { PermissionStatus } from "../../types/adapters/device";
import type {
  SpeechAdapter,
  SpeechFailure,
  SpeechListener,
  SpeechSession,
} from "../../types/adapters/speech";

/** The browser reports no volume, so the level only tells speech from silence. */
const SPEAKING_LEVEL = 0.7;

type Recognition = {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onresult: (event: { resultIndex: number; results: SpeechRecognitionResultList }) => void;
  onerror: (event: { error: string }) => void;
  onend: () => void;
  start: () => void;
  stop: () => void;
};

type RecognitionClass = {
  new (): Recognition;
  available?: (options: { langs: string[]; processLocally: boolean }) => Promise<string>;
};

// expo-speech-recognition's web build ignores requiresOnDeviceRecognition, so this uses the browser's API.
const BrowserRecognition = (globalThis as { SpeechRecognition?: RecognitionClass }).SpeechRecognition;

function startRecognition(
  recognition: Recognition,
  languageTag: string,
  listener: SpeechListener,
): SpeechSession {
  let failure: SpeechFailure | null = null;
  recognition.lang = languageTag;
  recognition.processLocally = true;
  recognition.continuous = true;
  recognition.interimResults = true;
  recognition.onresult = ({ resultIndex, results }) => {
    let interimText = "";
    for (const result of Array.from(results).slice(resultIndex)) {
      const transcript = result[0]?.transcript ?? "";
      if (result.isFinal) listener.onPhrase(transcript, true);
      else interimText += transcript;
    }
    listener.onPhrase(interimText, false);
    listener.onLevel(interimText === "" ? 0 : SPEAKING_LEVEL);
  };
  recognition.onerror = ({ error }) => {
    failure = toSpeechFailure(error);
  };
  recognition.onend = () => listener.onEnd(failure);
  recognition.start();
  return { stop: () => recognition.stop() };
}

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return state === "prompt" ? "undetermined" : state;
}

function requestPermission(): Promise<PermissionStatus> {
  return navigator.mediaDevices.getUserMedia({ audio: true }).then(
    (stream) => {
      stream.getTracks().forEach((track) => track.stop());
      return "granted";
    },
    () => "denied",
  );
}

export function createSpeechAdapter(languageTag: string): SpeechAdapter {
  return {
    isAvailable: async () =>
      (await BrowserRecognition?.available?.({ langs: [languageTag], processLocally: true })) === "available",
    getPermission,
    requestPermission,
    start: (_hints, listener) => {
      if (!BrowserRecognition) throw new Error("start was called in a browser without SpeechRecognition.");
      return startRecognition(new BrowserRecognition(), languageTag, listener);
    },
  };
}
