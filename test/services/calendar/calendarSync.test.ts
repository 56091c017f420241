import { createAllDaySchedule } from "../../../src/domain/events/eventSchedule";
import { deleteEntity, updateEntity } from "../../../src/services/commands/entityCommands";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import {
  BIRTHDAY,
  createAllDayTiming,
  createSyncedDevice,
  getEntries,
  TRIP,
} from "../../calendar/calendarTestSupport";

describe("from the app to the calendar", () => {
  test("turning sync on writes the events to one calendar named Offhand", async () => {
    const { store, entry } = await createSyncedDevice();

    expect(store.getState().calendars).toMatchObject([{ id: entry.calendarId, name: "Offhand" }]);
    expect(entry).toMatchObject({
      title: "Dad away",
      timing: createAllDayTiming("2027-12-03", "2027-12-05"),
    });
  });

  test("syncing three times leaves one entry and one event", async () => {
    const { device, calendar } = await createSyncedDevice();

    for (let count = 0; count < 3; count += 1) await calendar.sync();

    expect(getEntries(device)).toHaveLength(1);
    expect(await device.getAll("event")).toHaveLength(1);
  });

  test("turning sync off and on leaves one entry", async () => {
    const { device, calendar, entry } = await createSyncedDevice();

    await calendar.setSyncEnabled(false);
    await calendar.setSyncEnabled(true);

    expect(getEntries(device)).toEqual([entry]);
  });

  test("an edit updates the entry and keeps its id", async () => {
    const { device, eventId, entry } = await createSyncedDevice();

    await device.runtime.executeCommand(updateEntity("event", eventId, { title: "Dad in Oslo" }));
    await device.runtime.reconcile();

    expect(getEntries(device)).toEqual([{ ...entry, title: "Dad in Oslo" }]);
  });

  test("deleting an event deletes its entry", async () => {
    const { device, eventId } = await createSyncedDevice();

    await device.runtime.executeCommand(deleteEntity("event", eventId));
    await device.runtime.reconcile();

    expect(getEntries(device)).toEqual([]);
  });

  test("undoing a deletion writes the entry again", async () => {
    const { device, eventId } = await createSyncedDevice();
    const undoChanges = await device.runtime.executeCommand(deleteEntity("event", eventId));
    await device.runtime.reconcile();

    await device.runtime.executeCommand(undoCommand(undoChanges));
    await device.runtime.reconcile();

    expect(getEntries(device)).toMatchObject([{ title: "Dad away" }]);
  });

  test("an event that was purged while sync was off does not come back from its entry", async () => {
    const { device, eventId, calendar } = await createSyncedDevice();
    await calendar.setSyncEnabled(false);
    await device.runtime.executeCommand(deleteEntity("event", eventId));
    device.adapters.clock.advanceMinutes(31 * 24 * 60);
    await device.runtime.purge.purgeExpired();

    await calendar.setSyncEnabled(true);

    expect(await device.get("event", eventId)).toBeUndefined();
    expect(getEntries(device)).toEqual([]);
  });

  test("a birthday is one yearly entry, and its later occurrences change nothing", async () => {
    const { device, calendar } = await createSyncedDevice(BIRTHDAY);

    await calendar.sync();

    expect(getEntries(device)).toMatchObject([
      { recurrence: "yearly", timing: createAllDayTiming("2019-03-16") },
    ]);
    expect(await device.getAll("event")).toMatchObject([BIRTHDAY]);
  });

  test("a birthday on 29 February is in the calendar on the 28th, and keeps its date in the app", async () => {
    const schedule = createAllDaySchedule("2020-02-29");
    const { device, calendar, entry } = await createSyncedDevice({ ...BIRTHDAY, schedule });

    await calendar.sync();

    expect(entry.timing).toEqual(createAllDayTiming("2020-02-28"));
    expect(await device.getAll("event")).toMatchObject([{ schedule }]);
  });

  test("an event that becomes a birthday has one yearly entry", async () => {
    const { device, eventId } = await createSyncedDevice();

    await device.runtime.executeCommand(updateEntity("event", eventId, { kind: "birthday" }));
    await device.runtime.reconcile();

    expect(getEntries(device)).toMatchObject([{ recurrence: "yearly" }]);
  });

  test("an event with no end time lasts an hour in the calendar, and keeps no end time in the app", async () => {
    const schedule = { ...createAllDaySchedule("2027-01-15"), startTime: "15:00" };
    const { device, calendar, entry } = await createSyncedDevice({ title: "Dentist", schedule });

    await calendar.sync();

    expect(entry.timing).toMatchObject({ endsAt: new Date("2027-01-15T16:00").toISOString() });
    expect(await device.getAll("event")).toMatchObject([{ schedule }]);
  });

  test("a sync does not read the events from before the synced years", async () => {
    const schedule = createAllDaySchedule("2015-06-06");
    const { device, calendar } = await createSyncedDevice({ title: "Wedding", schedule });
    await calendar.sync();
    const selectRows = jest.spyOn(device.adapters.connection, "selectRows");

    await calendar.sync();

    const rows = await Promise.all(selectRows.mock.results.map(({ value }) => value));
    expect(JSON.stringify(rows)).not.toContain("Wedding");
  });

  test("a commit without an event does not read the calendar", async () => {
    const { device, store } = await createSyncedDevice();
    const listEntries = jest.spyOn(store, "listEntries");

    await device.add("task", { title: "Buy milk" });
    await device.runtime.reconcile();

    expect(listEntries).not.toHaveBeenCalled();
  });
});

