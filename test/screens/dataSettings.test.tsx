import { screen, waitFor, fireEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createSimulatedDestination } from "../../dev/backup/simulatedDestination";
import { createDeviceCalendar } from "../../dev/calendar/simulatedCalendarStore";
import { addEveryEntityType, exportBackup } from "../backup/backupTestSupport";
import { createAllDayTiming, getEntries, TRIP } from "../calendar/calendarTestSupport";
import { createTestAdapters } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

const isIos = Platform.OS === "ios";

/** A device with the capabilities of the preset's platform. */
function createPhone() {
  const adapters = createTestAdapters();
  if (!isIos) {
    Object.assign(adapters.calendar, { reminderStore: null });
    adapters.backup.destination = createSimulatedDestination("directory");
  }
  return createTestDevice(adapters);
}

// Testing Library knows neither the role nor the state of Android's switch, so these use its label and props.
function isSwitchOn(name: string) {
  return screen.getByLabelText(name).props[isIos ? "value" : "on"];
}

async function turnOn(name: string) {
  fireEvent(await screen.findByLabelText(name), "valueChange", true);
}

describe("Settings", () => {
  test("the import is offered on iOS only", async () => {
    await renderApp(await createPhone(), { path: "settings" });
    await screen.findByText("Sync is off");

    expect(screen.queryAllByRole("button", { name: "Import from Reminders" })).toHaveLength(isIos ? 1 : 0);
  });

  test("it shows when the last automatic backup succeeded", async () => {
    const device = await createPhone();
    await device.add("task", { title: "Buy milk" });
    await device.runtime.backup.automatic.enable();
    await renderApp(device, { path: "settings" });

    expect(await screen.findByText(/^Last: Today, 10:00/)).toBeOnTheScreen();
  });

  test("it shows why the last automatic backup failed", async () => {
    const device = await createPhone();
    device.adapters.backup.destination.setState({ isConnected: false });
    await device.runtime.backup.automatic.enable();
    await renderApp(device, { path: "settings" });

    expect(
      await screen.findByText(isIos ? /iCloud Drive is off/ : /can’t open the backup folder/),
    ).toBeOnTheScreen();
  });

  test("Privacy says what a shared list sends", async () => {
    const user = await renderApp(await createPhone(), { path: "settings" });

    await user.press(await screen.findByRole("button", { name: "Privacy" }));

    expect(await screen.findByRole("heading", { name: "A shared list sends" })).toBeOnTheScreen();
  });
});

describe("Calendar", () => {
  test("turning sync on writes the events to the calendar", async () => {
    const device = await createPhone();
    await device.add("event", TRIP);
    await renderApp(device, { path: "settings/calendar" });

    await turnOn("Sync with Calendar");

    await waitFor(() => expect(getEntries(device)).toMatchObject([{ title: "Dad away" }]));
    await screen.findByText("In a calendar named Offhand");
    expect(isSwitchOn("Sync with Calendar")).toBe(true);
  });

  test("a denied permission turns the switch off with a message", async () => {
    const device = await createPhone();
    device.adapters.calendar.calendarStore.setState({ permission: "denied" });
    await renderApp(device, { path: "settings/calendar" });

    await turnOn("Sync with Calendar");

    expect(await screen.findByText("Calendar access is off")).toBeOnTheScreen();
    expect(isSwitchOn("Sync with Calendar")).toBe(false);
  });

  test("a ticked calendar shows in Events", async () => {
    const device = await createPhone();
    const store = device.adapters.calendar.calendarStore;
    store.setState({ calendars: [createDeviceCalendar("work", "Work")] });
    await store.createEntry(
      "work",
      { title: "Offsite", timing: createAllDayTiming("2027-01-20"), recurrence: "none" },
      "",
    );
    const user = await renderApp(device, { path: "settings/calendar" });

    await user.press(await screen.findByRole("button", { name: "Choose calendars to show" }));
    await user.press(await screen.findByRole("checkbox", { name: "Work, iCloud" }));
    await user.press(screen.getByRole("button", { name: "Back" }));
    await user.press(await screen.findByRole("tab", { name: "Events" }));

    expect(await screen.findByText("Offsite")).toBeOnTheScreen();
  });
});

describe("Import reminders", () => {
  test("the chosen lists are imported, with counts", async () => {
    const device = await createTestDevice();
    device.adapters.calendar.reminderStore.setState({
      lists: [
        { name: "Shopping", reminders: [{ title: "Milk" }, { title: "Rice", isCompleted: true }] },
        { name: "Work", reminders: [{ title: "Expenses" }] },
      ],
    });
    const user = await renderApp(device, { path: "settings/import" });

    await user.press(await screen.findByRole("button", { name: "Choose lists" }));
    await user.press(await screen.findByRole("checkbox", { name: "Work, 1 open reminder" }));
    await user.press(screen.getByRole("button", { name: "Import 1 list" }));

    expect(await screen.findByText("1 reminder imported")).toBeOnTheScreen();
    expect(screen.getByText(/^1 reminder skipped/)).toBeOnTheScreen();
    expect(await device.getAll("task")).toMatchObject([{ title: "Milk" }]);
  });

  test("a denied permission offers the system's settings", async () => {
    const device = await createTestDevice();
    device.adapters.calendar.reminderStore.setState({ permission: "denied" });
    await renderApp(device, { path: "settings/import" });

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });
});

describe("Backup", () => {
  async function pickBackup(getBytes = (bytes: Uint8Array) => bytes) {
    const source = await createPhone();
    await addEveryEntityType(source);
    const device = await createPhone();
    device.adapters.backup.filesToPick.push(getBytes(await exportBackup(source)));
    const user = await renderApp(device, { path: "settings/backup" });
    await user.press(await screen.findByRole("button", { name: "Restore from a backup" }));
    return { device, user };
  }

  test("an export hands over a dated zip", async () => {
    const device = await createPhone();
    const user = await renderApp(device, { path: "settings/backup" });

    await user.press(await screen.findByRole("button", { name: "Export a backup" }));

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

    await user.press(await screen.findByRole("button", { name: "Cancel" }));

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

    await turnOn("Back up every day");

    expect(await screen.findByText(/^Today, 10:00/)).toBeOnTheScreen();
    expect(device.adapters.backup.destination.getState().files).toHaveLength(1);
  });
});
