import { createBlocksFromText } from "./plainText";

test.each([
  ["Tent", "paragraph", "Tent", false],
  ["- Tent", "bullet", "Tent", false],
  ["  • Tent", "bullet", "Tent", false],
  ["[ ] Tent", "check", "Tent", false],
  ["- [x] Tent", "check", "Tent", true],
  ["-5 degrees", "paragraph", "-5 degrees", false],
  ["[x](https://example.com)", "paragraph", "[x](https://example.com)", false],
])("%j is a %s", (line, type, text, checked) => {
  expect(createBlocksFromText(line)).toEqual([{ type, text, checked, boldRanges: [] }]);
});

test("blank lines are kept between lines and dropped around them", () => {
  expect(createBlocksFromText("\nOne\r\n\r\nTwo\n").map((block) => block.text)).toEqual(["One", "", "Two"]);
});

test("blank text has no blocks", () => {
  expect(createBlocksFromText(" \n")).toEqual([]);
});
