import { screen, waitFor } from "@testing-library/react-native";

import { createPhone, findButton, setSwitch } from "./screenTestSupport";
import { addEveryEntityType, exportBackup } from "../backup/backupTestSupport";
import { renderApp } from "../support/renderApp";

async function pickBackup(getBytes = (bytes: Uint8Array) => bytes) {
  const source = await createPhone();
  await addEveryEntityType(source);
  const device = await createPhone();
  device.adapters.backup.filesToPick.push(getBytes(await exportBackup(source)));
  const user = await renderApp(device, { path: "settings/backup" });
  await user.press(await findButton("Restore from a backup"));
  return { device, user };
}

test("an export hands over a dated zip", async () => {
  const device = await createPhone();
  const user = await renderApp(device, { path: "settings/backup" });

  await user.press(await findButton("Export a backup"));

  await waitFor(() =>
    expect(device.adapters.backup.exportedFiles).toMatchObject([{ fileName: "Offhand-2027-01-13.zip" }]),
  );
});

test("a restore applies after its summary is confirmed", async () => {
  const { device, user } = await pickBackup();
  await screen.findByText("1 list, 2 tasks, 1 event, 1 note, 1 question, 1 attachment");

  await user.press(screen.getByRole("button", { name: "Restore" }));

  expect(await screen.findByText("7 items added.")).toBeOnTheScreen();
  expect(await device.getAll("task")).toHaveLength(2);
});

test("canceling the summary restores nothing", async () => {
  const { device, user } = await pickBackup();

  await user.press(await findButton("Cancel"));

  expect(screen.queryByText("Restore this backup?")).not.toBeOnTheScreen();
  expect(await device.getAll("task")).toEqual([]);
});

test("a truncated file is refused with its cause", async () => {
  await pickBackup((bytes) => bytes.slice(0, 500));

  expect(await screen.findByText(/This backup is incomplete/)).toBeOnTheScreen();
});

test("turning on the daily backup makes the first one", async () => {
  const device = await createPhone();
  await device.add("task", { title: "Buy milk" });
  await renderApp(device, { path: "settings/backup" });

  await setSwitch("Back up every day", true);

  expect(await screen.findByText(/^Today, 10:00/)).toBeOnTheScreen();
  expect(device.adapters.backup.destination.getState().files).toHaveLength(1);
});
