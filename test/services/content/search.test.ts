import { selectSearchGroups } from "../../../src/database/search/selectSearchGroups";
import { createAllDaySchedule } from "../../../src/domain/events/eventSchedule";
import { createEntityChange } from "../../../src/domain/newEntities";
import { createBlocksFromText } from "../../../src/domain/notes/plainText";
import { FIRST_PAGE_LIMITS } from "../../../src/domain/search/searchPages";
import { deleteEntity, updateEntity, writeChanges } from "../../../src/services/commands/entityCommands";
import { completeTask } from "../../../src/services/commands/taskCompletion";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import { answerQuestion } from "../../../src/services/questions/questionCommands";
import { createTestDevice, type TestDevice } from "../../support/createTestDevice";

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function searchGroups(query: string) {
  return device.runtime.database.read((reader) =>
    selectSearchGroups(reader, { query, limits: FIRST_PAGE_LIMITS }),
  );
}

async function searchResults(query: string) {
  return (await searchGroups(query)).flatMap((group) => group.results);
}

async function searchTitles(query: string) {
  return (await searchResults(query)).map((result) => result.title.text);
}

function addTasks(...titles: string[]) {
  const { createId, clock } = device.adapters;
  const changes = titles.map((title) => createEntityChange("task", createId(), { title }, clock.getNow()));
  return device.runtime.executeCommand(writeChanges(changes));
}

function addScan(ownerId: string, ocrText: string | null, fileName = "Scan.pdf") {
  const file = { fileName, relativePath: "scan.pdf", mimeType: "application/pdf", sizeBytes: 1 };
  return device.add("attachment", { ...file, ownerType: "task", ownerId, kind: "scan", ocrText });
}

