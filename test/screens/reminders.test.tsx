import { act, screen, waitFor } from "@testing-library/react-native";

import { TODAY } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

async function advanceClock({ runtime, adapters }, minuteCount) {
  await act(() => runtime.reconcile());
  adapters.clock.advanceMinutes(minuteCount);
  adapters.notifications.deliverDue();
  return adapters.notifications.getState().presented;
}

async function createDeviceWithReminder() {
  const device = await createTestDevice();
  device.adapters.notifications.setState({ permission: "granted" });
  await device.add("task", { title: "Call the bank", dueDate: TODAY, dueTime: "10:30" });
  const [reminder] = await advanceClock(device, 30);
  return { device, reminder };
}

test("acceptance check 3: a snoozed reminder returns after 60 minutes and the task stays open", async () => {
  const { device, reminder } = await createDeviceWithReminder();
  await renderApp(device);

  await act(() => device.adapters.notifications.respond(reminder, "snooze"));

  expect(await advanceClock(device, 59)).toEqual([]);
  expect(await advanceClock(device, 1)).toMatchObject([{ title: "Call the bank" }]);
  expect(await screen.findByRole("checkbox", { name: "Call the bank" })).not.toBeChecked();
});

test("Done ticks the task on the Overview", async () => {
  const { device, reminder } = await createDeviceWithReminder();
  await renderApp(device);

  await act(() => device.adapters.notifications.respond(reminder, "complete"));

  await waitFor(() => expect(screen.getByRole("checkbox", { name: "Call the bank" })).toBeChecked());
});

test("the tap that launches the app opens its task", async () => {
  const { device, reminder } = await createDeviceWithReminder();
  await device.adapters.notifications.respond(reminder, "open");

  await renderApp(device);

  expect(await screen.findByDisplayValue("Call the bank")).toBeOnTheScreen();
});
