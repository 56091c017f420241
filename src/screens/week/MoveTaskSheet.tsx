import type { ReactElement } from "react";

import { useMoveTask } from "./useMoveTask";
import { Icon } from "../../components/base/Icon";
import { Card } from "../../components/layout/Card";
import { Sheet } from "../../components/overlays/Sheet";
import { DateRow } from "../../components/pickers/PickerRows";
import { type Choice, ChoiceRows } from "../../components/rows/ChoiceRows";
import { useDateFormatter } from "../../components/useDateFormatter";
import { addDays } from "../../domain/calendarDates";
import { DAYS_PER_WEEK } from "../../domain/events/weekLayout";
import type { CalendarDate, Task } from "../../types/entities";

type Props = { task: Task; firstDate: CalendarDate; onClose: () => void };

/** Does what a drag does, for a keyboard or a screen reader. It lists the seven days from `firstDate`. */
export function MoveTaskSheet({ task, firstDate, onClose }: Props): ReactElement {
  const { today, formatParts, formatDate } = useDateFormatter();
  const moveTask = useMoveTask();
  const choices = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex): Choice<CalendarDate | null> => {
    const date = addDays(firstDate, dayIndex);
    return {
      value: date,
      label: formatParts(date, { weekday: "long" }),
      detail: date === today ? "Today" : formatDate(date),
      leading: (
        <Icon name={date === today ? "sunny-outline" : "calendar-clear-outline"} color="textSecondary" />
      ),
    };
  });

  function selectDate(date: CalendarDate | null): void {
    onClose();
    if (date !== null) moveTask(task, date);
  }

  return (
    <Sheet title={`Move “${task.title}”`} onClose={onClose}>
      <ChoiceRows label="Day" choices={choices} value={task.dueDate} onSelect={selectDate} />
      <Card>
        <DateRow label="Another day" value={task.dueDate ?? today} onChange={selectDate} />
      </Card>
    </Sheet>
  );
}
