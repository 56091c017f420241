import moment from "moment";

import { addDays, toCalendarDate } from "../calendarDates";
import type { CaptureContext, CaptureItem } from "./types";

const CLAUSE = /[^\s,;][^,;\n]*/g;
const RELATIVE_DAY = /\b(today|tomorrow)\b/i;
const DAY_RANGE = /\b([a-z]{3,9}) (\d{1,2}) ?(?:to|-|–) ?(\d{1,2})\b/i;

function readSchedule(
  clause: string,
  today: string,
): (Partial<CaptureItem> & { match: RegExpExecArray }) | null {
  const relativeDay = RELATIVE_DAY.exec(clause);
  if (relativeDay) return { match: relativeDay, date: addDays(today, /today/i.test(relativeDay[0]) ? 0 : 1) };
  const range = DAY_RANGE.exec(clause);
  if (!range) return null;
  const start = moment.utc(`${today.slice(0, 4)} ${range[1]} ${range[2]}`, "YYYY MMM D");
  if (!start.isValid()) return null;
  if (toCalendarDate(start) < today) start.add(1, "year");
  const date = toCalendarDate(start);
  const endDate = toCalendarDate(start.date(Number(range[3])));
  const person = /^(.+) away\b/i.exec(clause)?.[1] ?? null;
  return { match: range, date, endDate, type: "event", eventKind: person ? "trip" : "other", person };
}

/** Turns typed or dictated text into tasks, events and questions. */
export function parseCapture(text: string, context: CaptureContext): CaptureItem[] {
  return [...text.matchAll(CLAUSE)].map(({ 0: clause, index }) => {
    const { match, ...schedule } = readSchedule(clause, context.referenceDateTime.slice(0, 10)) ?? {};
    const title = (match ? clause.replace(match[0], "").trim() : "") || clause.trim();
    const startIndex = index + (match?.index ?? 0);
    return {
      type: title.endsWith("?") ? "question" : "task",
      title: title.charAt(0).toUpperCase() + title.slice(1),
      notes: "",
      date: null,
      endDate: null,
      time: null,
      endTime: null,
      repeat: null,
      priority: "none",
      listId: null,
      eventKind: null,
      person: null,
      spans: match ? [{ startIndex, endIndex: startIndex + match[0].length, kind: "date" }] : [],
      sourceRange: { startIndex: index, endIndex: index + clause.length },
      ...schedule,
      ...(context.forcedType && { type: context.forcedType }),
    };
  });
}
