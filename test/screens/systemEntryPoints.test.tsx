import { act, screen } from "@testing-library/react-native";

import { selectRevisionsAfter } from "../../src/database/entityVersions";
import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { createItemLink, getLinkPath, LINKS } from "../../src/domain/system/links";
import { TODAY } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp, TABLET_SIZE } from "../support/renderApp";

const PAGE_URL = "https://recipes.example/one-bowl-banana-bread";

const launchByLink = (device, link) => renderApp(device, { path: getLinkPath(link).slice(1) });
const findTaskDetail = () => screen.findByRole("checkbox", { name: "Completed" });

describe("links", () => {
  test.each([
    ["today", () => screen.findByText("Nothing due today")],
    ["type", () => screen.findByRole("radio", { name: "Question" })],
    ["search", () => screen.findByRole("button", { name: "Cancel" })],
  ])("the %s link opens its screen", async (name, findScreen) => {
    await launchByLink(await createTestDevice(), LINKS[name]);

    expect(await findScreen()).toBeOnTheScreen();
  });

  test("the dictate link starts listening over another screen", async () => {
    const device = await createTestDevice();
    await renderApp(device, { path: "settings" });

    act(() => device.adapters.system.openLink(LINKS.dictate));

    expect(await screen.findByText(/^Listening/)).toBeOnTheScreen();
  });

  test.each([
    ["task", { title: "Lease" }],
    ["note", { title: "Lease" }],
    ["event", { title: "Lease", schedule: createAllDaySchedule(TODAY) }],
    ["question", { text: "Lease" }],
  ])("the %s link opens its item", async (entityType, fields) => {
    const device = await createTestDevice();

    await launchByLink(device, createItemLink(entityType, await device.add(entityType, fields)));

    expect(await screen.findByDisplayValue("Lease")).toBeOnTheScreen();
  });

  test("a system search result opens its list", async () => {
    const device = await createTestDevice();
    await device.add("list", { name: "Groceries", sortIndex: 0 });
    await device.runtime.reconcile();
    await renderApp(device);

    act(() => device.adapters.system.openLink(device.adapters.system.findItems("groc")[0].link));

    expect(await screen.findByRole("heading", { name: "Groceries" })).toBeOnTheScreen();
  });

  test("a link writes nothing, whatever its parameters", async () => {
    const device = await createTestDevice();
    const taskId = await device.add("task", { title: "Lease" });
    const selectRevisions = () =>
      device.runtime.database.read((reader) => selectRevisionsAfter(reader, 0, 10));
    const revisions = await selectRevisions();

    await launchByLink(device, `${createItemLink("task", taskId)}?status=done&title=Changed`);
    await findTaskDetail();

    expect(await selectRevisions()).toEqual(revisions);
  });
});

describe("sharing into a task", () => {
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
    await findTaskDetail();
  }

  test("a page opens prefilled and is not saved", async () => {
    const { device } = await sharePage();

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("One bowl banana bread");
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
    await device.adapters.connection.runScript("PRAGMA query_only = ON");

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
    await user.press(await screen.findByRole("button", { name: "Discard" }));

    expect(await screen.findByText("Nothing due today")).toBeOnTheScreen();
    expect(device.adapters.system.incomingShares.readContent().texts).toEqual([]);
  });
});
