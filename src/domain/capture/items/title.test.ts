import { parseItem } from "../../../../test/fixtures/capture/parseText";
import { MAX_TITLE_LENGTH } from "../../limits";

test.each([
  ["um okay so I need to call the bank", "Call the bank"],
  ["remind me on Friday to call the bank please", "Call the bank"],
  ["don't forget to, uh, call the bank", "Call the bank"],
  ["call the bank (Friday)", "Call the bank"],
  ["put the heating on tomorrow", "Put the heating on"],
  ["I have a dentist appointment on Friday", "Dentist appointment"],
  ["Mom's birthday is August 9", "Mom's birthday"],
  ["rent is due on the 1st", "Rent"],
  ["iPad repair", "iPad repair"],
  ["tomorrow", "Tomorrow"],
  ["okay", "Okay"],
  ["and um is the pool open on Sunday #work", "Is the pool open on Sunday?"],
])("%s has the title %s", (text, title) => {
  expect(parseItem(text).title).toBe(title);
});

test("a long title is cut at a word, and the remainder goes to the notes", () => {
  const text = `Read ${"something ".repeat(40).trim()}`;
  const { title, notes } = parseItem(text);
  expect(title.length).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
  expect(`${title} ${notes}`).toBe(text);
});

test("a word longer than a title is cut at the limit", () => {
  const { title, notes } = parseItem("X".repeat(250));
  expect([title.length, notes.length]).toEqual([MAX_TITLE_LENGTH, 50]);
});
