import { act, screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { createDeviceWithNoteAttachment, findButton } from "./screenTestSupport";
import { createTestDevice } from "../support/createTestDevice";
import { PHONE_SIZE, renderApp, setWindowSize, TABLET_SIZE } from "../support/renderApp";

function findCard(title: string, container = screen) {
  return container.findByRole("button", { name: new RegExp(`^${title},`) });
}

/** Opens the planner on a tablet, with a task on Tuesday for each of `titles`. */
async function renderWeek(titles: string[]) {
  const device = await createTestDevice();
  for (const title of titles) await device.add("task", { title, dueDate: "2027-01-12" });
  const user = await renderApp(device, { path: "week", size: TABLET_SIZE });
  await findCard(titles[0]);
  return user;
}

/** iOS destroys the native views under an ancestor with display "none". */
function listAncestorDisplays(element) {
  if (element === null) return [];
  return [StyleSheet.flatten(element.props.style)?.display, ...listAncestorDisplays(element.parent)];
}

test("details open beside the planner", async () => {
  const user = await renderWeek(["Pack"]);

  await user.press(await findCard("Pack"));

  expect(await within(screen.getByLabelText("Details")).findByDisplayValue("Pack")).toBeVisible();
  expect(await findCard("Pack", within(screen.getByLabelText("Tuesday")))).toBeVisible();
});

test("the planner opens a sheet while details are open", async () => {
  const user = await renderWeek(["Pack"]);
  await user.press(await findCard("Pack"));

  await user.press(await findButton("Add a task on Tuesday"));

  expect(await screen.findByLabelText("New task")).toBeOnTheScreen();
});

describe("when a notification opens a task", () => {
  /** Returns `user`, and a function that taps the notification of the task Pack. */
  async function renderLists() {
    const device = await createTestDevice();
    await device.add("list", { name: "Garden", color: "green", sortIndex: 0 });
    const entityId = await device.add("task", { title: "Pack" });
    const user = await renderApp(device, { path: "lists", size: TABLET_SIZE });

    async function openNotification() {
      const notification = { id: "reminder", target: { entityType: "task", entityId } };
      await act(() => device.adapters.notifications.respond(notification, "open"));
      await screen.findByDisplayValue("Pack", { includeHiddenElements: true });
    }

    return { user, openNotification };
  }

  test.each([
    ["a screen", () => findButton("Garden, 0 open")],
    ["the sidebar", () => within(screen.getByLabelText("Sidebar")).findByRole("button", { name: "Garden" })],
  ])("a menu of %s closes", async (_owner, findItem) => {
    const { user, openNotification } = await renderLists();
    await user.longPress(await findItem());
    await screen.findByText("Edit list");

    await openNotification();

    expect(screen.queryByText("Edit list", { includeHiddenElements: true })).toBeNull();
  });

  test("a dialog of the screen beside it can be opened again, with its text", async () => {
    const { user, openNotification } = await renderLists();
    await user.press(await findButton("New list"));
    await user.paste(screen.getByLabelText("Name"), "Trips");
    await openNotification();

    await user.press(await findButton("New list"));

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Trips");
  });
});

test("opening another task replaces the details", async () => {
  const user = await renderWeek(["Pack", "Buy stamps"]);
  await user.press(await findCard("Pack"));
  await user.press(await findCard("Buy stamps"));

  await user.press(await findButton("Close"));

  expect(screen.queryByLabelText("Details")).toBeNull();
});

test("the sidebar collapses when the planner needs the room", async () => {
  const user = await renderWeek(["Pack"]);
  expect(screen.getByText("Overview")).toBeOnTheScreen();

  await user.press(await findCard("Pack"));

  expect(screen.queryByText("Overview")).toBeNull();
});

test("the sidebar opens a list", async () => {
  const user = await renderWeek(["Pack"]);

  await user.press(await findButton("Inbox, 1"));

  expect(await screen.findByRole("heading", { name: "Inbox" })).toBeOnTheScreen();
});

test("the sidebar asks before it closes an unsaved event", async () => {
  const user = await renderApp(await createTestDevice(), { path: "new-event", size: TABLET_SIZE });
  await user.paste(await screen.findByLabelText("Event title"), "Piano recital");

  await user.press(screen.getByRole("button", { name: "Week" }));

  expect(await findButton("Discard")).toBeOnTheScreen();
});

test.each([
  ["narrowing", TABLET_SIZE, PHONE_SIZE],
  ["widening", PHONE_SIZE, TABLET_SIZE],
])("%s the window keeps an unsaved event", async (_name, size, nextSize) => {
  const user = await renderApp(await createTestDevice(), { path: "new-event", size });
  await user.paste(await screen.findByLabelText("Event title"), "Piano recital");

  act(() => setWindowSize(nextSize));

  expect(screen.getByDisplayValue("Piano recital")).toBeVisible();
});

test("a note under its attachment in the side pane keeps its native editor", async () => {
  const { device, path } = await createDeviceWithNoteAttachment();
  const user = await renderApp(device, { path, size: TABLET_SIZE });
  const editor = await screen.findByLabelText("Note text");

  await user.press(await findButton(/^Map\.jpg/));

  await screen.findByRole("heading", { name: "Map.jpg" });
  expect(editor).not.toBeVisible();
  expect(listAncestorDisplays(editor)).not.toContain("none");
});
