import type { DevAdapters } from "./createDevAdapters";
import type { Runtime } from "../src/services/createRuntime";

export type Simulator = { runtime: Runtime; adapters: DevAdapters };
