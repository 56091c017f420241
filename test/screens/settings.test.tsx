import { act, screen, waitFor } from "@testing-library/react-native";

import { DARK_COLORS } from "../../src/theme";
import { TODAY } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

describe("reminders", () => {
  async function advanceClock({ runtime, adapters }, minuteCount) {
    await act(() => runtime.reconcile());
    adapters.clock.advanceMinutes(minuteCount);
    adapters.notifications.deliverDue();
    return adapters.notifications.getState().presented;
  }

  async function createDeviceWithReminder() {
    const device = await createTestDevice();
    device.adapters.notifications.setState({ permission: "granted" });
    const taskId = await device.add("task", { title: "Call the bank", dueDate: TODAY, dueTime: "10:30" });
    const [reminder] = await advanceClock(device, 30);
    return { device, taskId, reminder };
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

  test("a denied permission shows a banner that opens the system's settings", async () => {
    const device = await createTestDevice();
    device.adapters.notifications.setState({ permission: "denied" });
    const openSystemSettings = jest.spyOn(device.adapters, "openSystemSettings");
    const user = await renderApp(device, { path: "settings" });

    await screen.findByText("Notifications are off");
    await user.press(screen.getByRole("button", { name: "Open Settings" }));

    expect(openSystemSettings).toHaveBeenCalled();
  });
});

test("choosing Dark switches the theme", async () => {
  const user = await renderApp(await createTestDevice(), { path: "settings" });

  await user.press(await screen.findByRole("radio", { name: "Dark" }));

  await waitFor(() => expect(screen.getByText("Appearance")).toHaveStyle({ color: DARK_COLORS.text }));
});
