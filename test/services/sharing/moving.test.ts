import { DISCARDED_AT } from "../../../src/domain/changes";
import { INBOX_ID } from "../../../src/domain/newEntities";
import { deleteEntity, updateEntity } from "../../../src/services/commands/entityCommands";
import { moveTask } from "../../../src/services/commands/taskEdits";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import { addAttachment } from "../../backup/backupTestSupport";
import { createHousehold } from "../../sharing/sharingDevices";

let alex, jo, milkId, syncAll;

beforeEach(async () => {
  ({ alex, jo, milkId, syncAll } = await createHousehold());
});

describe("a task moved out of a shared list", () => {
  test("disappears for the other members, with its subtasks", async () => {
    await alex.add("task", { title: "Oat", listId: alex.listId, parentTaskId: milkId });
    await syncAll();
    await alex.run(moveTask(milkId, INBOX_ID));
    await syncAll();
    expect(await jo.getAll("task")).toEqual([]);
    expect(await jo.get("task", milkId)).toMatchObject({ deletedAt: DISCARDED_AT });
    expect(await alex.getTitles(INBOX_ID)).toEqual(["Milk", "Oat"]);
  });

  test("sends nothing more", async () => {
    await alex.run(moveTask(milkId, INBOX_ID));
    await alex.run(updateEntity("task", milkId, { title: "Secret" }));
    await syncAll();
    expect(JSON.stringify(alex.link.requests)).not.toContain("Secret");
  });

  test("withdraws what was still queued", async () => {
    alex.link.isOffline = true;
    await alex.run(moveTask(await alex.add("task", { title: "Secret", listId: alex.listId }), INBOX_ID));
    await syncAll();
    expect(JSON.stringify(alex.link.requests)).not.toContain("Secret");
  });

  test("is not changed by another member's late edit", async () => {
    await alex.run(moveTask(milkId, INBOX_ID));
    jo.adapters.clock.advanceMinutes(1);
    await jo.run(updateEntity("task", milkId, { title: "Late" }));
    await syncAll();
    expect(await alex.getAll("task")).toMatchObject([{ title: "Milk", listId: INBOX_ID }]);
  });

  test("stays restorable for a member who attached a file to it", async () => {
    await addAttachment(jo, milkId, "receipt.txt", new Uint8Array(1));
    await alex.run(moveTask(milkId, INBOX_ID));
    await syncAll();
    expect(await jo.get("task", milkId)).toMatchObject({
      deletedAt: jo.adapters.clock.getNow().toISOString(),
    });
  });

  test("comes back with both members' edits when it is moved back", async () => {
    jo.link.isOffline = true;
    await jo.run(updateEntity("task", milkId, { priority: "high" }));
    await alex.run(moveTask(milkId, INBOX_ID));
    await alex.run(updateEntity("task", milkId, { title: "Oat milk" }));
    await syncAll();
    await alex.run(moveTask(milkId, alex.listId));
    await syncAll();
    const expected = [{ id: milkId, title: "Oat milk", priority: "high" }];
    expect(await alex.getAll("task")).toMatchObject(expected);
    expect(await jo.getAll("task")).toMatchObject(expected);
  });

  test("stays private when another member revives it, who gets a separate task", async () => {
    jo.link.isOffline = true;
    jo.adapters.clock.advanceMinutes(1);
    await jo.run(undoCommand(await jo.run(deleteEntity("task", milkId))));
    await alex.run(moveTask(milkId, INBOX_ID));
    await alex.run(updateEntity("task", milkId, { title: "Secret" }));
    await syncAll();
    expect(await alex.getTitles(INBOX_ID)).toEqual(["Secret"]);
    expect(await alex.getTitles(alex.listId)).toEqual(["Milk"]);
  });
});

test("a task moved into a shared list appears with all its fields", async () => {
  const taskId = await alex.add("task", { title: "Eggs", notes: "A dozen", priority: "low" });
  await alex.run(moveTask(taskId, alex.listId));
  await syncAll();
  expect(await jo.get("task", taskId)).toMatchObject({
    listId: jo.listId,
    notes: "A dozen",
    priority: "low",
  });
});

test.each([
  ["the old list first", (sharedIds) => sharedIds],
  ["the new list first", (sharedIds) => [...sharedIds].reverse()],
])("a task moved between two shared lists ends up in one, pulling %s", async (_order, sort) => {
  const listId = await alex.add("list", { name: "Market", sortIndex: 1 });
  const joListId = await jo.join(await alex.share(listId));
  await alex.run(moveTask(milkId, listId));
  await alex.sync();
  const summaries = [await jo.getSummary(jo.listId), await jo.getSummary(joListId)];
  for (const { membership } of sort(summaries)) await jo.actions.syncShare(membership.sharedId);
  const tasks = await jo.getAll("task");
  expect(tasks).toMatchObject([{ title: "Milk", listId: joListId }]);

  await jo.run(updateEntity("task", tasks[0].id, { title: "Oat milk" }));
  await syncAll();
  expect(await alex.getAll("task")).toMatchObject([{ id: milkId, title: "Oat milk", listId }]);
});
