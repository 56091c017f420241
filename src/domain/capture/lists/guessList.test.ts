import { parseItem, parseText } from "../../../../test/fixtures/capture/parseText";

describe("a named list leaves the title", () => {
  test.each([
    ["Print the flyers #work", "Work"],
    ["#football club print the flyers", "Football club"],
    ["Print the flyers #FootballClub", "Football club"],
    ["Print the flyers #cafe-refit", "Café refit"],
    ["Work: print the flyers", "Work"],
    ["Print the flyers on my work list", "Work"],
    ["add print the flyers to work", "Work"],
    ["Print the flyers in Work", "Work"],
  ])("%s", (text, listId) => {
    expect(parseItem(text)).toMatchObject({ title: "Print the flyers", listId });
  });

  test("a day after the list is no noun that it describes", () => {
    expect(parseItem("Add laundry to my list tomorrow")).toMatchObject({
      title: "Laundry",
      date: "2027-01-14",
    });
  });

  test("'next to' after the list is no date", () => {
    expect(parseItem("Add Jo to the list next to the door").title).toBe(
      "Add Jo to the list next to the door",
    );
  });

  test("a tag that names no list stays in the title", () => {
    expect(parseItem("Print the flyers #pta")).toMatchObject({
      title: "Print the flyers #pta",
      listId: null,
    });
  });

  test("a noun that can also mean add stays in the title", () => {
    expect(parseItem("Buy a glue stick for my work list")).toMatchObject({
      title: "Buy a glue stick",
      listId: "Work",
    });
  });

  test("a heading names the list up to the next blank line", () => {
    expect(parseText("Work:\n- slides\n- budget\n\nCall Ana").map(({ listId }) => listId)).toEqual([
      "Work",
      "Work",
      null,
    ]);
  });
});

test.each([
  ["Water the garden", "Garden"],
  ["Book Lisbon hotel", "Summer in Lisbon"],
  ["Check the garden before the football club lunch", "Football club"],
  ["Work out", null],
  ["Join the chess club", null],
  ["Buy milk", "Groceries"],
  ["We're out of toilet paper", "Groceries"],
  ["Buy milk for work", "Work"],
  ["Buy a coffee table", null],
  ["Buy engine oil", null],
  ["Defrost the chicken", null],
])("%s goes to %s", (text, listId) => {
  expect(parseItem(text)).toMatchObject({ title: text, listId });
});

describe("an earlier title", () => {
  test("wins over the grocery rule", () => {
    expect(
      parseItem("buy Crème fraîche", { listIdsByTitle: new Map([["buy creme fraiche", "Work"]]) }).listId,
    ).toBe("Work");
  });

  test("loses to a keyword", () => {
    expect(
      parseItem("Water the garden", { listIdsByTitle: new Map([["water the garden", "Work"]]) }).listId,
    ).toBe("Garden");
  });

  test("is ignored when its list no longer exists", () => {
    expect(parseItem("Call Ana", { listIdsByTitle: new Map([["call ana", "deleted"]]) }).listId).toBeNull();
  });
});

test("a renamed list is found by its new name", () => {
  parseItem("Paint the shed #garden", { lists: [{ id: "a", name: "Garden" }] });
  expect(parseItem("Paint the shed #yard", { lists: [{ id: "a", name: "Yard" }] }).listId).toBe("a");
});
