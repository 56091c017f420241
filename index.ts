import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { createDeviceAdapters } from "./src/platform/createDeviceAdapters";
import { createRuntime } from "./src/services/createRuntime";

const runtime = createRuntime(createDeviceAdapters());

registerRootComponent(() => createElement(App, { runtime }));
