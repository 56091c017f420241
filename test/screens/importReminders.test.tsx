import { screen } from "@testing-library/react-native";

import { findButton } from "./screenTestSupport";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

async function importShoppingList() {
  const device = await createTestDevice();
  device.adapters.calendar.reminderStore.setState({
    lists: [
      { name: "Shopping", reminders: [{ title: "Milk" }, { title: "Rice", isCompleted: true }] },
      { name: "Work", reminders: [{ title: "Expenses" }] },
    ],
  });
  const user = await renderApp(device, { path: "settings/import" });
  await user.press(await findButton("Choose lists"));
  await user.press(await screen.findByRole("checkbox", { name: "Work, 1 open reminder" }));
  await user.press(await findButton("Import 1 list"));
  await screen.findByText("1 reminder imported");
  return device;
}

test("only the chosen lists are imported", async () => {
  const device = await importShoppingList();

  expect(await device.getAll("task")).toMatchObject([{ title: "Milk" }]);
});

test("the result counts the skipped reminders", async () => {
  await importShoppingList();

  expect(screen.getByText(/^1 reminder skipped/)).toBeOnTheScreen();
});

test("a denied permission offers the system's settings", async () => {
  const device = await createTestDevice();
  device.adapters.calendar.reminderStore.setState({ permission: "denied" });
  await renderApp(device, { path: "settings/import" });

  expect(await findButton("Open Settings")).toBeOnTheScreen();
});
