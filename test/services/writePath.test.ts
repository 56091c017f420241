import { applyMigrations } from "../../src/database/migrations/applyMigrations";
import { createChange } from "../../src/domain/changes";
import { createEntityChange } from "../../src/domain/newEntities";
import { updateEntity, writeChanges } from "../../src/services/commands/entityCommands";
import { undoCommand } from "../../src/services/commands/undoCommand";
import { createTestAdapters, openTestConnection } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";

const PAST_TIMESTAMP = "000000000000001-00000-other";
const FUTURE_TIMESTAMP = "009999999999999-00000-other";

function mergeTitle(device, entityId, title, timestamp) {
  const change = { entityType: "task", entityId, fields: { title }, timestamps: { title: timestamp } };
  return device.runtime.mergeChanges("remote", async () => [change]);
}

describe("the write path", () => {
  test("a new install has Inbox and nothing else", async () => {
    const device = await createTestDevice();
    const entities = await Promise.all(
      ["list", "task", "event", "note", "question", "attachment"].map(device.getAll),
    );

    expect(entities.flat()).toMatchObject([{ name: "Inbox" }]);
  });

  test.each(["Robert'); DROP TABLE tasks;--", '{"a": [1]}', "007", "null", "明天 🥛 \\u0041"])(
    "the title %s is stored as typed",
    async (title) => {
      const device = await createTestDevice();

      expect(await device.get("task", await device.add("task", { title }))).toMatchObject({ title });
    },
  );

  test("undo restores only the fields that the command wrote", async () => {
    const device = await createTestDevice();
    const taskId = await device.add("task", { title: "Call Sam" });
    const undoChanges = await device.runtime.executeCommand(
      updateEntity("task", taskId, { priority: "high" }),
    );
    await device.runtime.executeCommand(updateEntity("task", taskId, { title: "Call Priya" }));

    await device.runtime.executeCommand(undoCommand(undoChanges));

    expect(await device.get("task", taskId)).toMatchObject({ title: "Call Priya", priority: "none" });
  });

  test("a command that fails partway writes nothing", async () => {
    const device = await createTestDevice();
    const now = new Date();
    const changes = [
      createEntityChange("task", "valid", { title: "Call Sam" }, now),
      createEntityChange("note", "invalid", { title: null }, now),
    ];

    await expect(device.runtime.executeCommand(writeChanges(changes))).rejects.toThrow("NOT NULL");

    expect(await device.getAll("task")).toEqual([]);
  });

  test("commands started together all commit", async () => {
    const device = await createTestDevice();

    await Promise.all(["A", "B", "C"].map((title) => device.add("task", { title })));

    expect(await device.getAll("task")).toHaveLength(3);
  });

  test("an older remote value loses", async () => {
    const device = await createTestDevice();
    const taskId = await device.add("task", { title: "Local" });

    await mergeTitle(device, taskId, "Remote", PAST_TIMESTAMP);

    expect(await device.get("task", taskId)).toMatchObject({ title: "Local" });
  });

  test("a local edit wins over a value from a clock that is ahead", async () => {
    const device = await createTestDevice();
    const taskId = await device.add("task", { title: "First" });
    await mergeTitle(device, taskId, "Remote", FUTURE_TIMESTAMP);

    await device.runtime.executeCommand(updateEntity("task", taskId, { title: "Local" }));

    expect(await device.get("task", taskId)).toMatchObject({ title: "Local" });
  });

  test("an edit of a missing entity creates nothing", async () => {
    const device = await createTestDevice();

    await device.runtime.executeCommand(
      writeChanges([createChange("task", "missing", { title: "Call Sam" })]),
    );

    expect(await device.getAll("task")).toEqual([]);
  });

  test("one service's failure does not fail a save", async () => {
    const adapters = createTestAdapters();
    jest.spyOn(adapters.notifications, "getPermission").mockRejectedValue(new Error("Unavailable"));
    const device = await createTestDevice(adapters);

    await device.add("task", { title: "Call Sam" });
    await device.runtime.reconcile();

    expect(await device.getAll("task")).toHaveLength(1);
  });
});

describe("migrations", () => {
  const FIRST_MIGRATION = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('kept');";

  test("only pending migrations run", async () => {
    const connection = openTestConnection();
    await applyMigrations(connection, [FIRST_MIGRATION]);

    await applyMigrations(connection, [FIRST_MIGRATION, "ALTER TABLE items ADD COLUMN size DEFAULT 1"]);

    expect(await connection.selectRows("SELECT * FROM items")).toEqual([{ name: "kept", size: 1 }]);
  });

  test("a failed migration leaves the data as it was", async () => {
    const connection = openTestConnection();
    await applyMigrations(connection, [FIRST_MIGRATION]);

    await expect(
      applyMigrations(connection, [FIRST_MIGRATION, "DELETE FROM items; NOT SQL"]),
    ).rejects.toThrow();

    expect(await connection.selectRows("SELECT * FROM items")).toEqual([{ name: "kept" }]);
  });

  test("a database from a newer version is refused", async () => {
    const connection = openTestConnection();
    await connection.runScript("PRAGMA user_version = 999");

    await expect(applyMigrations(connection)).rejects.toThrow("newer version");
  });
});
