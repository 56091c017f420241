import { createContext, useContext } from "react";

import type { DateFormatter } from "../domain/dateFormatter";

export const DateFormatterContext = createContext<DateFormatter | null>(null);

/** The formatter is replaced at midnight, so a component that reads its `today` rolls over. */
export function useDateFormatter(): DateFormatter {
  const formatter = useContext(DateFormatterContext);
  if (formatter === null) throw new Error("useDateFormatter was called outside DateFormatterContext.");
  return formatter;
}
