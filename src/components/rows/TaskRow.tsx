import type { ReactElement } from "react";

import { ItemRow, type ItemRowProps } from "./ItemRow";
import type { RowDetail } from "./RowDetails";
import type { DateFormatter } from "../../domain/dateFormatter";
import { REPEAT_LABELS } from "../../domain/tasks/repeats";
import { formatCount } from "../../domain/text/formatCount";
import type { TaskSummary } from "../../types/summaries";
import { Checkbox } from "../base/Checkbox";
import { Icon } from "../base/Icon";
import { PRIORITY_COLORS } from "../entityIcons";
import { useDateFormatter } from "../useDateFormatter";

/** As many as fit on one line of a phone. */
const MAX_DETAIL_COUNT = 3;

/** Where the row is shown, so that it does not repeat what the screen says. */
export type TaskRowContext = "today" | "list" | "anywhere";

function describeDue(
  { dueDate, dueTime }: TaskSummary,
  context: TaskRowContext,
  formatter: DateFormatter,
): RowDetail | false {
  if (dueDate === null) return false;
  if (dueDate < formatter.today) {
    const day = formatter.formatRelativeDay(dueDate);
    return {
      text: `From ${day === "Yesterday" ? "yesterday" : day}`,
      icon: "arrow-redo-outline",
      color: "accent",
    };
  }
  if (context !== "today")
    return { text: formatter.formatDue(dueDate, dueTime), icon: "calendar-outline", color: "primary" };
  return dueTime !== null && { text: formatter.formatTime(dueTime), icon: "time-outline", color: "primary" };
}

function describeTask(task: TaskSummary, context: TaskRowContext, formatter: DateFormatter): RowDetail[] {
  if (task.status === "done") return [];
  const details: (RowDetail | false)[] = [
    describeDue(task, context, formatter),
    task.repeatRule !== null && { text: REPEAT_LABELS[task.repeatRule.frequency], icon: "repeat" },
    context !== "list" && { text: task.listName, dotColor: task.listColor },
    task.subtaskCount > 0 && {
      text: `${task.doneSubtaskCount} of ${task.subtaskCount}`,
      label: `${task.doneSubtaskCount} of ${formatCount(task.subtaskCount, "subtask")} done`,
      icon: "checkbox-outline",
    },
    task.attachmentCount > 0 && {
      text: String(task.attachmentCount),
      label: formatCount(task.attachmentCount, "attachment"),
      icon: "attach",
    },
    task.openQuestionCount > 0 && {
      text: String(task.openQuestionCount),
      label: formatCount(task.openQuestionCount, "open question"),
      icon: "help-circle-outline",
      color: "question",
    },
  ];
  return details.filter((detail) => detail !== false).slice(0, MAX_DETAIL_COUNT);
}

/** Returns what the star and the flag mean, for screen readers. */
function describeMarkers({ status, isFavorite, priority }: TaskSummary): string[] {
  if (status === "done") return [];
  return [...(isFavorite ? ["starred"] : []), ...(priority === "none" ? [] : [`${priority} priority`])];
}

type Props = Pick<ItemRowProps, "onPress" | "actions" | "titleContent" | "children"> & {
  task: TaskSummary;
  context: TaskRowContext;
  onToggle: () => Promise<boolean>;
};

export function TaskRow({ task, context, onToggle, ...rowProps }: Props): ReactElement {
  const isDone = task.status === "done";
  const details = describeTask(task, context, useDateFormatter());
  const markers = (
    <>
      {task.isFavorite && <Icon name="star" size={17} color="favorite" />}
      {task.priority !== "none" && <Icon name="flag" size={17} color={PRIORITY_COLORS[task.priority]} />}
    </>
  );
  return (
    <ItemRow
      {...rowProps}
      title={task.title}
      label={[task.title, ...details.map(({ text, label = text }) => label), ...describeMarkers(task)].join(
        ", ",
      )}
      entity={{ entityType: "task", entityId: task.id }}
      isDone={isDone}
      details={details}
      leadingControl={<Checkbox label={task.title} isChecked={isDone} onToggle={onToggle} />}
      trailing={!isDone && markers}
    />
  );
}
