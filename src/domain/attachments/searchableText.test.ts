import { MAX_SEARCHABLE_TEXT_LENGTH } from "./limits";
import { splitIntoPassages, toSearchableText } from "./searchableText";

test("blank text is stored as null", () => {
  expect(toSearchableText(" \n\n ")).toBeNull();
});

test("text is cut at the limit", () => {
  expect(toSearchableText("a".repeat(MAX_SEARCHABLE_TEXT_LENGTH + 1))).toHaveLength(
    MAX_SEARCHABLE_TEXT_LENGTH,
  );
});

test("passages end at line breaks and lose no text", () => {
  const text = Array.from({ length: 900 }, (_, index) => `Line ${index}`).join("\n");

  const passages = splitIntoPassages(text);

  expect(passages.length).toBeGreaterThan(1);
  expect(passages.join("\n")).toBe(text);
});

test("a line that has no spaces is split too", () => {
  expect(splitIntoPassages("a".repeat(4500)).map((passage) => passage.length)).toEqual([2000, 2000, 500]);
});
