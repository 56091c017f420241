import type { Adapters } from "../../types/adapters";
import type { SpeechFailure } from "../../types/adapters/speech";

/** "permitted" means that the permission prompt interrupted a hold, so nothing was recorded. */
export type DictationOutcome = SpeechFailure | "heard" | "silence" | "permitted";

/** `text` ends with `interimLength` characters that the recognizer may still revise. */
export type Transcript = { text: string; interimLength: number };

export type DictationOptions = {
  hints: string[];
  isHold: boolean;
  /** Aborting ends the recording. What was heard until then is kept. */
  stopSignal: AbortSignal;
  onTranscript: (transcript: Transcript) => void;
  onLevel: (level: number) => void;
};

type DictationAdapters = Pick<Adapters, "speech" | "lifecycle">;

function recordSpeech(
  { speech, lifecycle }: DictationAdapters,
  options: DictationOptions,
): Promise<DictationOutcome> {
  return new Promise((resolve) => {
    const finalPhrases: string[] = [];
    let hasHeardSpeech = false;
    let wasBackgrounded = false;

    const session = speech.start(options.hints, {
      onLevel: options.onLevel,
      onPhrase: (rawPhrase, isFinal) => {
        const phrase = rawPhrase.trim();
        if (phrase === "") return;
        hasHeardSpeech = true;
        options.onTranscript({
          text: [...finalPhrases, phrase].join(" "),
          interimLength: isFinal ? 0 : phrase.length,
        });
        if (isFinal) finalPhrases.push(phrase);
      },
      onEnd: (failure) => {
        unsubscribe();
        if (failure !== null || wasBackgrounded) resolve(failure ?? "interrupted");
        else resolve(hasHeardSpeech ? "heard" : "silence");
      },
    });
    const unsubscribe = lifecycle.subscribeToVisibility((visibility) => {
      if (visibility !== "background") return;
      wasBackgrounded = true;
      session.stop();
    });
    options.stopSignal.addEventListener("abort", session.stop);
  });
}

/** Checks that recognition can stay on the device, asks for the microphone, and records until stopped. */
export async function runDictation(
  adapters: DictationAdapters,
  options: DictationOptions,
): Promise<DictationOutcome> {
  const { speech } = adapters;
  if (!(await speech.isAvailable())) return "unavailable";
  if ((await speech.getPermission()) !== "granted") {
    if ((await speech.requestPermission()) !== "granted") return "denied";
    if (options.isHold) return "permitted";
  }
  return options.stopSignal.aborted ? "silence" : recordSpeech(adapters, options);
}