describe("from the calendar to the app", () => {
  test("a new entry becomes one event", async () => {
    const { device, store, calendar, entry } = await createSyncedDevice();
    await store.createEntry(
      entry.calendarId,
      { title: "Fair", timing: createAllDayTiming("2027-02-01"), recurrence: "none" },
      "",
    );

    await calendar.sync();
    await calendar.sync();

    expect(await device.getAll("event")).toMatchObject([
      TRIP,
      { title: "Fair", schedule: createAllDaySchedule("2027-02-01") },
    ]);
    expect(getEntries(device)).toHaveLength(2);
  });

  test("a moved entry moves its event on foreground", async () => {
    const { device, store, calendar, entry, eventId } = await createSyncedDevice();
    store.editEntry(entry.id, { timing: createAllDayTiming("2027-12-10", "2027-12-12") });

    await calendar.onForeground?.();

    expect(await device.get("event", eventId)).toMatchObject({
      kind: "trip",
      schedule: createAllDaySchedule("2027-12-10", "2027-12-12"),
    });
  });

  test("a deleted entry sends its event to Recently deleted", async () => {
    const { device, store, calendar, entry, eventId } = await createSyncedDevice();
    await store.deleteEntry(entry);

    await calendar.sync();

    expect((await device.get("event", eventId)).deletedAt).toBe(device.adapters.clock.getNow().toISOString());
  });

  test("a weekly series is left alone", async () => {
    const { device, store, calendar, entry } = await createSyncedDevice();
    await store.createEntry(
      entry.calendarId,
      { title: "Yoga", timing: createAllDayTiming("2027-02-01"), recurrence: "other" },
      "",
    );

    await calendar.sync();

    expect(await device.getAll("event")).toHaveLength(1);
    expect(getEntries(device)).toHaveLength(2);
  });

  test("a title over the app's limit is shortened in the app only", async () => {
    const { device, store, calendar, entry, eventId } = await createSyncedDevice();
    const title = "word ".repeat(60).trim();
    store.editEntry(entry.id, { title });
    await calendar.sync();

    await device.runtime.executeCommand(
      updateEntity("event", eventId, { schedule: createAllDaySchedule("2027-06-01") }),
    );
    await device.runtime.reconcile();

    expect((await device.get("event", eventId)).title).toHaveLength(199);
    expect(getEntries(device)).toMatchObject([{ title, timing: createAllDayTiming("2027-06-01") }]);
  });

  test("an event outside the synced years is not taken for deleted", async () => {
    const { device, calendar } = await createSyncedDevice({
      title: "Wedding",
      schedule: createAllDaySchedule("2015-06-06"),
    });

    await calendar.sync();

    expect(await device.getAll("event")).toHaveLength(1);
    expect(getEntries(device)).toHaveLength(1);
  });
});

describe("edits on both sides", () => {
  async function editOffline(fields, editCalendar) {
    const synced = await createSyncedDevice();
    await synced.calendar.setSyncEnabled(false);
    await synced.device.runtime.executeCommand(updateEntity("event", synced.eventId, fields));
    await editCalendar(synced);
    await synced.calendar.setSyncEnabled(true);
    return { events: await synced.device.getAll("event"), entries: getEntries(synced.device) };
  }

  test("a rename in the app and a move in the calendar are both kept", async () => {
    const timing = createAllDayTiming("2027-12-20");

    const { events, entries } = await editOffline({ title: "Dad in Oslo" }, ({ store, entry }) =>
      store.editEntry(entry.id, { timing }),
    );

    expect(events).toMatchObject([{ title: "Dad in Oslo", schedule: createAllDaySchedule("2027-12-20") }]);
    expect(entries).toMatchObject([{ title: "Dad in Oslo", timing }]);
  });

  test("the app's title wins when both renamed", async () => {
    const { events, entries } = await editOffline({ title: "Dad in Oslo" }, ({ store, entry }) =>
      store.editEntry(entry.id, { title: "Dad in Rome" }),
    );

    expect([...events, ...entries].map(({ title }) => title)).toEqual(["Dad in Oslo", "Dad in Oslo"]);
  });

  test("an event edited in the app survives the deletion of its entry", async () => {
    const { events, entries } = await editOffline({ title: "Dad in Oslo" }, ({ store, entry }) =>
      store.deleteEntry(entry),
    );

    expect([...events, ...entries].map(({ title }) => title)).toEqual(["Dad in Oslo", "Dad in Oslo"]);
  });
});
