import type { ReactElement } from "react";

import { Banner } from "../../components/base/Banner";
import type { CalendarProblem } from "../../hooks/calendar/useCalendarSettings";
import { useOpenSystemSettings } from "../../hooks/settings/useOpenSystemSettings";

const PROBLEM_TEXTS: Record<CalendarProblem, { title: string; message: string }> = {
  permissionDenied: {
    title: "Calendar access is off",
    message: "Sync stays off until you give Offhand full access to your calendars.",
  },
  calendarRemoved: {
    title: "The Offhand calendar is gone",
    message: "Your events are all still here. Turn sync on to make the calendar again.",
  },
  calendarHidden: {
    title: "The Offhand calendar is hidden",
    message: "Sync is paused until you show it again in your calendar app.",
  },
  failed: { title: "The last sync didn’t finish", message: "Nothing has been lost. Give it another go." },
};

type Props = { problem: CalendarProblem; onRetry: () => void };

export function CalendarProblemBanner({ problem, onRetry }: Props): ReactElement {
  const retryAction = { label: "Try again", onPress: onRetry };
  const actions = {
    permissionDenied: useOpenSystemSettings(),
    calendarRemoved: null,
    calendarHidden: retryAction,
    failed: retryAction,
  };
  return <Banner icon="calendar-outline" {...PROBLEM_TEXTS[problem]} action={actions[problem]} />;
}
