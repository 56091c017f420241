import type { ReactElement } from "react";

import { Card } from "../../components/layout/Card";
import { Section } from "../../components/layout/Section";
import { AddRow } from "../../components/rows/AddRow";
import { titleSchema } from "../../domain/text/textFields";
import { useAddRowDraft } from "../../hooks/tasks/useAddRowDraft";
import { useTaskEditor } from "../../hooks/tasks/useTaskEditor";
import type { TaskSummary } from "../../types/summaries";
import { TaskItem } from "../common/TaskItem";

type Props = { task: TaskSummary; subtasks: TaskSummary[] };

export function Subtasks({ task, subtasks }: Props): ReactElement {
  const draft = useAddRowDraft(titleSchema, useTaskEditor(task.id).addSubtask);
  return (
    <Section
      title="Subtasks"
      trailing={task.subtaskCount > 0 ? `${task.doneSubtaskCount} of ${task.subtaskCount}` : undefined}
    >
      <Card>
        {subtasks.map((subtask) => (
          <TaskItem key={subtask.id} task={subtask} context="list" isSwipeable />
        ))}
        <AddRow label="Add a subtask" {...draft} />
      </Card>
    </Section>
  );
}
