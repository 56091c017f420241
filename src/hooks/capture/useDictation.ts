import { useEffect, useEffectEvent, useRef } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { useDispatch } from "react-redux";

import { runDictation } from "../../services/capture/runDictation";
import { captureActions, type Dictation } from "../../store/captureSlice";
import { useLists } from "../lists/useLists";
import { useRuntime } from "../useRuntime";
import { useStoreSelector } from "../useStoreSelector";

const LEVEL_EASING_MS = 140;

export type DictationState = {
  /** Null unless the microphone is on. */
  dictation: Dictation | null;
  /** The input volume, from 0 to 1. */
  level: SharedValue<number>;
  /** Ends a dictation that a tap started. */
  stop: () => void;
};

/** Records for as long as the capture state has a dictation. */
export function useDictation(): DictationState {
  const { adapters } = useRuntime();
  const dispatch = useDispatch();
  const lists = useLists();
  const dictation = useStoreSelector((state) => state.capture.dictation);
  const level = useSharedValue(0);
  const stopControllerRef = useRef<AbortController>(null);
  const isListening = dictation !== null;

  const record = useEffectEvent(async (stopController: AbortController) => {
    const isCurrent = (): boolean => stopControllerRef.current === stopController;
    const outcome = await runDictation(adapters, {
      hints: lists.map(({ name }) => name),
      isHold: dictation?.trigger === "hold",
      stopSignal: stopController.signal,
      onTranscript: (transcript) => isCurrent() && dispatch(captureActions.setTranscript(transcript)),
      onLevel: (value) => level.set(withTiming(value, { duration: LEVEL_EASING_MS })),
    }).catch((error: unknown) => {
      adapters.logError("Speech recognition failed.", error);
      return "unavailable" as const;
    });
    level.set(0);
    if (isCurrent()) dispatch(captureActions.endDictation(outcome));
  });

  useEffect(() => {
    if (!isListening) return;
    const stopController = new AbortController();
    stopControllerRef.current = stopController;
    void record(stopController);
    return () => {
      stopControllerRef.current = null;
      stopController.abort();
    };
  }, [isListening]);

  useEffect(() => {
    if (dictation?.isStopping) stopControllerRef.current?.abort();
  }, [dictation?.isStopping]);

  return { dictation, level, stop: () => dispatch(captureActions.stopDictation("tap")) };
}
