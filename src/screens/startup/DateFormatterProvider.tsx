import { type PropsWithChildren, type ReactElement, useMemo } from "react";

import { DateFormatterContext } from "../../components/useDateFormatter";
import { getLocalDate } from "../../domain/calendarDates";
import { createDateFormatter } from "../../domain/dateFormatter";
import { useNow } from "../../hooks/useNow";
import { useRuntime } from "../../hooks/useRuntime";

export function DateFormatterProvider({ children }: PropsWithChildren): ReactElement {
  const { locale } = useRuntime().adapters;
  const today = getLocalDate(useNow());
  const formatter = useMemo(() => createDateFormatter(locale, today), [locale, today]);
  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}
