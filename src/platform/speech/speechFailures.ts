import type { SpeechFailure } from "../../types/adapters/speech";

/** Converts a Web Speech error code, which the native library uses too. Silence is not a failure. */
export function toSpeechFailure(errorCode: string): SpeechFailure | null {
  switch (errorCode) {
    case "no-speech":
    case "speech-timeout":
      return null;
    case "not-allowed":
      return "denied";
    case "service-not-allowed":
    case "language-not-supported":
      return "unavailable";
    default:
      return "interrupted";
  }
}
