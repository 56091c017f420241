import { findExcerpt, matchText } from "./matches";
import { getSearchTerms } from "./searchText";

function getHighlights(sourceText: string, query: string) {
  const { text, ranges } = matchText(sourceText, getSearchTerms(query));
  return ranges.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex));
}

test.each([
  ["Lease, please", "lease", ["Lease", "lease"]],
  ["Cafe\u0301 au lait", "cafe lait", ["Café", "lait"]],
  ["ру\u0301ки и молоко", "руки молоко", ["ру\u0301ки", "молоко"]],
  ["🎂 İstanbul", "istanbul", ["İstanbul"]],
  ["dishwasher", "washer dishwa", ["dishwasher"]],
])("in %j, %j highlights %j", (text, query, expected) => {
  expect(getHighlights(text, query)).toEqual(expected);
});

test("an excerpt starts with a whole word shortly before the match", () => {
  const text = "The deposit of two months is always due when the lease begins.";

  expect(findExcerpt(text, ["lease"])).toBe("…is always due when the lease begins.");
});

test("an excerpt of a short text is that text", () => {
  expect(findExcerpt("A 12-month lease", ["lease"])).toBe("A 12-month lease");
});

test("an excerpt stays short in text without spaces", () => {
  const excerpt = findExcerpt(`${"天".repeat(5_000)}牛奶${"天".repeat(5_000)}`, ["牛奶"]);

  expect(excerpt).toBe(`…${"天".repeat(24)}牛奶${"天".repeat(120)}…`);
});

test("text without a term has no excerpt", () => {
  expect(findExcerpt("Buy milk", ["lease"])).toBeNull();
});
