import { screen, waitFor } from "@testing-library/react-native";

import { createPhone, findButton, IS_IOS } from "./screenTestSupport";
import { DARK_COLORS } from "../../src/theme";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

test("choosing Dark switches the theme", async () => {
  const user = await renderApp(await createTestDevice(), { path: "settings" });

  await user.press(await screen.findByRole("radio", { name: "Dark" }));

  await waitFor(() => expect(screen.getByText("Appearance")).toHaveStyle({ color: DARK_COLORS.text }));
});

test("denied notifications show a banner that opens the system's settings", async () => {
  const device = await createTestDevice();
  device.adapters.notifications.setState({ permission: "denied" });
  const openSystemSettings = jest.spyOn(device.adapters, "openSystemSettings");
  const user = await renderApp(device, { path: "settings" });

  await screen.findByText("Notifications are off");
  await user.press(screen.getByRole("button", { name: "Open Settings" }));

  expect(openSystemSettings).toHaveBeenCalled();
});

test("the import is offered on iOS only", async () => {
  await renderApp(await createPhone(), { path: "settings" });
  await screen.findByText("Sync is off");

  expect(screen.queryAllByRole("button", { name: "Import from Reminders" })).toHaveLength(IS_IOS ? 1 : 0);
});

test("the Backup row shows when the last automatic backup succeeded", async () => {
  const device = await createPhone();
  await device.add("task", { title: "Buy milk" });
  await device.runtime.backup.automatic.enable();
  await renderApp(device, { path: "settings" });

  expect(await screen.findByText(/^Last: Today, 10:00/)).toBeOnTheScreen();
});

test("the Backup row shows why the last automatic backup failed", async () => {
  const device = await createPhone();
  device.adapters.backup.destination.setState({ isConnected: false });
  await device.runtime.backup.automatic.enable();
  await renderApp(device, { path: "settings" });

  expect(
    await screen.findByText(IS_IOS ? /iCloud Drive is off/ : /can’t open the backup folder/),
  ).toBeOnTheScreen();
});

test("Privacy says what a shared list sends", async () => {
  const user = await renderApp(await createPhone(), { path: "settings" });

  await user.press(await findButton("Privacy"));

  expect(await screen.findByRole("heading", { name: "A shared list sends" })).toBeOnTheScreen();
});
