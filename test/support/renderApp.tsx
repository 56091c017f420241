import type { Store } from "@reduxjs/toolkit";
import { render, screen, userEvent } from "@testing-library/react-native";
import { useEffect } from "react";
import { Dimensions, Linking, ScrollView } from "react-native";
import { useStore } from "react-redux";

import type { TestDevice } from "./createTestDevice";
import { App } from "../../App";
import { api } from "../../src/store/api";

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

const SCROLL_VIEW_TAG = 1;

const renderedStores: Store[] = [];

// Unmounting starts a 500 ms timer in RTK Query, which would outlast the time that Jest gives a worker to exit.
afterEach(() => renderedStores.splice(0).forEach((store) => store.dispatch(api.util.resetApiState())));

function StoreCollector() {
  const store = useStore();
  useEffect(() => void renderedStores.push(store), [store]);
  return null;
}

export function setWindowSize(size: typeof PHONE_SIZE) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

/** Renders the whole app on `device`, launched by a link to `path`, and returns a user to drive it. */
export async function renderApp(device: TestDevice, { path = "", size = PHONE_SIZE } = {}) {
  setWindowSize(size);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`offhand://${path}`);
  // React Native's mock has no native tag, which Reanimated needs to observe the scroll offset.
  jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(SCROLL_VIEW_TAG);
  render(
    <App runtime={device.runtime}>
      <StoreCollector />
    </App>,
  );
  await screen.findAllByRole("button");
  return userEvent.setup();
}