describe("matching", () => {
  test.each([
    ["cafe", "Café"],
    ["café", "Cafe\u0301".normalize("NFC")],
    ["cafe\u0301", "Café"],
    ["молоко", "Молоко"],
    ["washer", "dishwasher"],
    ["牛奶", "明天买牛奶"],
    ["mia's", "Mia’s present"],
    ["lodz", "Łódź"],
    ["12-month", "A 12-month lease"],
    ["🎂", "Order the 🎂"],
  ])("%s finds %s", async (query, title) => {
    await addTasks(title, "Something else");

    expect(await searchTitles(query)).toEqual([title]);
  });

  test("several words must all match, in any order", async () => {
    await addTasks("Buy oat milk", "Buy bread", "Oat biscuits");

    expect(await searchTitles(" oat  buy ")).toEqual(["Buy oat milk"]);
  });

  test.each(["%", "_", "'", '"', "*", "?", "[", "]", "\\", "[a-z]"])("%s is plain text", async (symbol) => {
    await addTasks(`a${symbol}b`, "axb");

    expect(await searchTitles(`a${symbol}b`)).toEqual([`a${symbol}b`]);
  });

  test("a blank query finds nothing", async () => {
    await addTasks("Buy milk");

    expect(await searchGroups("  ")).toEqual([]);
  });

  test("a query of the maximum length with 100 words runs", async () => {
    const query = Array.from({ length: 100 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(" ");
    await addTasks(query);

    expect(await searchTitles(query)).toEqual([query]);
  });
});

describe("ranking", () => {
  test("a word start ranks above the inside of a word", async () => {
    await addTasks("Lease", "please");

    expect(await searchTitles("lease")).toEqual(["Lease", "please"]);
  });

  test("a word starts after punctuation too", async () => {
    await addTasks("Flat (lease)", "please");

    expect(await searchTitles("lease")).toEqual(["Flat (lease)", "please"]);
  });

  test("a title match ranks above a match in the notes", async () => {
    await addTasks("Lease");
    await device.add("task", { title: "Deposit", notes: "See the lease" });

    expect(await searchTitles("lease")).toEqual(["Lease", "Deposit"]);
  });

  test("an open task ranks above a completed one", async () => {
    await addTasks("Old lease");
    await device.runtime.executeCommand(completeTask(await device.add("task", { title: "New lease" })));

    expect(await searchTitles("lease")).toEqual(["Old lease", "New lease"]);
  });

  test("the group with the best match comes first", async () => {
    await addTasks("please");
    await device.add("note", { title: "Lease" });

    expect(await searchTitles("lease")).toEqual(["Lease", "please"]);
  });

  test("the best match is found behind more weak matches than are counted", async () => {
    await addTasks("Lease", ...Array(300).fill("please"));

    const [group] = await searchGroups("lease");

    expect(group.results[0].title.text).toBe("Lease");
    expect(group).toMatchObject({ matchCount: 200, isCountCapped: true });
  });
});

describe("coverage", () => {
  test("every type of item is searched", async () => {
    await device.add("task", { title: "Task", notes: "Lisbon", status: "done" });
    await device.add("list", { name: "Lisbon", sortIndex: 0 });
    await device.add("event", { title: "Lisbon", schedule: createAllDaySchedule("2027-07-01") });
    await device.add("question", { text: "Is Lisbon hot?" });
    await device.add("question", { text: "Where?", status: "answered", answer: "Lisbon" });
    await device.add("note", { blocks: createBlocksFromText("- Lisbon") });

    const names = (await searchGroups("lisbon")).map((group) => group.name);

    expect(names.sort()).toEqual(["answer", "event", "list", "note", "question", "task"]);
  });

  test("Inbox is found", async () => {
    expect(await searchTitles("inbox")).toEqual(["Inbox"]);
  });

  test("an edit replaces the indexed text", async () => {
    const taskId = await device.add("task", { title: "Buy milk" });

    await device.runtime.executeCommand(updateEntity("task", taskId, { title: "Buy bread" }));

    expect([await searchTitles("milk"), await searchTitles("bread")]).toEqual([[], ["Buy bread"]]);
  });

  test("answering moves a question to the answers", async () => {
    await device.runtime.executeCommand(
      answerQuestion(await device.add("question", { text: "Pets?" }), "No"),
    );

    expect(await searchGroups("pets")).toMatchObject([{ name: "answer" }]);
  });

  test("deleted items are left out", async () => {
    const listId = await device.add("list", { name: "Lease papers", sortIndex: 0 });
    await device.add("task", { title: "Sign the lease", listId });

    await device.runtime.executeCommand(deleteEntity("list", listId));

    expect(await searchGroups("lease")).toEqual([]);
  });

  test("removing a row from its table removes its index entry", async () => {
    await addTasks("Sign the lease");

    await device.runtime.database.transact((transaction) => transaction.runStatement("DELETE FROM tasks"));

    expect(await searchGroups("lease")).toEqual([]);
  });
});

describe("attachments", () => {
  test("a match in an attachment returns its owner, with the snippet", async () => {
    await addScan(
      await device.add("task", { title: "Pay the deposit" }),
      "Page 1\nDue when the lease begins",
    );

    expect(await searchResults("lease")).toMatchObject([
      {
        item: { title: "Pay the deposit" },
        snippet: { text: "…Due when the lease begins…", isFromAttachment: true },
      },
    ]);
  });

  test("a file name is searched", async () => {
    await addScan(await device.add("task", { title: "Pay the deposit" }), null, "Lease.pdf");

    expect(await searchTitles("lease")).toEqual(["Pay the deposit"]);
  });

  test("text that is recognized later is searched", async () => {
    const scanId = await addScan(await device.add("task", { title: "Pay the deposit" }), null);

    await device.runtime.executeCommand(updateEntity("attachment", scanId, { ocrText: "lease" }));

    expect(await searchTitles("lease")).toEqual(["Pay the deposit"]);
  });

  test("words may be spread over the owner and its attachments, and it is returned once", async () => {
    const taskId = await device.add("task", { title: "Pay the deposit" });
    await addScan(taskId, "lease");
    await addScan(taskId, "lease inventory");

    expect(await searchTitles("deposit inventory lease")).toEqual(["Pay the deposit"]);
  });

  test("a removed attachment is left out", async () => {
    const scanId = await addScan(await device.add("task", { title: "Pay the deposit" }), "lease");

    await device.runtime.executeCommand(deleteEntity("attachment", scanId));

    expect(await searchGroups("lease")).toEqual([]);
  });

  test("undoing the owner's deletion makes its attachments searchable again", async () => {
    const taskId = await device.add("task", { title: "Pay the deposit" });
    await addScan(taskId, "lease");
    const undoChanges = await device.runtime.executeCommand(deleteEntity("task", taskId));

    await device.runtime.executeCommand(undoCommand(undoChanges));

    expect(await searchTitles("lease")).toEqual(["Pay the deposit"]);
  });
});
