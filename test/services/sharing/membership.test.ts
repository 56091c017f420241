import { INBOX_ID } from "../../../src/domain/newEntities";
import { parseInvite } from "../../../src/domain/sharing/invite";
import { deleteEntity, updateEntity, writeChanges } from "../../../src/services/commands/entityCommands";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import { createHousehold, createSharingDevice, startSharingServer } from "../../sharing/sharingDevices";

const MINUTES_PER_DAY = 24 * 60;

let alex, jo, milkId, sharedId, invite, server, syncAll;

beforeEach(async () => {
  ({ alex, jo, milkId, sharedId, invite, server, syncAll } = await createHousehold());
});

const getMemberNames = async (device) =>
  (await device.getSummary()).membership.members.map(({ displayName }) => displayName);

test("someone who never shares makes no request and has no background task", async () => {
  const device = await createSharingDevice(await startSharingServer(), { allowsStreams: true });
  await device.add("task", { title: "Milk" });
  await device.actions.setNotify(false);
  await device.runtime.sharing.catchUp();
  expect(device.link.requests).toEqual([]);
  expect(device.adapters.sharing.isBackgroundSyncEnabled).toBe(false);
});

test("Inbox cannot be shared", async () => {
  await expect(alex.actions.shareList(INBOX_ID, "Alex")).rejects.toThrow("Inbox can’t be shared.");
});

test("the share ID is in no URL, body, invite, database row or other member's data", async () => {
  const shareId = await alex.runtime.sharing.preferences.getShareId();
  const requests = alex.link.requests.map(({ path, body }) => ({ path, body }));
  const rows = await alex.adapters.connection.selectRows("SELECT * FROM shares");
  expect(JSON.stringify([requests, rows, await alex.getSummary(), await jo.getSummary()])).not.toContain(
    shareId,
  );
});

describe("leaving", () => {
  test("sends what is queued, and keeps a private copy", async () => {
    jo.link.isOffline = true;
    await jo.add("task", { title: "Eggs", listId: jo.listId });
    await jo.sync();
    jo.link.isOffline = false;
    await jo.actions.endMembership(sharedId);
    await syncAll();
    expect(await getMemberNames(alex)).toEqual(["Alex"]);
    expect(await alex.getTitles(alex.listId)).toEqual(["Eggs", "Milk"]);
    expect(await jo.get("list", jo.listId)).toMatchObject({ sharedId: null, deletedAt: null });
    expect(jo.adapters.sharing.isBackgroundSyncEnabled).toBe(false);
  });

  test("offline is refused, and the list stays shared", async () => {
    jo.link.isOffline = true;
    await expect(jo.actions.endMembership(sharedId)).rejects.toThrow("offline");
    expect(await jo.get("list", jo.listId)).toMatchObject({ sharedId });
  });

  test("and joining again makes a new list, and the private copy stays private", async () => {
    await jo.actions.endMembership(sharedId);
    await jo.run(updateEntity("task", milkId, { title: "Secret" }));
    const listId = await jo.join(invite);
    await syncAll();
    expect(await jo.getTitles(listId)).toEqual(["Milk"]);
    expect(await jo.getTitles(jo.listId)).toEqual(["Secret"]);
    expect(await alex.getTitles(alex.listId)).toEqual(["Milk"]);
  });
});

test("a proxy's 403 does not count as having stopped sharing", async () => {
  server.faults.failureStatus = 403;
  await expect(alex.actions.endMembership(sharedId)).rejects.toThrow("isn’t available");
  expect(await alex.get("list", alex.listId)).toMatchObject({ sharedId });
});

