import { combineSlices, configureStore, type EnhancedStore } from "@reduxjs/toolkit";

import { api } from "./api";
import { captureSlice } from "./captureSlice";
import { feedbackSlice } from "./feedbackSlice";
import type { Runtime } from "../services/createRuntime";

const rootReducer = combineSlices(api, feedbackSlice, captureSlice);

export type RootState = ReturnType<typeof rootReducer>;

export function createStore(runtime: Runtime): EnhancedStore<RootState> {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two checks walk the whole state on each action, and an undo can hold thousands of changes.
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  runtime.invalidations.subscribe((topics) => store.dispatch(api.util.invalidateTags(topics)));
  return store;
}
