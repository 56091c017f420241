import type { Core, Service } from "../core";

export function createCalendarService(_core: Core): Service {
  return {};
}
