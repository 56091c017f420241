import { parseText, parseTitles } from "../../../../test/fixtures/capture/parseText";

describe("text that holds several items", () => {
  test.each([
    [
      "Pay rent\nCall Ana; mow the lawn. Fix the gate",
      ["Pay rent", "Call Ana", "Mow the lawn", "Fix the gate"],
    ],
    ["- [ ] pay rent\n2) call Ana\n• mow the lawn", ["Pay rent", "Call Ana", "Mow the lawn"]],
    ["pay rent, then call Ana, oh and mow the lawn", ["Pay rent", "Call Ana", "Mow the lawn"]],
    ["buy milk and water the ferns", ["Buy milk", "Water the ferns"]],
    ["pay rent and limewash the shed", ["Pay rent", "Limewash the shed"]],
    ["remind me to call Ana and to pay rent", ["Call Ana", "Pay rent"]],
    ["pay rent and when does school start", ["Pay rent", "When does school start?"]],
    ["Dentist Friday, haircut Saturday", ["Dentist", "Haircut"]],
    ["buy milk call mom book dentist walk the dog", ["Buy milk", "Call mom", "Book dentist", "Walk the dog"]],
    ["buy milk and eggs dad is away march third to fifth", ["Buy milk and eggs", "Dad is away"]],
    ["call the vet I have a meeting tomorrow", ["Call the vet", "Meeting"]],
    ["call the vet we're out of rice", ["Call the vet", "We're out of rice"]],
    ["where is the ladder is the shop open", ["Where is the ladder?", "Is the shop open?"]],
  ])("%j", (text, titles) => {
    expect(parseTitles(text)).toEqual(titles);
  });
});

describe("text that holds one item", () => {
  test.each([
    "Call Sam and Priya",
    "Buy milk, eggs and bread",
    "Buy tape and paint rollers",
    "Wash and dry the sheets",
    "Go and get the keys",
    "Call the bank and ask about the fee",
    "Find the receipt and scan it",
    "Call the gym and cancel that",
    "Return the library book",
    "Ask Sam to call the bank",
    "Tell Sam I need to leave early",
    "Make sure the kids brush their teeth",
    "Find out when the store closes",
    "When I get home, call Sam",
    "Email Dr. Lee about version 2.5",
    "Should we rent a car and drive the coast?",
  ])("%s", (text) => {
    expect(parseTitles(text)).toEqual([text]);
  });
});

describe("entries named for a list", () => {
  test.each([
    ["add milk, eggs and bread to groceries", ["Milk", "Eggs", "Bread"]],
    ["Groceries: mac and cheese, rice", ["Mac and cheese", "Rice"]],
    ["put eggs apple juice and frozen peas on the shopping list", ["Eggs", "Apple juice", "Frozen peas"]],
    ["leeks, rice #groceries", ["Leeks", "Rice"]],
    ["Work: slides for the meeting with Sam and Priya", ["Slides for the meeting with Sam and Priya"]],
  ])("%s", (text, titles) => {
    expect(parseTitles(text)).toEqual(titles);
  });
});

describe("a date that opens a sentence", () => {
  function parseDates(text) {
    return parseText(text).map(({ date }) => date);
  }

  test("carries over the sentence's tasks", () => {
    expect(parseDates("Tomorrow call Sam and email Priya")).toEqual(["2027-01-14", "2027-01-14"]);
  });

  test("stops at an item with its own date", () => {
    expect(parseDates("Tomorrow call Sam, pay rent Friday and email Priya")).toEqual([
      "2027-01-14",
      "2027-01-15",
      null,
    ]);
  });

  test("stops at the end of the sentence", () => {
    expect(parseDates("Tomorrow call Sam. Email Priya")).toEqual(["2027-01-14", null]);
  });

  test("is the only date that carries over", () => {
    expect(parseDates("Call Sam tomorrow and email Priya")).toEqual(["2027-01-14", null]);
  });
});

describe("a retraction removes the item before it", () => {
  test.each([
    ["pay rent and call Ana scratch that mow the lawn", ["Pay rent", "Mow the lawn"]],
    ["Pay rent. Call Ana. No, never mind.", ["Pay rent"]],
    ["call Ana never mind", []],
  ])("%s", (text, titles) => {
    expect(parseTitles(text)).toEqual(titles);
  });
});
