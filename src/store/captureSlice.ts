import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type CaptureDraft, type CaptureRowType, EMPTY_DRAFT } from "../domain/captureDraft/draft";
import { appendLine, replaceDraftText } from "../domain/captureDraft/replaceDraftText";
import type { DictationOutcome, Transcript } from "../services/capture/runDictation";

export type DictationTrigger = "hold" | "tap";

/** "microphone" offers a tap to start listening; "review" shows what was heard. */
export type CaptureView = "closed" | "typing" | "microphone" | "listening" | "review";

export type CaptureNotice = Exclude<DictationOutcome, "heard" | "permitted">;

export type Dictation = {
  trigger: DictationTrigger;
  isStopping: boolean;
  earlierText: string;
  interimLength: number;
};

type CaptureState = {
  view: CaptureView;
  draft: CaptureDraft;
  /** Why the last dictation fell back to the text field. */
  notice: CaptureNotice | null;
  /** Set while the view is "listening". */
  dictation: Dictation | null;
};

const initialState: CaptureState = { view: "closed", draft: EMPTY_DRAFT, notice: null, dictation: null };

export const captureSlice = createSlice({
  name: "capture",
  initialState,
  reducers: {
    openTyping: (state, { payload }: PayloadAction<{ text?: string; type?: CaptureRowType }>) => {
      const { text = "", type = state.draft.forcedType } = payload;
      const draftText = state.draft.text.includes(text)
        ? state.draft.text
        : appendLine(state.draft.text, text);
      const draft = { ...replaceDraftText(state.draft, draftText), forcedType: type };
      return { ...initialState, view: "typing", draft };
    },
    closeCapture: ({ draft }) => ({ ...initialState, draft: draft.text.trim() === "" ? EMPTY_DRAFT : draft }),
    clearCapture: () => initialState,
    setDraft: (state, { payload }: PayloadAction<CaptureDraft>) => {
      state.draft = payload;
    },
    /** A link can open the sheet before the stored draft has been read; the stored text then goes first. */
    restoreDraft: (state, { payload }: PayloadAction<CaptureDraft>) => {
      state.draft = replaceDraftText(payload, appendLine(payload.text, state.draft.text));
      if (state.dictation)
        state.dictation.earlierText = appendLine(payload.text, state.dictation.earlierText);
    },
    startDictation: (state, { payload: trigger }: PayloadAction<DictationTrigger>) => {
      state.view = "listening";
      state.notice = null;
      state.dictation ??= { trigger, isStopping: false, earlierText: state.draft.text, interimLength: 0 };
    },
    /** Stops a dictation only by the gesture that started it. */
    stopDictation: ({ dictation }, { payload: trigger }: PayloadAction<DictationTrigger>) => {
      if (dictation?.trigger === trigger) dictation.isStopping = true;
    },
    setTranscript: (state, { payload }: PayloadAction<Transcript>) => {
      if (state.dictation === null) return;
      state.dictation.interimLength = payload.interimLength;
      state.draft = replaceDraftText(state.draft, appendLine(state.dictation.earlierText, payload.text));
    },
    endDictation: (state, { payload: outcome }: PayloadAction<DictationOutcome>) => {
      if (state.dictation === null) return;
      state.dictation = null;
      if (outcome === "heard") state.view = "review";
      else if (outcome === "permitted") state.view = "microphone";
      else Object.assign(state, { view: "typing", notice: outcome });
    },
  },
});

export const captureActions = captureSlice.actions;
