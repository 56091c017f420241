import { createSimulatedSystem, type SimulatedSystem } from "./simulatedSystem";
import type { SystemAdapters } from "../../src/types/adapters/system";
import type { LaunchOptions } from "../launchOptions";

export function createDevSystemAdapters(_device: SystemAdapters, _options: LaunchOptions): SimulatedSystem {
  return createSimulatedSystem();
}
