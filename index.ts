import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { createDeviceAdapters } from "./src/platform/createDeviceAdapters";
import { defineBackgroundSync } from "./src/platform/sharing/backgroundSync";
import { registerWidgetTask } from "./src/platform/system/registerWidgetTask";
import { createRuntime } from "./src/services/createRuntime";

const runtime = createRuntime(createDeviceAdapters());

// The system may start the app without a screen to run these tasks.
defineBackgroundSync(async () => {
  await runtime.start();
  await runtime.sharing.catchUp();
  await runtime.reconcile();
});
registerWidgetTask(async (toggles) => {
  await runtime.system.handleWidgetToggles(toggles);
  await runtime.reconcile();
});

registerRootComponent(() => createElement(App, { runtime }));
