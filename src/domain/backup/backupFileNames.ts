import { getLocalDate } from "../calendarDates";

export function createExportFileName(now: Date): string {
  return `Offhand-${getLocalDate(now)}.zip`;
}

/** The suffix from `randomId` keeps devices that use one directory from overwriting each other's files. */
export function createAutomaticFileName(now: Date, randomId: string): string {
  return `Offhand-${getLocalDate(now)}-${randomId.slice(0, 8)}.zip`;
}
