import { deleteEntity, updateEntity } from "../../../src/services/commands/entityCommands";
import { getEntries, syncCalendars, TRIP } from "../../calendar/calendarTestSupport";
import { createHousehold, createSharingDevice } from "../../sharing/sharingDevices";
import { createTestAdapters } from "../../support/createTestAdapters";

// Alex's phone and tablet use one calendar account. They and Jo are members of the list that holds the event.
let phone, tablet, jo, eventId, store;

beforeEach(async () => {
  const household = await createHousehold();
  ({ alex: phone, jo } = household);
  const { calendar, clock } = phone.adapters;
  store = calendar.calendarStore;
  tablet = await createSharingDevice(household.server, {
    adapters: { ...createTestAdapters(), calendar, clock },
  });
  await tablet.join(household.invite);
  eventId = await phone.add("event", { ...TRIP, listId: phone.listId });
  await syncShares();
  for (const { runtime } of [phone, tablet]) await runtime.calendar.setSyncEnabled(true);
  await syncShares();
  advanceClocks();
});

async function syncShares() {
  for (const device of [jo, phone, tablet, jo, phone]) await device.sync();
}

async function syncEverything() {
  await syncShares();
  await syncCalendars(phone, tablet, phone);
  await syncShares();
}

function advanceClocks() {
  for (const { adapters } of [phone, jo]) adapters.clock.advanceMinutes(5);
}

async function editEvent(device, fields) {
  await device.run(updateEntity("event", eventId, fields));
  await device.sync();
  advanceClocks();
}

function renameEntry(title: string, { reportsModifiedAt = true } = {}) {
  const modifiedAt = reportsModifiedAt ? phone.adapters.clock.getNow().toISOString() : undefined;
  store.editEntry(getEntries(phone)[0].id, { title, modifiedAt });
  advanceClocks();
}

/** Returns the distinct titles of the event on the three devices and of its entry. */
async function getTitles() {
  const events = await Promise.all([phone, tablet, jo].map((device) => device.get("event", eventId)));
  return [...new Set([...events, ...getEntries(phone)].map(({ title }) => title))];
}

describe.each([
  ["iOS", { reportsModifiedAt: true }],
  ["Android", { reportsModifiedAt: false }],
])("an edit in the calendar, on %s", (_platform, options) => {
  test("reaches the other members", async () => {
    renameEntry("Dad in Rome", options);

    await syncCalendars(phone);
    await syncEverything();

    expect(await getTitles()).toEqual(["Dad in Rome"]);
  });

  test("loses to a member's later edit, although the app reads it afterwards", async () => {
    renameEntry("Dad in Rome", options);
    await editEvent(jo, { title: "Dad in Oslo" });

    await syncCalendars(phone);
    await syncEverything();

    expect(await getTitles()).toEqual(["Dad in Oslo"]);
  });

  test("wins over a member's earlier write of the same value", async () => {
    await editEvent(jo, { title: TRIP.title });
    await syncEverything();
    renameEntry("Dad in Rome", options);

    await syncCalendars(phone);
    await syncEverything();

    expect(await getTitles()).toEqual(["Dad in Rome"]);
  });
});

test("an edit in the calendar wins over a member's earlier edit that the device has not pulled", async () => {
  await editEvent(jo, { title: "Dad in Oslo" });
  renameEntry("Dad in Rome");

  await syncCalendars(phone);
  await syncEverything();

  expect(await getTitles()).toEqual(["Dad in Rome"]);
});

test("one device's edit that reaches the other through the calendar loses to a member's later edit", async () => {
  await editEvent(phone, { title: "Dad in Rome" });
  await editEvent(jo, { title: "Dad in Oslo" });

  await syncCalendars(tablet);
  await syncEverything();

  expect(await getTitles()).toEqual(["Dad in Oslo"]);
});

test("deleting the entry deletes the event for the other members", async () => {
  await store.deleteEntry(getEntries(phone)[0]);

  await syncEverything();

  expect(await jo.getAll("event")).toEqual([]);
});

