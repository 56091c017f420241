import type { Core, Service } from "../core";

export function createSystemService(_core: Core): Service {
  return {};
}
