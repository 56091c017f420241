import type { CalendarAdapters } from "../../src/types/adapters/calendar";
import type { LaunchOptions } from "../launchOptions";

export function createDevCalendarAdapters(
  device: CalendarAdapters,
  _options: LaunchOptions,
): CalendarAdapters {
  return device;
}