describe("an event that the phone moves out of the list", () => {
  test.each([
    ["the list", () => tablet.sync()],
    ["the calendar", () => syncCalendars(tablet)],
  ])("stays on the phone when the tablet first syncs %s", async (_source, syncTablet) => {
    await editEvent(phone, { listId: null });

    await syncTablet();
    await syncEverything();

    expect(await phone.getAll("event")).toMatchObject([{ id: eventId, listId: null }]);
    expect(getEntries(phone)).toHaveLength(1);
  });

  test("stays on the phone when the tablet deleted its entry before the phone's sync", async () => {
    await phone.runtime.calendar.setSyncEnabled(false);
    await editEvent(phone, { listId: null });
    await tablet.sync();

    await phone.runtime.calendar.setSyncEnabled(true);
    await syncCalendars(tablet, phone);

    expect(await phone.getAll("event")).toMatchObject([{ id: eventId }]);
  });

  test("keeps its later title from the members when the tablet first syncs the calendar", async () => {
    await editEvent(phone, { listId: null });
    await editEvent(phone, { title: "Surprise for Jo" });

    await syncCalendars(tablet);
    await syncEverything();

    expect(await jo.get("event", eventId)).toMatchObject({ title: TRIP.title });
    expect(await phone.get("event", eventId)).toMatchObject({ title: "Surprise for Jo" });
  });

  test("keeps a second edit from the members while the tablet reaches only the calendar", async () => {
    await editEvent(phone, { listId: null });
    await syncCalendars(tablet);
    await editEvent(phone, { title: "Surprise for Jo" });

    await syncCalendars(tablet);
    await syncEverything();

    expect(await jo.get("event", eventId)).toMatchObject({ title: TRIP.title });
  });

  test("comes back to the tablet from the calendar, in no list, after the purge", async () => {
    await editEvent(phone, { listId: null });
    await syncEverything();

    await tablet.runtime.purge.purgeExpired();
    await syncEverything();

    expect(await tablet.getAll("event")).toMatchObject([{ id: eventId, listId: null }]);
    expect(await jo.getAll("event")).toEqual([]);
  });

  test("is on each device once after it is moved back", async () => {
    await editEvent(phone, { listId: null });
    await syncEverything();

    await editEvent(phone, { listId: phone.listId });
    await syncEverything();

    for (const device of [phone, tablet, jo]) expect(await device.getAll("event")).toHaveLength(1);
    expect(getEntries(phone)).toHaveLength(1);
  });

  test("loses its entry when the phone deletes it", async () => {
    await editEvent(phone, { listId: null });
    await syncEverything();

    await phone.run(deleteEntity("event", eventId));
    await syncEverything();

    expect(getEntries(phone)).toEqual([]);
  });
});

describe.each([
  ["source", "target", "calendar"],
  ["source", "calendar", "target"],
  ["target", "source", "calendar"],
  ["target", "calendar", "source"],
  ["calendar", "source", "target"],
  ["calendar", "target", "source"],
])("an event moved to another shared list, when the tablet syncs the %s, %s and %s", (...syncOrder) => {
  beforeEach(async () => {
    const { sharedId: sourceId } = (await phone.getSummary()).membership;
    const listId = await phone.add("list", { name: "Trips", color: "blue", sortIndex: 1 });
    const invite = await phone.share(listId);
    await tablet.join(invite);
    await editEvent(phone, { listId });

    for (const name of syncOrder) {
      if (name === "calendar") await tablet.runtime.calendar.sync();
      else await tablet.actions.syncShare(name === "source" ? sourceId : invite.sharedId);
      await tablet.runtime.reconcile();
    }
    await syncEverything();
  });

  test("is on each device once, with one entry", async () => {
    await tablet.runtime.purge.purgeExpired();
    await syncEverything();

    for (const device of [phone, tablet]) expect(await device.getAll("event")).toHaveLength(1);
    expect(getEntries(phone)).toHaveLength(1);
  });

  test("loses its entry when the tablet deletes it", async () => {
    const [event] = await tablet.getAll("event");

    await tablet.run(deleteEntity("event", event.id));
    await syncEverything();

    for (const device of [phone, tablet]) expect(await device.getAll("event")).toEqual([]);
    expect(getEntries(phone)).toEqual([]);
  });

  test("takes an edit in the calendar, which the first list's members do not get", async () => {
    renameEntry("Dad in Rome");

    await syncCalendars(tablet);
    await syncEverything();

    expect(await tablet.getAll("event")).toMatchObject([{ title: "Dad in Rome" }]);
    expect(await jo.get("event", eventId)).toMatchObject({ title: TRIP.title });
  });
});

test("an event that another member moves out of the list loses its entry", async () => {
  await editEvent(jo, { listId: null });

  await syncEverything();

  expect(getEntries(phone)).toEqual([]);
});
