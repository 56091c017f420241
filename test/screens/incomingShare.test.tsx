import { act, screen } from "@testing-library/react-native";

import { findButton, makeDatabaseReadOnly } from "./screenTestSupport";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp, TABLET_SIZE } from "../support/renderApp";

const PAGE_URL = "https://recipes.example/one-bowl-banana-bread";

async function shareWhileRunning(createContent) {
  const device = await createTestDevice();
  const user = await renderApp(device);
  act(() => device.adapters.system.share(createContent(device.adapters.attachments.storage)));
  await screen.findByText("New task");
  return { device, user };
}

const sharePage = () => shareWhileRunning(() => ({ texts: [PAGE_URL] }));

async function saveDraft(user) {
  await user.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByRole("checkbox", { name: "Completed" });
}

test("a page opens with its title filled in", async () => {
  await sharePage();

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("One bowl banana bread");
});

test("nothing is stored before Save", async () => {
  const { device } = await sharePage();

  expect(await device.getAll("task")).toEqual([]);
});

test.each([
  ["the share sheet's link", "expo-sharing"],
  ["no link", ""],
])("a share opens at a cold start with %s", async (_description, path) => {
  const device = await createTestDevice();
  device.adapters.system.setState({ sharedContent: { texts: [PAGE_URL], files: [] } });

  await renderApp(device, { path });

  expect(await screen.findAllByDisplayValue(PAGE_URL, { includeHiddenElements: true })).toHaveLength(1);
});

test("a share with no content explains what can be shared", async () => {
  await renderApp(await createTestDevice(), { path: "expo-sharing" });

  expect(await screen.findByText("Nothing came through")).toBeOnTheScreen();
});

test("saving creates the task with the chosen properties", async () => {
  const { device, user } = await sharePage();
  await user.press(screen.getByRole("button", { name: "Priority, None" }));
  await user.press(await screen.findByRole("radio", { name: "High" }));

  await saveDraft(user);

  expect(await device.getAll("task")).toMatchObject([
    { title: "One bowl banana bread", notes: PAGE_URL, priority: "high" },
  ]);
});

test("a share is saved on a tablet", async () => {
  const device = await createTestDevice();
  const user = await renderApp(device, { size: TABLET_SIZE });
  act(() => device.adapters.system.share({ texts: [PAGE_URL] }));
  await screen.findByDisplayValue(PAGE_URL);

  await saveDraft(user);

  expect(await device.getAll("task")).toHaveLength(1);
});

test("a saved share is not offered again", async () => {
  const { device, user } = await sharePage();

  await saveDraft(user);

  expect(device.adapters.system.incomingShares.readContent().texts).toEqual([]);
});

test("saving attaches the files that were not removed", async () => {
  const { device, user } = await shareWhileRunning(({ addSource }) => ({
    files: [addSource("Lease.txt", "Lease"), addSource("Menu.txt", "Menu")],
  }));
  await user.press(screen.getByRole("button", { name: "Remove Menu.txt" }));

  await saveDraft(user);

  const [task] = await device.getAll("task");
  expect(await device.getAll("attachment")).toMatchObject([{ fileName: "Lease.txt", ownerId: task.id }]);
});

test("a file over the limit says so before saving", async () => {
  await shareWhileRunning(({ addSource }) => ({
    files: [{ ...addSource("Tour.mov", "video"), sizeBytes: 30 * 1024 * 1024 }],
  }));

  expect(screen.getByText("“Tour.mov” is 30 MB. Attachments can be up to 25 MB.")).toBeOnTheScreen();
});

test("a file that cannot be stored is named after the task is saved", async () => {
  const { device, user } = await shareWhileRunning(({ addSource }) => ({
    files: [addSource("Lease.txt", "Lease")],
  }));
  device.adapters.attachments.storage.setFull(true);

  await saveDraft(user);

  expect(screen.getByText(/There isn’t room for “Lease.txt”/)).toBeOnTheScreen();
});

test("a failed save keeps the draft", async () => {
  const { device, user } = await sharePage();
  await makeDatabaseReadOnly(device);

  await user.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText(/couldn’t be saved/);

  expect(screen.getByLabelText("Notes")).toHaveDisplayValue(PAGE_URL);
});

test("a task without a title cannot be saved", async () => {
  const { user } = await sharePage();

  await user.clear(screen.getByLabelText("Title"));

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("a second share joins the open draft", async () => {
  const { device } = await sharePage();

  act(() => device.adapters.system.share({ texts: ["Use ripe bananas"] }));

  expect(screen.getByLabelText("Notes")).toHaveDisplayValue(`${PAGE_URL}\n\nUse ripe bananas`);
});

test("going back asks, then discards the share", async () => {
  const { device, user } = await sharePage();

  await user.press(screen.getByRole("button", { name: "Back" }));
  await user.press(await findButton("Discard"));

  expect(await screen.findByText("Nothing due today")).toBeOnTheScreen();
  expect(device.adapters.system.incomingShares.readContent().texts).toEqual([]);
});
