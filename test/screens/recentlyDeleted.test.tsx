import { screen, waitFor } from "@testing-library/react-native";

import { findButton } from "./screenTestSupport";
import { deleteEntity } from "../../src/services/commands/entityCommands";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

let device: TestDevice;
let listId: string;

beforeEach(async () => {
  device = await createTestDevice();
  listId = await device.add("list", { name: "Garden", sortIndex: 0 });
  await device.runtime.executeCommand(deleteEntity("list", listId));
});

test("restores a list", async () => {
  const user = await renderApp(device, { path: "settings/recently-deleted" });

  await user.press(await findButton("Restore Garden"));

  expect(await screen.findByText("Nothing deleted")).toBeOnTheScreen();
  expect(await device.get("list", listId)).toMatchObject({ deletedAt: null });
});

test("deletes a list forever after asking", async () => {
  const user = await renderApp(device, { path: "settings/recently-deleted" });
  await user.press(await findButton("Garden, List · 30 days left"));
  await user.press(await findButton("Delete forever"));

  await user.press(await findButton("Delete forever"));

  await waitFor(async () => expect(await device.get("list", listId)).toBeUndefined());
});
