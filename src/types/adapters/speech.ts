import type { PermissionStatus } from "./device";

export type SpeechFailure = "denied" | "unavailable" | "interrupted";

export type SpeechListener = {
  /** `text` is the current phrase. A final phrase does not change again, and the next result starts a new one. */
  onPhrase: (text: string, isFinal: boolean) => void;
  /** `level` is the input volume, from 0 to 1. */
  onLevel: (level: number) => void;
  /** Called once, last. */
  onEnd: (failure: SpeechFailure | null) => void;
};

export type SpeechSession = { stop: () => void };

/** Recognizes speech on the device only. */
export type SpeechAdapter = {
  isAvailable: () => Promise<boolean>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** `hints` are words that the speaker is likely to use. */
  start: (hints: string[], listener: SpeechListener) => SpeechSession;
};
