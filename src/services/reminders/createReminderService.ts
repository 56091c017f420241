import type { Core, Service } from "../core";

export function createReminderService(_core: Core): Service {
  return {};
}
