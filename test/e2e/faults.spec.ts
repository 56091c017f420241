import { createEntityChange } from "../../src/domain/newEntities";
import { addEntity, expect, openApp, test } from "../support/browser";

const BULK_TASK_COUNT = 5_000;

test("a kill during a save keeps what was confirmed and none of the unfinished save", async ({ context }) => {
  test.slow();
  const page = await context.newPage();
  await openApp(page);
  await addEntity(page, "task", { title: "Confirmed", dueDate: "2027-01-13" });
  const changes = Array.from({ length: BULK_TASK_COUNT }, (_, index) =>
    createEntityChange(
      "task",
      `bulk-${index}`,
      { title: `Unconfirmed ${index} ${"text ".repeat(30)}`, notes: "notes ".repeat(200) },
      new Date(),
    ),
  );
  // The save is large enough to spill from SQLite's cache into the file, and it never reaches its commit.
  await page.evaluate(
    (bulkChanges) =>
      new Promise<void>((resolve) => {
        void simulator.runtime.executeCommand(async ({ transaction }) => {
          const { runScript } = transaction;
          transaction.runScript = (sql) => (sql === "COMMIT" ? new Promise(() => resolve()) : runScript(sql));
          return bulkChanges;
        });
      }),
    changes,
  );

  await page.close();
  const reopenedPage = await context.newPage();
  await openApp(reopenedPage);

  const selectRows = (sql: string) =>
    reopenedPage.evaluate(
      (query) => simulator.runtime.database.read((reader) => reader.selectRows(query)),
      sql,
    );
  expect(await selectRows("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  expect(await selectRows("SELECT title FROM tasks LIMIT 2")).toEqual([{ title: "Confirmed" }]);
});
