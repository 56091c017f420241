import { createContext, useContext } from "react";

import type { Runtime } from "../services/createRuntime";

export const RuntimeContext = createContext<Runtime | null>(null);

/** For other hooks. A screen uses the hook of its feature. */
export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error("useRuntime was called outside RuntimeContext.");
  return runtime;
}
