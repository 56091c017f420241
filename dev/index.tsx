import { registerRootComponent } from "expo";

import { App } from "../App";
import { SimulatorOverlay } from "./controls/SimulatorOverlay";
import { createDevAdapters } from "./createDevAdapters";
import { readLaunchOptions } from "./launchOptions";
import { seedSampleHousehold } from "./sampleData/seedSampleHousehold";
import type { Simulator } from "./simulator";
import { createRuntime } from "../src/services/createRuntime";

const options = readLaunchOptions();
const adapters = createDevAdapters(options);
const runtime = createRuntime(adapters);
const simulator: Simulator = { runtime, adapters };

// End-to-end tests and the browser's console reach the stand-ins through this.
Object.assign(globalThis, { simulator });

if (options.profile === "sample") void seedSampleHousehold(runtime);

registerRootComponent(() => (
  <App runtime={runtime}>
    <SimulatorOverlay simulator={simulator} showsToggle={options.showsControls} />
  </App>
));
