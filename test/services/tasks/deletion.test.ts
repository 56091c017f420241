import { selectFieldTimestamps } from "../../../src/database/entityVersions";
import { claimAction } from "../../../src/database/handledActions";
import { selectDeletedItems } from "../../../src/database/queries/deletedItems";
import { createAllDaySchedule } from "../../../src/domain/events/eventSchedule";
import { createEntityChange, INBOX_ID } from "../../../src/domain/newEntities";
import { getRetentionCutoff } from "../../../src/domain/retention";
import { deleteEntity, writeChanges } from "../../../src/services/commands/entityCommands";
import { completeTask } from "../../../src/services/commands/taskCompletion";
import { discardEntity, restoreEntity } from "../../../src/services/deletion/restoreEntity";
import { TODAY } from "../../support/createTestAdapters";
import { createTestDevice, type TestDevice } from "../../support/createTestDevice";

const DAY_MINUTES = 24 * 60;
const PHOTO = {
  kind: "photo",
  fileName: "Wall.jpg",
  relativePath: "wall.jpg",
  mimeType: "image/jpeg",
  sizeBytes: 10,
};

let device: TestDevice;
/** One entity of each type, by name. All but the note are in the list. */
let references;

beforeEach(async () => {
  device = await createTestDevice();
  const add = async (entityType, fields) => ({ entityType, entityId: await device.add(entityType, fields) });
  const list = await add("list", { name: "Home", sortIndex: 0 });
  const listId = list.entityId;
  const task = await add("task", { title: "Paint", listId });
  references = {
    list,
    task,
    subtask: await add("task", { title: "Buy brushes", listId, parentTaskId: task.entityId }),
    question: await add("question", { text: "Which color?", listId, taskId: task.entityId }),
    event: await add("event", { title: "Painter", listId, schedule: createAllDaySchedule(TODAY) }),
    attachment: await add("attachment", { ...PHOTO, ownerType: "task", ownerId: task.entityId }),
    note: await add("note", { title: "Colors" }),
  };
});

const execute = (command) => device.runtime.executeCommand(command);
const getEntity = (name) => device.get(references[name].entityType, references[name].entityId);

/** Deletes the entities one minute apart. */
async function deleteInOrder(...names) {
  for (const name of names) {
    device.adapters.clock.advanceMinutes(1);
    await execute(deleteEntity(references[name].entityType, references[name].entityId));
  }
}

async function getDeletedTitles() {
  const cutoff = getRetentionCutoff(device.adapters.clock.getNow());
  const items = await device.runtime.database.read((reader) =>
    selectDeletedItems(reader, cutoff, { limit: 50, offset: 0 }),
  );
  return items.map((item) => item.title);
}

describe("Recently deleted", () => {
  test("lists every type, latest first", async () => {
    await deleteInOrder("attachment", "question", "subtask", "event", "note", "list");

    expect(await getDeletedTitles()).toEqual([
      "Home",
      "Colors",
      "Painter",
      "Buy brushes",
      "Which color?",
      "Wall.jpg",
    ]);
  });

  test("lists a parent without the children deleted with it", async () => {
    await deleteInOrder("list");

    expect(await getDeletedTitles()).toEqual(["Home"]);
  });

  test("names an untitled note by its first line", async () => {
    const blocks = [{ type: "paragraph", text: "Door code 4417", boldRanges: [], checked: false }];
    await execute(deleteEntity("note", await device.add("note", { blocks })));

    expect(await getDeletedTitles()).toEqual(["Door code 4417"]);
  });
});

