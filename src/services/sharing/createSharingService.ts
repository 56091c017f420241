import type { Core, Service } from "../core";

export function createSharingService(_core: Core): Service {
  return {};
}
