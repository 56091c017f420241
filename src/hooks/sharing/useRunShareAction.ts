import { useCallback } from "react";

import type { ShareActions } from "../../services/sharing/shareActions";
import { useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

const FAILURE_MESSAGE = "That didn’t work. Please try again.";

/** Resolves with the action's result, or with undefined after showing its failure as a toast. */
type RunShareAction = <Result>(
  action: (actions: ShareActions) => Promise<Result>,
  successMessage?: string,
) => Promise<Result | undefined>;

export function useRunShareAction(): RunShareAction {
  const { actions } = useRuntime().sharing;
  const { showMessage, showError } = useFeedback();
  return useCallback(
    async (action, successMessage) => {
      if (actions === null) return undefined;
      try {
        const result = await action(actions);
        if (successMessage) showMessage(successMessage);
        return result;
      } catch (error) {
        showError(error, FAILURE_MESSAGE);
        return undefined;
      }
    },
    [actions, showMessage, showError],
  );
}
