import { INBOX_ID } from "../newEntities";
import { EMPTY_DRAFT } from "./draft";
import { previewDraft } from "./previewDraft";
import { applyQuickAddDefaults } from "./quickAdd";

const FRIDAY = "2027-01-15";

function createRow(text, defaults, sharedId = null) {
  const lists = [
    { id: INBOX_ID, name: "Inbox", sharedId: null },
    { id: "groceries", name: "Groceries", sharedId },
  ];
  const context = {
    now: new Date("2027-01-13T10:00"),
    lists,
    dateOrder: "MDY",
    defaultListId: defaults.listId,
  };
  const [row] = previewDraft({ ...EMPTY_DRAFT, text }, context).rows;
  return applyQuickAddDefaults(row, defaults, lists);
}

test("a row takes the day in which it was typed", () => {
  expect(createRow("Call Sam", { dueDate: FRIDAY }).date).toBe(FRIDAY);
});

test("a date in the text wins over that day", () => {
  expect(createRow("Call Sam tomorrow", { dueDate: FRIDAY }).date).toBe("2027-01-14");
});

test("a guessed private list is kept", () => {
  expect(createRow("Buy milk", { dueDate: FRIDAY }).listId).toBe("groceries");
});

test("a guessed shared list is replaced by Inbox", () => {
  expect(createRow("Buy milk", { dueDate: FRIDAY }, "shared").listId).toBe(INBOX_ID);
});

test("a shared list that the text names is kept", () => {
  expect(createRow("Buy milk #Groceries", { dueDate: FRIDAY }, "shared").listId).toBe("groceries");
});

test("a shared list in which the text was typed is kept", () => {
  expect(createRow("Buy milk", { listId: "groceries" }, "shared").listId).toBe("groceries");
});
