import { deleteEntity } from "../../../src/services/commands/entityCommands";
import { restoreEntity } from "../../../src/services/deletion/restoreEntity";
import { createSyncedDevice, getEntries, syncCalendars, TRIP } from "../../calendar/calendarTestSupport";
import { createHousehold, createSharingDevice } from "../../sharing/sharingDevices";
import { createTestAdapters } from "../../support/createTestAdapters";
import { createTestDevice } from "../../support/createTestDevice";

describe("two devices on one calendar account", () => {
  test("an event that one restores is not deleted again by the other", async () => {
    const { device: phone, eventId } = await createSyncedDevice();
    const { calendar, clock } = phone.adapters;
    const tablet = await createTestDevice({ ...createTestAdapters(), calendar, clock });
    await tablet.runtime.calendar.setSyncEnabled(true);
    await phone.runtime.executeCommand(deleteEntity("event", eventId));
    await syncCalendars(phone, tablet);
    clock.advanceMinutes(1);

    await phone.runtime.executeCommand(restoreEntity({ entityType: "event", entityId: eventId }));
    await syncCalendars(phone, tablet, phone);

    expect(await phone.getAll("event")).toMatchObject([{ id: eventId }]);
    expect(await tablet.getAll("event")).toMatchObject([{ id: eventId }]);
  });

  test("an event that arrived from the calendar is not added again by joining its list", async () => {
    const { alex: phone, server, invite } = await createHousehold();
    const eventId = await phone.add("event", { ...TRIP, person: "Dad", listId: phone.listId });
    await phone.runtime.calendar.setSyncEnabled(true);
    await phone.sync();
    const adapters = { ...createTestAdapters(), calendar: phone.adapters.calendar };
    const tablet = await createSharingDevice(server, { adapters });
    await tablet.runtime.calendar.setSyncEnabled(true);

    const listId = await tablet.join(invite);

    expect(await tablet.getAll("event")).toMatchObject([{ ...TRIP, id: eventId, person: "Dad", listId }]);
    expect(getEntries(tablet)).toHaveLength(1);
  });

  test("a shared event that both wrote to the calendar ends up with one entry", async () => {
    const { alex: phone, jo: tablet, syncAll } = await createHousehold();
    const phoneStore = phone.adapters.calendar.calendarStore;
    const tabletStore = tablet.adapters.calendar.calendarStore;
    for (const { runtime } of [phone, tablet]) await runtime.calendar.setSyncEnabled(true);
    tabletStore.setState({ nextId: 100 });
    tablet.adapters.clock.advanceMinutes(1);
    await phone.add("event", { ...TRIP, listId: phone.listId });
    await syncAll();

    const entries = [...getEntries(phone), ...getEntries(tablet)];
    for (const store of [phoneStore, tabletStore]) store.setState({ entries });
    await syncCalendars(phone, tablet);

    expect(getEntries(tablet)).toEqual([entries[0]]);
    expect(getEntries(phone)).toContain(entries[0]);
  });
});
