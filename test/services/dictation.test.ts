import { createSimulatedLifecycle } from "../../dev/standIns/simulatedLifecycle";
import { createSimulatedSpeech } from "../../dev/standIns/simulatedSpeech";
import { runDictation } from "../../src/services/capture/runDictation";

/** Dictates with the recognizer in `speechState`, and calls `act` after each transcript. */
async function simulateDictation(speechState, act, { isHold = true } = {}) {
  const adapters = {
    speech: createSimulatedSpeech({ wordIntervalMs: 1 }),
    lifecycle: createSimulatedLifecycle(),
  };
  adapters.speech.setState(speechState);
  const start = jest.spyOn(adapters.speech, "start");
  const controller = new AbortController();
  const texts: string[] = [];
  const outcome = await runDictation(adapters, {
    hints: [],
    isHold,
    stopSignal: controller.signal,
    onLevel: () => undefined,
    onTranscript: ({ text }) => {
      texts.push(text);
      setImmediate(() => act({ ...adapters, text, stop: () => controller.abort() }));
    },
  });
  return { outcome, text: texts.at(-1), wasStarted: start.mock.calls.length > 0 };
}

test("speech after a pause adds each phrase once", async () => {
  const result = await simulateDictation(
    { script: "buy milk\ncall the dentist" },
    ({ text, stop }) => text.endsWith("dentist") && stop(),
  );

  expect(result).toMatchObject({ outcome: "heard", text: "buy milk call the dentist" });
});

test("without on-device recognition the microphone is never started", async () => {
  expect(await simulateDictation({ isAvailable: false }, jest.fn())).toMatchObject({
    outcome: "unavailable",
    wasStarted: false,
  });
});

test("a denied permission is reported", async () => {
  expect(await simulateDictation({ permission: "denied" }, jest.fn())).toMatchObject({
    outcome: "denied",
    wasStarted: false,
  });
});

test("a hold that the permission prompt interrupts records nothing", async () => {
  expect(await simulateDictation({ permission: "undetermined" }, jest.fn())).toMatchObject({
    outcome: "permitted",
    wasStarted: false,
  });
});

test("a tap records right after the permission prompt", async () => {
  const result = await simulateDictation({ permission: "undetermined" }, ({ stop }) => stop(), {
    isHold: false,
  });

  expect(result.outcome).toBe("heard");
});

test("leaving the app ends the recording and keeps the words", async () => {
  const result = await simulateDictation({ script: "buy milk" }, ({ lifecycle }) =>
    lifecycle.setVisibility("background"),
  );

  expect(result).toMatchObject({ outcome: "interrupted", text: "buy milk" });
});
