import { useEffect, useState } from "react";

import { useRuntime } from "./useRuntime";

const MINUTE_MS = 60_000;

/** Returns the current time, updated at the start of each minute and on foreground. */
export function useNow(): Date {
  const { clock, lifecycle } = useRuntime().adapters;
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => lifecycle.subscribeToVisibility(() => setNow(clock.getNow())), [clock, lifecycle]);

  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.getNow()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [clock, now]);

  return now;
}
