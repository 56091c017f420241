import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { selectLinksByEntryId } from "../../src/database/calendar/calendarLinks";
import { applyMigrations } from "../../src/database/migrations/applyMigrations";
import { INITIAL_SCHEMA } from "../../src/database/migrations/initial";
import { selectReminderSources } from "../../src/database/queries/planning/reminders";
import { selectUnrecognizedScans } from "../../src/database/unrecognizedScans";
import { createTestAdapters, openTestConnection } from "../support/createTestAdapters";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";

/** The sample household, as schema version 1 stored it. Never regenerate it. */
const FIXTURE_PATH = path.join(__dirname, "../fixtures/database/version-1.sqlite.gz");

const directory = mkdtempSync(path.join(tmpdir(), "offhand-database-"));
let upgradedDevice: TestDevice;

beforeAll(async () => {
  const filePath = path.join(directory, "offhand.db");
  writeFileSync(filePath, gunzipSync(readFileSync(FIXTURE_PATH)));
  const openConnection = async () => ({
    status: "opened" as const,
    connection: openTestConnection(filePath),
  });
  upgradedDevice = await createTestDevice({ ...createTestAdapters(), openConnection });
});

afterAll(() => rmSync(directory, { recursive: true }));

function selectSchema({ runtime }: TestDevice) {
  return runtime.database.read((reader) =>
    reader.selectRows("SELECT name, sql FROM sqlite_schema ORDER BY name"),
  );
}

test("a version 1 database opens with all its items", async () => {
  const entities = await Promise.all(
    ["list", "task", "event", "note", "question"].map(upgradedDevice.getAll),
  );

  expect(entities.map((entitiesOfType) => entitiesOfType.length)).toEqual([6, 37, 6, 2, 3]);
});

test("a version 1 database ends with the schema of a new install", async () => {
  expect(await selectSchema(upgradedDevice)).toEqual(await selectSchema(await createTestDevice()));
});

test("a version 1 database's timed events are found for their reminders", async () => {
  const { events } = await upgradedDevice.runtime.database.read((reader) =>
    selectReminderSources(reader, new Date(0)),
  );

  const timedEvents = (await upgradedDevice.getAll("event")).filter(({ schedule }) => schedule.startTime);
  expect(events).not.toEqual([]);
  expect(events).toEqual(expect.arrayContaining(timedEvents));
});

test("a version 1 calendar link keeps its content", async () => {
  const connection = openTestConnection();
  await applyMigrations(connection, [INITIAL_SCHEMA]);
  await connection.runStatement(`INSERT INTO calendarLinks VALUES ('7', '{"title":"Fair"}', '{}')`);

  await applyMigrations(connection);

  expect(await selectLinksByEntryId(connection, ["7"])).toEqual([
    { entryId: "7", eventContent: { title: "Fair" }, entryContent: {}, listId: null, isMovedOut: false },
  ]);
});

test("a version 1 scan without text is queued for recognition", async () => {
  const connection = openTestConnection();
  await applyMigrations(connection, [INITIAL_SCHEMA]);
  await connection.runStatement(`
    INSERT INTO attachments SELECT key, '', '', NULL, 'task', '1', 'scan', '', '', '', 1, 1, value
    FROM json_each('{"withText": "Lease", "withoutText": null}')`);

  await applyMigrations(connection);

  expect(await selectUnrecognizedScans(connection)).toMatchObject([{ id: "withoutText" }]);
});
