import type { ReactElement } from "react";

import { addDays, getWeekStart } from "../../domain/calendarDates";
import type { CalendarDate, WallClockTime } from "../../types/entities";
import { Chip, ScrollingChipGroup } from "../base/Chip";
import { Card } from "../layout/Card";
import { useDateFormatter } from "../useDateFormatter";
import { DateRow, TimeRow } from "./PickerRows";

function listQuickDates(today: CalendarDate): { text: string; date: CalendarDate }[] {
  const monday = getWeekStart(today);
  const choices = [
    { text: "Today", date: today },
    { text: "Tomorrow", date: addDays(today, 1) },
    { text: "Weekend", date: addDays(monday, 5) },
    { text: "Next week", date: addDays(monday, 7) },
  ];
  return choices.filter(({ date }, index) => index < 2 || date > addDays(today, 1));
}

type Props = {
  date: CalendarDate | null;
  onDateChange: (date: CalendarDate | null) => void;
  /** Omit both for something that has no time. */
  time?: WallClockTime | null;
  onTimeChange?: (time: WallClockTime | null) => void;
};

/** Quick choices, then the platform's pickers. For the content of a Sheet. */
export function DueDateFields({ date, onDateChange, time = null, onTimeChange }: Props): ReactElement {
  const { today } = useDateFormatter();
  return (
    <>
      <ScrollingChipGroup role="radiogroup" aria-label="Quick dates">
        {listQuickDates(today).map((choice) => (
          <Chip
            key={choice.text}
            text={choice.text}
            isSelected={choice.date === date}
            onPress={() => onDateChange(choice.date)}
          />
        ))}
      </ScrollingChipGroup>
      <Card>
        <DateRow label="Date" value={date} onChange={onDateChange} onClear={() => onDateChange(null)} />
        {onTimeChange && (
          <TimeRow label="Time" value={time} onChange={onTimeChange} onClear={() => onTimeChange(null)} />
        )}
      </Card>
    </>
  );
}
