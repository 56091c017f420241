import { INBOX_ID } from "../newEntities";
import { EMPTY_DRAFT } from "./draft";
import { suggestLists } from "./listSuggestions";
import { previewDraft } from "./previewDraft";
import { replaceDraftText } from "./replaceDraftText";
import { createRowChanges, describeSavedRows } from "./rowChanges";
import { editRow, joinRows, removeRow, restoreRemovedRows } from "./rowEdits";

const LISTS = [
  { id: INBOX_ID, name: "Inbox" },
  { id: "groceries", name: "Groceries" },
  { id: "lisbon", name: "Summer in Lisbon" },
];
const CONTEXT = { now: new Date("2027-01-13T10:00"), lists: LISTS, dateOrder: "MDY", isPartial: true };

const createDraft = (text, overrides = {}) => ({ ...EMPTY_DRAFT, text, ...overrides });
const getRows = (draft, context = {}) => previewDraft(draft, { ...CONTEXT, ...context }).rows;
const getTitles = (draft) => getRows(draft).map(({ title }) => title);

function createEditedDraft(text, rowIndex, fields) {
  const draft = createDraft(text);
  return editRow(draft, getRows(draft)[rowIndex], fields);
}

describe("a row's edit", () => {
  test("stays while more is typed after it", () => {
    const draft = createEditedDraft("Call Sam", 0, { date: "2027-02-01" });

    expect(getRows(replaceDraftText(draft, "Call Sam and book the van"))).toMatchObject([
      { date: "2027-02-01" },
      { date: null },
    ]);
  });

  test("follows its row when an item is inserted before it", () => {
    const draft = createEditedDraft("Call Sam", 0, { priority: "high" });

    expect(getRows(replaceDraftText(draft, "Call Priya. Call Sam"))).toMatchObject([
      { priority: "none" },
      { priority: "high" },
    ]);
  });

  test("ends when its row's text is deleted", () => {
    const draft = createEditedDraft("Book the van\nCall Sam", 0, { priority: "high" });

    expect(getRows(replaceDraftText(draft, "Call Sam"))).toMatchObject([{ priority: "none" }]);
  });

  test("applies to one of the rows that share a phrase", () => {
    const draft = createEditedDraft("Water plants every Monday and Thursday", 1, { priority: "high" });

    expect(getRows(draft)).toMatchObject([{ priority: "none" }, { priority: "high" }]);
  });

  test("into an event gives an undated row today's date", () => {
    expect(getRows(createEditedDraft("Open day", 0, { type: "event" }))).toMatchObject([
      { date: "2027-01-13" },
    ]);
  });
});

describe("clearing a field", () => {
  test.each([
    ["date", "Watch Friday", { date: null }],
    ["repeat", "Read the news every day", { repeat: null }],
    ["list", "Email Sam #groceries", { listId: INBOX_ID }],
  ])("puts the words of the %s back in the title", (_name, text, fields) => {
    expect(getTitles(createEditedDraft(text, 0, fields))).toEqual([text]);
  });

  test("adds the words to a title that was rewritten", () => {
    const draft = createEditedDraft("Watch Friday", 0, { title: "Rewatch" });

    expect(getTitles(editRow(draft, getRows(draft)[0], { date: null }))).toEqual(["Rewatch Friday"]);
  });
});

describe("removing a row", () => {
  const draft = createDraft("Book the van, call Sam");
  const draftWithoutCall = removeRow(draft, getRows(draft)[1]);

  test("leaves the others", () => {
    expect(getTitles(draftWithoutCall)).toEqual(["Book the van"]);
  });

  test("can be undone", () => {
    expect(getTitles(restoreRemovedRows(draftWithoutCall))).toHaveLength(2);
  });

  test("does not swallow words typed into it later", () => {
    expect(getTitles(replaceDraftText(draftWithoutCall, `${draft.text} about keys`))).toContain(
      "Call Sam about keys",
    );
  });
});

test("joining undoes a split", () => {
  const draft = createDraft("Wash the car and clean the mats");
  const [rowAbove, row] = getRows(draft);

  expect(getTitles(joinRows(draft, rowAbove, row))).toEqual(["Wash the car and clean the mats"]);
});

test("a note's first line is its title", () => {
  const rows = getRows(createDraft("Gift ideas\r\n- Scarf", { forcedType: "note" }));

  expect(rows).toMatchObject([{ type: "note", title: "Gift ideas", notes: "- Scarf" }]);
});

test("text past the limit is refused with its length", () => {
  expect(previewDraft(createDraft("a".repeat(20_001)), CONTEXT).error).toBe(
    "That’s 20,001 characters. Add up to 20,000 at a time.",
  );
});

test("the default list wins over a keyword but not over a named list", () => {
  const rows = getRows(createDraft("Buy milk. Buy a map #groceries"), { defaultListId: "lisbon" });

  expect(rows.map(({ listId }) => listId)).toEqual(["lisbon", "groceries"]);
});

test("what overflows a question's title is saved as a note", () => {
  const [row] = getRows(createDraft(`Does ${"the long lease ".repeat(20)}allow pets?`));

  const changes = createRowChanges(row, () => "id", CONTEXT.now);

  expect(changes.map(({ entityType }) => entityType)).toEqual(["question", "note"]);
});

test("the confirmation names where the rows went", () => {
  expect(describeSavedRows(getRows(createDraft("Buy milk. Call Sam")), LISTS)).toBe(
    "Saved 2 items to Groceries and Inbox",
  );
});

describe("list suggestions", () => {
  test("a word of a name completes to the whole name", () => {
    expect(suggestLists("Book #lis", 9, LISTS)).toMatchObject([{ completedText: "Book #Summer in Lisbon " }]);
  });

  test("a hash inside a word suggests nothing", () => {
    expect(suggestLists("Learn C#", 8, LISTS)).toEqual([]);
  });
});
