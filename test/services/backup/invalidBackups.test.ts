import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";

import { InvalidBackupError } from "../../../src/domain/backup/backupErrors";
import {
  addAttachment,
  addEveryEntityType,
  checkBackup,
  editBackup,
  exportBackup,
  readContents,
  restoreBackup,
} from "../../backup/backupTestSupport";
import { createTestDevice } from "../../support/createTestDevice";

async function createBackup() {
  const device = await createTestDevice();
  await addEveryEntityType(device);
  return exportBackup(device);
}

async function expectRejection(bytes: Uint8Array, expectedMessage: string) {
  const device = await createTestDevice();
  const before = await readContents(device);
  await expect(restoreBackup(device, bytes)).rejects.toThrow(expectedMessage);
  expect(await readContents(device)).toEqual(before);
}

test.each([0, 100, -1])("a file truncated at byte %i changes nothing", async (endIndex) => {
  await expectRejection((await createBackup()).slice(0, endIndex), "This backup is incomplete");
});

test("a backup truncated after an attached zip is incomplete", async () => {
  const device = await createTestDevice();
  await addAttachment(device, await device.add("task", { title: "Keep" }), "inner.zip", await createBackup());

  await expectRejection((await exportBackup(device)).slice(0, -30), "This backup is incomplete");
});

test.each([
  ["text", strToU8("Milk, eggs, and a few other things from the shop")],
  ["another zip", zipSync({ "photo.jpg": strToU8("pixels") })],
  ["a zip with another manifest", zipSync({ "manifest.json": strToU8('{"name":"Extension","version":2}') })],
])("a foreign file changes nothing: %s", async (_name, bytes) => {
  await expectRejection(bytes, "isn’t an Offhand backup");
});

test("a newer format changes nothing", async () => {
  const backup = editBackup(await createBackup(), "manifest.json", (manifest) => (manifest.version = 2));

  await expectRejection(backup, "made by a newer version");
});

test("an altered attachment changes nothing", async () => {
  const entries = unzipSync(await createBackup());

  await expectRejection(zipSync({ ...entries, "attachments/lease.txt": strToU8("No cats.") }), "damaged");
});

test("a missing page changes nothing", async () => {
  const { "records/task-1.json": _page, ...entries } = unzipSync(await createBackup());

  await expectRejection(zipSync(entries), "damaged");
});

test.each([{ dueDate: "2027-02-30" }, { priority: "urgent" }, { title: null }, { sharedId: "shared" }])(
  "a record with %j changes nothing",
  async (fields) => {
    const backup = editBackup(await createBackup(), "records/task-1.json", ([task]) =>
      Object.assign(task.fields, fields),
    );

    await expectRejection(backup, "damaged");
  },
);

describe.each(["../offhand.db", "/tmp/file", "a/../../b", "..", "a\\b"])(
  "the path %s is refused",
  (relativePath) => {
    test("in a record", async () => {
      const backup = editBackup(
        await createBackup(),
        "records/attachment-1.json",
        ([{ fields }]) => (fields.relativePath = relativePath),
      );

      await expectRejection(backup, "damaged");
    });

    test("in the manifest", async () => {
      const entries = unzipSync(await createBackup());
      const withEntry = zipSync({
        ...entries,
        [`attachments/${relativePath}`]: entries["attachments/lease.txt"],
      });

      await expectRejection(
        editBackup(withEntry, "manifest.json", ({ files }) => (files[0].relativePath = relativePath)),
        "damaged",
      );
    });
  },
);

test("an entry that the manifest does not list is never extracted", async () => {
  const device = await createTestDevice();

  await restoreBackup(
    device,
    zipSync({ ...unzipSync(await createBackup()), "attachments/../extra": strToU8("x") }),
  );

  expect([...device.adapters.attachments.storage.files.keys()]).toEqual(["lease.txt"]);
});

test("with any one byte changed, a backup is refused with a cause or has the same items", async () => {
  const backup = await createBackup();
  const device = await createTestDevice();
  const { entityCounts } = (await checkBackup(device, backup)).summary;

  await fc.assert(
    fc.asyncProperty(fc.nat(backup.length - 1), fc.integer({ min: 1, max: 255 }), async (index, mask) => {
      const corrupted = backup.map((byte, byteIndex) => (byteIndex === index ? byte ^ mask : byte));
      await checkBackup(device, corrupted).then(
        ({ summary }) => expect(summary.entityCounts).toEqual(entityCounts),
        (error) => expect(error).toBeInstanceOf(InvalidBackupError),
      );
    }),
    { seed: 8, numRuns: 500 },
  );
});
