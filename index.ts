import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { createDeviceAdapters } from "./src/platform/createDeviceAdapters";
import { registerWidgetTask } from "./src/platform/system/registerWidgetTask";
import { createRuntime } from "./src/services/createRuntime";

const runtime = createRuntime(createDeviceAdapters());

registerWidgetTask(async (toggles) => {
  await runtime.system.handleWidgetToggles(toggles);
  await runtime.reconcile();
});

registerRootComponent(() => createElement(App, { runtime }));