describe("losing access", () => {
  test("trying again says when the list is still not shared", async () => {
    await alex.actions.endMembership(sharedId);
    await expect(jo.actions.retrySync(sharedId)).rejects.toThrow("still not shared");
  });

  test.each([401, 403, 404])(
    "after a %d the list keeps its tasks and queued edits, and can try again",
    async (status) => {
      server.faults.failureStatus = status;
      await jo.add("task", { title: "Eggs", listId: jo.listId });
      await jo.sync();
      expect(await jo.getSummary()).toMatchObject({ status: "revoked", queuedCount: 1 });
      expect(await jo.getTitles(jo.listId)).toEqual(["Eggs", "Milk"]);

      server.faults.failureStatus = null;
      await jo.actions.retrySync(sharedId);
      await alex.sync();
      expect(await jo.getSummary()).toMatchObject({ status: "upToDate" });
      expect(await alex.getTitles(alex.listId)).toEqual(["Eggs", "Milk"]);
    },
  );

  test("a revoked list makes no request by itself", async () => {
    await alex.actions.endMembership(sharedId);
    await jo.sync();
    jo.link.requests.length = 0;
    await jo.add("task", { title: "Eggs", listId: jo.listId });
    await jo.runtime.reconcile();
    await jo.runtime.sharing.catchUp();
    expect(jo.link.requests).toEqual([]);
  });

  test("a removed member who is invited again resumes the same list", async () => {
    await alex.actions.removeMember(sharedId, (await jo.getSummary()).membership.memberId);
    await jo.add("task", { title: "Eggs", listId: jo.listId });
    await jo.sync();
    expect(await jo.actions.checkInvite(invite)).toEqual({ status: "invalid" });
    expect(await jo.join(parseInvite((await alex.getSummary()).inviteLink))).toBe(jo.listId);
    await syncAll();
    expect(await alex.getTitles(alex.listId)).toEqual(["Eggs", "Milk"]);
  });
});

describe("deleting a shared list", () => {
  async function deleteListAndWait(device) {
    const undoChanges = await device.run(deleteEntity("list", device.listId));
    device.adapters.clock.advanceMinutes(1);
    await syncAll();
    await syncAll();
    return undoChanges;
  }

  test("as a member leaves it, and the others keep their tasks", async () => {
    await deleteListAndWait(jo);
    expect(await getMemberNames(alex)).toEqual(["Alex"]);
    expect(await alex.getTitles(alex.listId)).toEqual(["Milk"]);
  });

  test("as the owner stops sharing, and the others keep their tasks", async () => {
    await deleteListAndWait(alex);
    expect(await jo.getSummary()).toMatchObject({ status: "revoked" });
    expect(await jo.getTitles(jo.listId)).toEqual(["Milk"]);
  });

  test("and restoring it later gives a private list", async () => {
    await jo.run(writeChanges(await deleteListAndWait(jo)));
    expect(await jo.get("list", jo.listId)).toMatchObject({ sharedId: null, deletedAt: null });
  });

  test("and undoing keeps it shared, with what happened meanwhile", async () => {
    await alex.run(deleteEntity("task", milkId));
    await alex.add("task", { title: "Eggs", listId: alex.listId });
    jo.adapters.clock.advanceMinutes(1);
    const undoChanges = await jo.run(deleteEntity("list", jo.listId));
    await syncAll();
    await jo.run(undoCommand(undoChanges));
    await syncAll();
    expect(await jo.getTitles(jo.listId)).toEqual(["Eggs"]);
    expect(await alex.getTitles(alex.listId)).toEqual(["Eggs"]);
  });
});

describe("a purged task", () => {
  beforeEach(async () => {
    jo.link.isOffline = true;
    await alex.run(deleteEntity("task", milkId));
    await alex.sync();
    for (const device of [alex, jo]) device.adapters.clock.advanceMinutes(40 * MINUTES_PER_DAY);
    await alex.runtime.purge.purgeExpired();
    expect(await alex.get("task", milkId)).toBeUndefined();
  });

  test("is not revived by an edit pushed on day 40", async () => {
    await jo.run(updateEntity("task", milkId, { title: "Oat milk" }));
    await syncAll();
    expect(await alex.get("task", milkId)).toBeUndefined();
    expect(await jo.getAll("task")).toEqual([]);
  });

  test("does not reach a member who joins later", async () => {
    const sam = await createSharingDevice(server);
    await sam.join(invite, "Sam");
    expect(await sam.get("task", milkId)).toBeUndefined();
  });
});
