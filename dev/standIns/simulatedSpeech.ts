import { createObservableState, type ObservableState } from "./observableState";
import type { PermissionStatus } from "../../src/types/adapters/device";
import type { SpeechAdapter, SpeechFailure, SpeechListener } from "../../src/types/adapters/speech";

type SpeechState = {
  /** What the next dictation recognizes. A line break is a pause that finalizes a phrase. */
  script: string;
  isAvailable: boolean;
  permission: PermissionStatus;
  isListening: boolean;
  hints: string[];
};

export type SimulatedSpeech = SpeechAdapter & ObservableState<SpeechState> & { interrupt: () => void };

type Phrase = { text: string; isFinal: boolean };

/** Returns the results that a recognizer reports for `script`: each phrase word by word, then as final. */
function listResults(script: string): Phrase[] {
  const lines = script.split("\n").filter((line) => line !== "");
  return lines.flatMap((line) => [
    ...line
      .split(" ")
      .map((_, index, words) => ({ text: words.slice(0, index + 1).join(" "), isFinal: false })),
    { text: line, isFinal: true },
  ]);
}

export function createSimulatedSpeech({ wordIntervalMs }: { wordIntervalMs: number }): SimulatedSpeech {
  const state = createObservableState<SpeechState>({
    script: "Buy milk tomorrow, Dad away Dec 3 to 5",
    isAvailable: true,
    permission: "granted",
    isListening: false,
    hints: [],
  });
  let endSession: (failure: SpeechFailure | null) => void = () => undefined;

  function startSession(listener: SpeechListener): void {
    const pendingResults = listResults(state.getState().script);
    const timer = setInterval(() => {
      const result = pendingResults.shift();
      if (!result) return clearInterval(timer);
      listener.onPhrase(result.text, result.isFinal);
      listener.onLevel(result.isFinal ? 0 : Math.random());
    }, wordIntervalMs);
    endSession = (failure) => {
      endSession = () => undefined;
      clearInterval(timer);
      state.setState({ isListening: false });
      if (failure === null) {
        pendingResults.filter(({ isFinal }) => isFinal).forEach(({ text }) => listener.onPhrase(text, true));
      }
      listener.onEnd(failure);
    };
  }

  return {
    ...state,
    isAvailable: async () => state.getState().isAvailable,
    getPermission: async () => state.getState().permission,
    requestPermission: async () => {
      if (state.getState().permission === "undetermined") state.setState({ permission: "granted" });
      return state.getState().permission;
    },
    start: (hints, listener) => {
      state.setState({ isListening: true, hints });
      startSession(listener);
      return { stop: () => endSession(null) };
    },
    interrupt: () => endSession("interrupted"),
  };
}
