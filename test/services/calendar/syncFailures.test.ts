import { deleteEntity } from "../../../src/services/commands/entityCommands";
import { restoreEntity } from "../../../src/services/deletion/restoreEntity";
import { exportBackup, restoreBackup } from "../../backup/backupTestSupport";
import { BIRTHDAY, createSyncedDevice, getEntries, TRIP } from "../../calendar/calendarTestSupport";
import { createTestAdapters } from "../../support/createTestAdapters";
import { createTestDevice } from "../../support/createTestDevice";

test("a denied permission leaves sync off, with the reason", async () => {
  const device = await createTestDevice();
  device.adapters.calendar.calendarStore.setState({ permission: "denied" });

  await device.runtime.calendar.setSyncEnabled(true);

  expect(await device.runtime.calendar.getSettings()).toMatchObject({
    isSyncEnabled: false,
    problem: "permissionDenied",
  });
});

test("a permission that is revoked later turns sync off", async () => {
  const { store, calendar } = await createSyncedDevice();
  store.setState({ permission: "denied" });

  await calendar.sync();

  expect(await calendar.getSettings()).toMatchObject({ isSyncEnabled: false, problem: "permissionDenied" });
});

test("a calendar that vanishes deletes no event", async () => {
  const { device, store, calendar, entry } = await createSyncedDevice();
  store.removeCalendar(entry.calendarId);

  await calendar.sync();

  expect(await device.getAll("event")).toHaveLength(1);
  expect(await calendar.getSettings()).toMatchObject({ isSyncEnabled: false, problem: "calendarRemoved" });
});

test("turning sync on after the calendar vanished makes it again", async () => {
  const { device, store, calendar, entry } = await createSyncedDevice();
  store.removeCalendar(entry.calendarId);

  await calendar.setSyncEnabled(true);

  expect(await device.getAll("event")).toHaveLength(1);
  expect(getEntries(device)).toMatchObject([{ title: "Dad away" }]);
});

test("a hidden calendar deletes no event", async () => {
  const { device, store, calendar } = await createSyncedDevice();
  store.setState({ calendars: [{ ...store.getState().calendars[0], isVisible: false }] });

  await calendar.sync();

  expect(await device.getAll("event")).toHaveLength(1);
  expect(await calendar.getSettings()).toMatchObject({ isSyncEnabled: true, problem: "calendarHidden" });
});

test("a calendar that lost all its entries is filled again", async () => {
  const { device, store, calendar } = await createSyncedDevice();
  await device.add("event", TRIP);
  await device.add("event", TRIP);
  await device.runtime.reconcile();
  store.setState({ entries: [] });

  await calendar.sync();

  expect(await device.getAll("event")).toHaveLength(3);
  expect(getEntries(device)).toHaveLength(3);
});

test("an entry whose id changed stays with its event", async () => {
  const { device, store, calendar, entry, eventId } = await createSyncedDevice();
  store.editEntry(entry.id, { id: "reassigned" });

  await calendar.sync();

  expect(await device.getAll("event")).toMatchObject([{ id: eventId, calendarEventId: "reassigned" }]);
  expect(getEntries(device)).toHaveLength(1);
});

test("an entry that was written before a failure is not written twice", async () => {
  const { device, store, calendar } = await createSyncedDevice();
  const { createEntry } = store;
  jest.spyOn(store, "createEntry").mockImplementationOnce(async (...parameters) => {
    await createEntry(...parameters);
    throw new Error("The reply was lost.");
  });
  await device.add("event", BIRTHDAY);
  await device.runtime.reconcile();

  await calendar.sync();

  expect(getEntries(device)).toHaveLength(2);
  expect((await calendar.getSettings()).problem).toBeNull();
});

test("an entry that cannot be deleted does not make sync run without end", async () => {
  const { device, store, calendar, eventId } = await createSyncedDevice();
  store.deleteEntry = async () => undefined;
  await device.runtime.executeCommand(deleteEntity("event", eventId));
  await device.runtime.reconcile();
  const onCommit = jest.fn();
  device.runtime.commits.subscribe(onCommit);

  await calendar.sync();

  expect(onCommit).not.toHaveBeenCalled();
});

test("after a reinstall, syncing and then restoring a backup leaves one complete event", async () => {
  const { device, eventId } = await createSyncedDevice({ ...TRIP, person: "Dad" });
  const backup = await exportBackup(device);
  device.runtime.stop();
  const reinstalled = await createTestDevice({
    ...createTestAdapters(),
    calendar: device.adapters.calendar,
  });

  await reinstalled.runtime.calendar.setSyncEnabled(true);
  await restoreBackup(reinstalled, backup);
  await reinstalled.runtime.reconcile();

  expect(await reinstalled.getAll("event")).toMatchObject([{ ...TRIP, id: eventId, person: "Dad" }]);
  expect(getEntries(reinstalled)).toHaveLength(1);
});

test("the events that a failed sync did not reach are written by the next", async () => {
  const { device, store, calendar } = await createSyncedDevice();
  await calendar.setSyncEnabled(false);
  for (const title of ["Fair", "Concert"]) await device.add("event", { ...TRIP, title });
  jest.spyOn(store, "createEntry").mockRejectedValueOnce(new Error("The calendar is busy."));
  await calendar.setSyncEnabled(true);

  await calendar.sync();

  expect(getEntries(device).map(({ title }) => title)).toEqual(["Dad away", "Fair", "Concert"]);
});

test("a restored event does not take over the entry that a new calendar gave its earlier entry id", async () => {
  const { device, store, calendar, entry, eventId } = await createSyncedDevice();
  await device.runtime.executeCommand(deleteEntity("event", eventId));
  await device.runtime.reconcile();
  store.removeCalendar(entry.calendarId);
  store.setState({ nextId: 1 });
  await calendar.setSyncEnabled(true);
  await device.add("event", { ...TRIP, title: "Fair" });
  await device.runtime.reconcile();

  await device.runtime.executeCommand(restoreEntity({ entityType: "event", entityId: eventId }));
  await device.runtime.reconcile();

  expect(getEntries(device).map(({ title }) => title)).toEqual(["Fair", "Dad away"]);
});
