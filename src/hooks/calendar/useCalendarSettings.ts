import { useState } from "react";

import type { CalendarProblem } from "../../services/calendar/createCalendarService";
import { type CalendarStatus, useGetCalendarStatusQuery } from "../../store/queries/calendar";
import { useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

export { useGetCalendarStatusQuery };
export type { CalendarProblem, CalendarStatus };

const FAILED_MESSAGE = "Your calendar couldn’t be reached. Try again.";

type CalendarActions = {
  /** True while sync is being turned on. */
  isEnabling: boolean;
  setSyncEnabled: (isEnabled: boolean) => void;
  retrySync: () => void;
  requestAccess: () => void;
  setShownCalendars: (calendarIds: string[]) => void;
};

export function useCalendarSupport(): { hasCalendars: boolean; hasReminders: boolean } {
  const { calendarStore, reminderStore } = useRuntime().adapters.calendar;
  return { hasCalendars: calendarStore !== null, hasReminders: reminderStore !== null };
}

export function useCalendarActions(): CalendarActions {
  const { calendar } = useRuntime();
  const { showError } = useFeedback();
  const [isEnabling, setIsEnabling] = useState(false);

  function reportFailure(action: Promise<unknown>): void {
    action.catch((error) => showError(error, FAILED_MESSAGE));
  }

  return {
    isEnabling,
    setSyncEnabled: (isEnabled) => {
      setIsEnabling(isEnabled);
      reportFailure(calendar.setSyncEnabled(isEnabled).finally(() => setIsEnabling(false)));
    },
    retrySync: () => reportFailure(calendar.sync()),
    requestAccess: () => reportFailure(calendar.requestAccess()),
    setShownCalendars: (calendarIds) => reportFailure(calendar.setShownCalendars(calendarIds)),
  };
}
