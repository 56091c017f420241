import type { ReactElement } from "react";

import { ConfirmSheet } from "../../components/overlays/ConfirmSheet";
import { formatCount } from "../../domain/text/formatCount";
import { useCompletionPrompt } from "../../hooks/tasks/useTaskActions";

export function CompleteAllPrompt(): ReactElement | null {
  const prompt = useCompletionPrompt();
  if (prompt === null) return null;
  return (
    <ConfirmSheet
      title="Complete all?"
      message={`“${prompt.title}” still has ${formatCount(prompt.openSubtaskCount, "open subtask")}.`}
      confirmLabel="Complete all"
      cancelLabel="Not yet"
      onConfirm={prompt.confirm}
      onClose={prompt.cancel}
    />
  );
}
