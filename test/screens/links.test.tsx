import { act, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { findButton } from "./screenTestSupport";
import { App } from "../../App";
import { selectRevisionsAfter } from "../../src/database/entityVersions";
import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { createItemLink, getLinkPath, LINKS } from "../../src/domain/system/links";
import { TODAY } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

/** Longer than React Navigation's default timeout. */
const LINK_DELAY_MS = 300;

const launchByLink = (device, link) => renderApp(device, { path: getLinkPath(link).slice(1) });

test.each([
  ["today", () => screen.findByText("Nothing due today")],
  ["type", () => screen.findByRole("radio", { name: "Question" })],
  ["search", () => findButton("Cancel")],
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
  const selectRevisions = () => device.runtime.database.read((reader) => selectRevisionsAfter(reader, 0, 10));
  const revisions = await selectRevisions();

  await launchByLink(device, `${createItemLink("task", taskId)}?status=done&title=Changed`);
  await screen.findByDisplayValue("Lease");

  expect(await selectRevisions()).toEqual(revisions);
});

test("a launch link opens its screen even when the system reports it late", async () => {
  const device = await createTestDevice();
  jest
    .spyOn(Linking, "getInitialURL")
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, LINK_DELAY_MS, "offhand://starred")),
    );

  render(<App runtime={device.runtime} />);

  expect(await screen.findByText("Nothing starred")).toBeOnTheScreen();
});

test("an unknown link says so", async () => {
  await renderApp(await createTestDevice(), { path: "no/such/page" });

  expect(await screen.findByText("That link leads nowhere")).toBeOnTheScreen();
});

test("an unknown link offers the Overview", async () => {
  const user = await renderApp(await createTestDevice(), { path: "no/such/page" });

  await user.press(await findButton("Go to Overview"));

  expect(await screen.findByText("Nothing due today")).toBeOnTheScreen();
});
