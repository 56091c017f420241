import type { Core, Service } from "../core";

export function createBackupService(_core: Core): Service {
  return {};
}
