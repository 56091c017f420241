import { render, screen, userEvent } from "@testing-library/react-native";
import { Dimensions, Linking } from "react-native";

import type { TestDevice } from "./createTestDevice";
import { App } from "../../App";

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

/** Renders the whole app on `device`, launched by a link to `path`, and returns a user to drive it. */
export async function renderApp(device: TestDevice, { path = "", size = PHONE_SIZE } = {}) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`offhand://${path}`);
  render(<App runtime={device.runtime} />);
  await screen.findAllByRole("button");
  return userEvent.setup();
}
