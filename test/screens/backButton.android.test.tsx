import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { findButton } from "./screenTestSupport";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

test("the back button ends reordering and stays on Lists", async () => {
  const device = await createTestDevice();
  await device.add("list", { name: "Garden", sortIndex: 0 });
  await device.add("list", { name: "Work", sortIndex: 1 });
  const user = await renderApp(device, { path: "lists" });
  await user.press(await findButton("Reorder"));

  act(() => DeviceEventEmitter.emit("hardwareBackPress"));

  expect(await findButton("Reorder")).toBeOnTheScreen();
});
