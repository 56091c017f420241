import type { TestDevice } from "../support/createTestDevice";

export async function getWidgetDays({ runtime, adapters }: TestDevice) {
  await runtime.reconcile();
  return adapters.system.getState().widgetDays;
}

/** Returns the toggle that a tap on the checkbox of today's task `title` makes. */
export async function createToggle(device: TestDevice, title: string) {
  const [today] = await getWidgetDays(device);
  const { actionId, id, isDone } = today.tasks.find((task) => task.title === title);
  return { actionId, taskId: id, isDone: !isDone, tappedAtMs: device.adapters.clock.getNow().getTime() };
}
