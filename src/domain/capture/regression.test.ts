import fs from "node:fs";
import path from "node:path";

import { parseCapture } from "./parseCapture";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../../test/fixtures/capture");
const FIELDS = "type title date endDate time endTime repeat priority list eventKind person".split(" ");

const CASES = ["cases-1.jsonl", "cases-2.jsonl"]
  .flatMap((name) => fs.readFileSync(path.join(FIXTURE_DIRECTORY, name), "utf8").trim().split("\n"))
  .map((line) => JSON.parse(line));

/** Labels do not fix a title's case, apostrophes or closing punctuation. */
function normalizeValue(value) {
  if (value === undefined || value === null || value === "none") return null;
  return value
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[.?!]+$/, "");
}

function parseCase({ text, referenceDateTime, dateOrder, lists }, isPartial) {
  return parseCapture(text, {
    referenceDateTime,
    dateOrder,
    lists: lists.map((name) => ({ id: name, name })),
    isPartial,
  });
}

test.each(CASES)("$text gives its labelled items", (testCase) => {
  const items = parseCase(testCase, false).map((item) => ({ ...item, list: item.listId }));
  expect(items).toHaveLength(testCase.expected.length);
  testCase.expected.forEach((expected, index) => {
    for (const field of FIELDS) {
      expect([expected[field]].flat().map(normalizeValue)).toContain(normalizeValue(items[index][field]));
    }
  });
});

test("isPartial changes no finished text", () => {
  expect(CASES.map((testCase) => parseCase(testCase, true))).toEqual(
    CASES.map((testCase) => parseCase(testCase, false)),
  );
});
