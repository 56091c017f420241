import { screen } from "@testing-library/react-native";

import { createRuntime } from "../../src/services/createRuntime";
import { createTestAdapters, TODAY } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

test("a database that fails to open shows a way forward, and keeps its items", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Call the bank", dueDate: TODAY });
  const openConnection = jest
    .spyOn(device.adapters, "openConnection")
    .mockRejectedValue(new Error("Disk I/O error"));
  const runtime = createRuntime(device.adapters);
  const user = await renderApp({ ...device, runtime });
  await screen.findByText("Offhand couldn’t open your items");

  openConnection.mockRestore();
  await user.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Call the bank")).toBeOnTheScreen();
  runtime.stop();
});

test("a database from a newer version asks for an update", async () => {
  const adapters = createTestAdapters();
  await adapters.connection.runScript("PRAGMA user_version = 999");

  await renderApp({ runtime: createRuntime(adapters) });

  expect(await screen.findByText(/newer version of Offhand/)).toBeOnTheScreen();
});

test("a failed read can be tried again", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Call the bank", dueDate: TODAY });
  const renameTable = (from, to) =>
    device.runtime.database.read(() =>
      device.adapters.connection.runScript(`ALTER TABLE ${from} RENAME TO ${to}`),
    );
  await renameTable("tasks", "unreadable");
  const user = await renderApp(device);
  await screen.findByText("This didn’t load");

  await renameTable("unreadable", "tasks");
  await user.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Call the bank")).toBeOnTheScreen();
});

test("a render error shows a way back into the app", async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const device = await createTestDevice();
  const taskId = await device.add("task", { title: "Call the bank", dueDate: TODAY, dueTime: "not a time" });
  const user = await renderApp(device);
  await screen.findByText("Something went wrong");

  await device.runtime.executeCommand(async () => [
    { entityType: "task", entityId: taskId, fields: { dueTime: null } },
  ]);
  await user.press(screen.getByRole("button", { name: "Reopen Offhand" }));

  expect(await screen.findByText("Call the bank")).toBeOnTheScreen();
});