describe("restoring", () => {
  test("a list brings back everything in it", async () => {
    await deleteInOrder("list");

    await execute(restoreEntity(references.list));

    const entities = await Promise.all(Object.keys(references).map(getEntity));
    expect(entities.filter((entity) => entity.deletedAt !== null)).toEqual([]);
  });

  test("a list leaves a task that was deleted earlier", async () => {
    await deleteInOrder("task", "list");

    await execute(restoreEntity(references.list));

    expect(await getDeletedTitles()).toEqual(["Paint"]);
  });

  test.each([
    ["task", "list", { listId: INBOX_ID }],
    ["subtask", "list", { listId: INBOX_ID, parentTaskId: null }],
    ["subtask", "task", { parentTaskId: null }],
    ["question", "list", { listId: INBOX_ID, taskId: null }],
    ["question", "task", { taskId: null }],
    ["event", "list", { listId: null }],
  ])("a %s whose %s is gone sets %j", async (name, parentName, expected) => {
    await deleteInOrder(name, parentName);

    await execute(restoreEntity(references[name]));

    expect(await getEntity(name)).toMatchObject({ deletedAt: null, ...expected });
  });

  test("a task into Inbox takes its subtask and question along", async () => {
    await deleteInOrder("task", "list");

    await execute(restoreEntity(references.task));

    expect([await getEntity("subtask"), await getEntity("question")]).toMatchObject(
      Array(2).fill({ deletedAt: null, listId: INBOX_ID }),
    );
  });

  test("an open subtask reopens its completed parent", async () => {
    await deleteInOrder("subtask");
    await execute(completeTask(references.task.entityId));

    await execute(restoreEntity(references.subtask));

    expect(await getEntity("task")).toMatchObject({ status: "open" });
  });

  test("an attachment brings its deleted task back", async () => {
    await deleteInOrder("attachment", "task");

    await execute(restoreEntity(references.attachment));

    expect(await getEntity("task")).toMatchObject({ deletedAt: null });
  });

  test("an attachment whose task is purged gets a task in Inbox", async () => {
    await deleteInOrder("attachment", "task");
    await execute(discardEntity(references.task));
    await device.runtime.purge.purgeExpired();

    await execute(restoreEntity(references.attachment));

    const { ownerId } = await getEntity("attachment");
    expect(await device.get("task", ownerId)).toMatchObject({
      title: "Wall.jpg",
      listId: INBOX_ID,
      deletedAt: null,
    });
  });
});

describe("the purge", () => {
  async function purgeAfter(minuteCount) {
    device.adapters.clock.advanceMinutes(minuteCount);
    await device.runtime.purge.purgeExpired();
  }

  test("keeps an entity until its 30 days are over", async () => {
    await deleteInOrder("list");

    await purgeAfter(30 * DAY_MINUTES - 1);

    expect(await getDeletedTitles()).toEqual(["Home"]);
  });

  test("removes every type after 30 days", async () => {
    await deleteInOrder("list", "note");

    await purgeAfter(30 * DAY_MINUTES);

    expect((await Promise.all(Object.keys(references).map(getEntity))).filter(Boolean)).toEqual([]);
  });

  test("keeps what is not deleted", async () => {
    await deleteInOrder("subtask");

    await purgeAfter(30 * DAY_MINUTES);

    expect(await device.getAll("task")).toMatchObject([{ title: "Paint" }]);
  });

  test("removes the field timestamps", async () => {
    await deleteInOrder("note");

    await purgeAfter(30 * DAY_MINUTES);

    const timestampsById = await device.runtime.database.read((reader) =>
      selectFieldTimestamps(reader, "note", [references.note.entityId]),
    );
    expect(timestampsById.size).toBe(0);
  });

  test("removes more entities than fit in one batch", async () => {
    const fields = { title: "Tile", listId: references.list.entityId };
    const now = device.adapters.clock.getNow();
    await execute(
      writeChanges(
        Array.from({ length: 1_200 }, (_, index) => createEntityChange("task", `task-${index}`, fields, now)),
      ),
    );
    await deleteInOrder("list");

    await purgeAfter(30 * DAY_MINUTES);

    expect(await device.adapters.connection.selectRows("SELECT id FROM tasks")).toEqual([]);
  });

  test("removes handled actions older than 30 days", async () => {
    const claim = (actionId) =>
      device.runtime.database.transact((transaction) =>
        claimAction(transaction, actionId, device.adapters.clock.getNow()),
      );
    await claim("old");
    device.adapters.clock.advanceMinutes(DAY_MINUTES);
    await claim("recent");

    await purgeAfter(29 * DAY_MINUTES);

    expect([await claim("old"), await claim("recent")]).toEqual([true, false]);
  });

  test("runs on foreground and invalidates the purged types", async () => {
    await deleteInOrder("attachment");
    device.adapters.clock.advanceMinutes(30 * DAY_MINUTES);
    const invalidation = new Promise((resolve) =>
      device.runtime.invalidations.subscribe((topics) => topics.includes("attachment") && resolve(topics)),
    );

    device.adapters.lifecycle.setVisibility("foreground");

    expect(await invalidation).toEqual(["attachment"]);
    expect(await getEntity("attachment")).toBeUndefined();
  });

  test("removes a discarded task with its children at once", async () => {
    await deleteInOrder("task");
    await execute(discardEntity(references.task));

    await purgeAfter(0);

    expect(
      (await Promise.all(["task", "subtask", "question", "attachment"].map(getEntity))).filter(Boolean),
    ).toEqual([]);
  });
});
