import type { SystemAdapters } from "../../types/adapters/system";

export function createSystemAdapters(): SystemAdapters {
  return {};
}
