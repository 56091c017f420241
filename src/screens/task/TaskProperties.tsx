import { type ReactElement, useState } from "react";

import { Button } from "../../components/base/Button";
import { Card } from "../../components/layout/Card";
import { ChoiceSheet } from "../../components/overlays/ChoiceSheet";
import { Sheet } from "../../components/overlays/Sheet";
import { createListChoices, PRIORITY_CHOICES, REPEAT_CHOICES } from "../../components/pickers/choices";
import { DueDateFields } from "../../components/pickers/DueDateFields";
import { PropertyRow } from "../../components/rows/PropertyRow";
import { useDateFormatter } from "../../components/useDateFormatter";
import { countDaysBetween } from "../../domain/calendarDates";
import type { DateFormatter } from "../../domain/dateFormatter";
import { PRIORITY_LABELS } from "../../domain/tasks/priorities";
import { REPEAT_LABELS } from "../../domain/tasks/repeats";
import type { TaskSchedule, TaskScheduleEdit } from "../../domain/tasks/taskSchedule";
import type { ColorName } from "../../theme";
import type { CalendarDate, List, Priority, Task } from "../../types/entities";

function describeDue({ dueDate, dueTime }: TaskSchedule, formatter: DateFormatter): string {
  if (dueDate === null) return "No date";
  if (Math.abs(countDaysBetween(formatter.today, dueDate)) <= 1) return formatter.formatDue(dueDate, dueTime);
  const day = formatter.formatWeekdayAndDate(dueDate);
  return dueTime === null ? day : `${day}, ${formatter.formatTime(dueTime)}`;
}

function getDueColor({ dueDate }: TaskSchedule, today: CalendarDate): ColorName {
  if (dueDate === null) return "textSecondary";
  return dueDate < today ? "accent" : "primary";
}

type Props = {
  values: TaskSchedule & Pick<Task, "priority" | "listId">;
  lists: List[];
  /** A subtask repeats only with its parent. */
  canRepeat?: boolean;
  /** For a task that is not saved yet, apply `edit` with editTaskSchedule. */
  onScheduleChange: (edit: TaskScheduleEdit) => void;
  onPriorityChange: (priority: Priority) => void;
  onListChange: (listId: string) => void;
};

/** The card with a task's due date, repeat, priority and list. Each row opens its picker. */
export function TaskProperties(props: Props): ReactElement {
  const { values, lists, canRepeat = true, onScheduleChange, onPriorityChange, onListChange } = props;
  const formatter = useDateFormatter();
  const [openPicker, setOpenPicker] = useState<"due" | "repeat" | "priority" | "list" | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const frequency = values.repeatRule?.frequency ?? null;
  return (
    <>
      <Card>
        <PropertyRow
          icon="calendar-outline"
          label="Due"
          value={describeDue(values, formatter)}
          valueColor={getDueColor(values, formatter.today)}
          onPress={() => setOpenPicker("due")}
        />
        {canRepeat && (
          <PropertyRow
            icon="repeat"
            label="Repeat"
            value={frequency === null ? "Never" : REPEAT_LABELS[frequency]}
            valueColor={frequency === null ? "textSecondary" : "primary"}
            onPress={() => setOpenPicker("repeat")}
          />
        )}
        <PropertyRow
          icon="flag-outline"
          label="Priority"
          value={PRIORITY_LABELS[values.priority]}
          valueColor={values.priority === "none" ? "textSecondary" : "primary"}
          onPress={() => setOpenPicker("priority")}
        />
        <PropertyRow
          icon="albums-outline"
          label="List"
          value={lists.find((list) => list.id === values.listId)?.name}
          onPress={() => setOpenPicker("list")}
        />
      </Card>
      {openPicker === "due" && (
        <Sheet title="Due" footer={<Button label="Done" onPress={closePicker} />} onClose={closePicker}>
          <DueDateFields
            date={values.dueDate}
            time={values.dueTime}
            onDateChange={(dueDate) => onScheduleChange({ dueDate })}
            onTimeChange={(dueTime) => onScheduleChange({ dueTime })}
          />
        </Sheet>
      )}
      {openPicker === "repeat" && (
        <ChoiceSheet
          title="Repeat"
          choices={REPEAT_CHOICES}
          value={frequency}
          onSelect={(nextFrequency) => onScheduleChange({ frequency: nextFrequency })}
          onClose={closePicker}
        />
      )}
      {openPicker === "priority" && (
        <ChoiceSheet
          title="Priority"
          choices={PRIORITY_CHOICES}
          value={values.priority}
          onSelect={onPriorityChange}
          onClose={closePicker}
        />
      )}
      {openPicker === "list" && (
        <ChoiceSheet
          title="List"
          choices={createListChoices(lists)}
          value={values.listId}
          onSelect={onListChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
