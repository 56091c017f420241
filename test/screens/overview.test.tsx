import { act, screen, waitFor } from "@testing-library/react-native";

import { findButton } from "./screenTestSupport";
import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { TODAY } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

test("a new install has nothing due", async () => {
  await renderApp(await createTestDevice());

  expect(await screen.findByText("Nothing due today")).toBeOnTheScreen();
});

test("an overdue task says which day it is from", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Send the lease", dueDate: "2027-01-12" });
  await renderApp(device);

  expect(await findButton("Send the lease, From yesterday, Inbox")).toBeOnTheScreen();
});

test("events show through the sixth day after today", async () => {
  const device = await createTestDevice();
  await device.add("event", { title: "Recital", schedule: createAllDaySchedule("2027-01-19") });
  await device.add("event", { title: "Concert", schedule: createAllDaySchedule("2027-01-20") });
  await renderApp(device);

  expect(await screen.findByText("Recital")).toBeOnTheScreen();
  expect(screen.queryByText("Concert")).toBeNull();
});

test("a favorite list shows its open count", async () => {
  const device = await createTestDevice();
  const listId = await device.add("list", { name: "Groceries", isFavorite: true, sortIndex: 0 });
  await device.add("task", { title: "Eggs", listId });
  await renderApp(device);

  expect(await findButton("Groceries, 1 open")).toBeOnTheScreen();
});

test("a completed task stays visible", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Call the dentist", dueDate: TODAY });
  const user = await renderApp(device);

  await user.press(await screen.findByRole("checkbox", { name: "Call the dentist" }));

  await waitFor(() =>
    expect(screen.getByText("Call the dentist")).toHaveStyle({ textDecorationLine: "line-through" }),
  );
});

test("Undo reopens a completed task", async () => {
  const device = await createTestDevice();
  const taskId = await device.add("task", { title: "Call the dentist", dueDate: TODAY });
  const user = await renderApp(device);
  await user.press(await screen.findByRole("checkbox", { name: "Call the dentist" }));

  await user.press(await findButton("Undo"));

  await waitFor(async () => expect(await device.get("task", taskId)).toMatchObject({ status: "open" }));
});

test("the day rolls over on foreground", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Buy milk", dueDate: "2027-01-14" });
  await renderApp(device);
  await screen.findByText("Nothing due today");

  device.adapters.clock.advanceMinutes(24 * 60);
  act(() => device.adapters.lifecycle.setVisibility("foreground"));

  expect(await screen.findByText("Buy milk")).toBeOnTheScreen();
});

test("a change to a task that is not due does not render the Overview again", async () => {
  const device = await createTestDevice();
  const taskId = await device.add("task", { title: "Paint the shed" });
  const user = await renderApp(device, { path: `task/${taskId}` });
  const message = await screen.findByText("Nothing due today", { includeHiddenElements: true });
  const starButton = await findButton("Star this task");
  // A host element has a new props object after each render of its owner.
  const propsBefore = message.props;

  await user.press(starButton);

  await findButton("Unstar this task");
  expect(message.props === propsBefore).toBe(true);
});

describe("as time passes", () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate"] }));
  afterEach(() => jest.useRealTimers());

  test("the day rolls over at midnight", async () => {
    const device = await createTestDevice();
    await device.add("task", { title: "Buy milk", dueDate: "2027-01-14" });
    await renderApp(device);
    await screen.findByText("Nothing due today");

    device.adapters.clock.advanceMinutes(14 * 60);
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(await screen.findByText("Buy milk")).toBeOnTheScreen();
  });

  test("Undo is no longer offered after five seconds", async () => {
    const device = await createTestDevice();
    await device.add("task", { title: "Call the dentist", dueDate: TODAY });
    const user = await renderApp(device);
    await user.press(await screen.findByRole("checkbox", { name: "Call the dentist" }));
    await findButton("Undo");

    await act(() => jest.advanceTimersByTimeAsync(5_000));

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });
});
