import { type ReactElement, useState } from "react";

import { DateRow, TimeRow } from "./PickerRows";
import { isEndBeforeStart, moveScheduleStart } from "../../domain/events/eventSchedule";
import type { EventSchedule } from "../../types/entities";
import { FieldError } from "../inputs/FieldError";
import { Card } from "../layout/Card";
import { SwitchRow } from "../rows/PropertyRow";

const DEFAULT_START_TIME = "09:00";

type Props = {
  schedule: EventSchedule;
  /** Never called with an end before the start. */
  onChange: (schedule: EventSchedule) => void;
};

export function EventScheduleFields({ schedule, onChange }: Props): ReactElement {
  const [error, setError] = useState<string | null>(null);

  /** An end time that another edit overtakes is dropped. */
  function change(nextSchedule: EventSchedule): void {
    setError(null);
    onChange(isEndBeforeStart(nextSchedule) ? { ...nextSchedule, endTime: null } : nextSchedule);
  }

  function changeEndTime(endTime: string | null): void {
    if (isEndBeforeStart({ ...schedule, endTime })) setError("The end can’t be before the start.");
    else change({ ...schedule, endTime });
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon="sunny-outline"
          label="All day"
          isOn={schedule.startTime === null}
          onChange={(isAllDay) =>
            change({ ...schedule, startTime: isAllDay ? null : DEFAULT_START_TIME, endTime: null })
          }
        />
        <DateRow
          label="Starts"
          value={schedule.startDate}
          onChange={(date) => change(moveScheduleStart(schedule, date))}
        />
        {schedule.startTime !== null && (
          <TimeRow
            label="Start time"
            value={schedule.startTime}
            onChange={(startTime) => change({ ...schedule, startTime })}
          />
        )}
        <DateRow
          label="Ends"
          value={schedule.endDate}
          minimumDate={schedule.startDate}
          onChange={(endDate) => change({ ...schedule, endDate })}
        />
        {schedule.startTime !== null && (
          <TimeRow
            label="End time"
            value={schedule.endTime}
            defaultTime={schedule.startTime}
            onChange={changeEndTime}
            onClear={() => changeEndTime(null)}
          />
        )}
      </Card>
      <FieldError message={error} />
    </>
  );
}
