import { createSlice, nanoid, type PayloadAction } from "@reduxjs/toolkit";

import type { Change } from "../types/changes";

export type ToastContent = { message: string; isError?: boolean; undoChanges?: Change[] };
export type Toast = ToastContent & { id: string };

/** A task whose completion waits for the answer to "complete all?". */
export type PendingCompletion = { taskId: string; title: string; openSubtaskCount: number };

type FeedbackState = { toast: Toast | null; pendingCompletion: PendingCompletion | null };

const initialState: FeedbackState = { toast: null, pendingCompletion: null };

export const feedbackSlice = createSlice({
  name: "feedback",
  initialState,
  reducers: {
    showToast: {
      prepare: (content: ToastContent) => ({ payload: { ...content, id: nanoid() } }),
      reducer: (state, { payload }: PayloadAction<Toast>) => {
        state.toast = payload;
      },
    },
    hideToast: (state, { payload: toastId }: PayloadAction<string>) => {
      if (state.toast?.id === toastId) state.toast = null;
    },
    setPendingCompletion: (state, { payload }: PayloadAction<PendingCompletion | null>) => {
      state.pendingCompletion = payload;
    },
  },
});

export const { showToast, hideToast, setPendingCompletion } = feedbackSlice.actions;
