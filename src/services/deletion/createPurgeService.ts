import type { Core, Service } from "../core";

export function createPurgeService(_core: Core): Service {
  return {};
}
