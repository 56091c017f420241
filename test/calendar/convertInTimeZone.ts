/** A script, run with TZ set: writes an all-day entry as `convention` does, or reads one, and prints the result. */
import { fromNativeDates, toNativeDates } from "../../src/platform/calendar/nativeDates";

const { convention, timing, nativeDates } = JSON.parse(process.argv[2]);

console.log(
  JSON.stringify(timing ? toNativeDates(timing, convention) : fromNativeDates(nativeDates, convention)),
);
