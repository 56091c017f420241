import { useCallback, useEffect, useState } from "react";

import { UserFacingError } from "../domain/UserFacingError";
import { DatabaseInUseError, type Runtime } from "../services/createRuntime";

type StartupState =
  | { status: "starting" | "ready" | "inUse" }
  /** `message` is null unless the failure has an explanation for the user. */
  | { status: "failed"; message: string | null };

export type Startup = StartupState & { retry: () => void };

export function useStartup(runtime: Runtime): Startup {
  const [state, setState] = useState<StartupState>({ status: "starting" });

  const start = useCallback(() => {
    runtime.start().then(
      () => setState({ status: "ready" }),
      (error: unknown) => {
        if (error instanceof DatabaseInUseError) return setState({ status: "inUse" });
        runtime.adapters.logError("The database could not be opened.", error);
        setState({ status: "failed", message: error instanceof UserFacingError ? error.message : null });
      },
    );
  }, [runtime]);

  useEffect(start, [start]);

  return { ...state, retry: start };
}
