import type { Core, Service } from "../core";

export function createAttachmentService(_core: Core): Service {
  return {};
}
