import fc from "fast-check";

import { formatEditorHtml } from "./formatEditorHtml";
import { parseEditorHtml } from "./parseEditorHtml";
import { createBlock, createBlocksFromText } from "./plainText";

const textArbitrary = fc.string({ unit: fc.constantFrom("a", " ", "<", ">", "&", '"', "é", "&amp;", "<b>") });

const blockArbitrary = fc
  .tuple(
    fc.constantFrom("heading", "paragraph", "bullet", "check"),
    fc.boolean(),
    textArbitrary,
    textArbitrary,
  )
  .map(([type, checked, boldText, plainText]) => ({
    ...createBlock(type, plainText + boldText + plainText, type === "check" && checked),
    boldRanges: boldText
      ? [{ startIndex: plainText.length, endIndex: plainText.length + boldText.length }]
      : [],
  }));

test("blocks survive a round trip through the editor's HTML", () => {
  const property = fc.property(fc.array(blockArbitrary), (firstBlocks) => {
    const blocks = [...firstBlocks, createBlock("paragraph", "End")];
    expect(parseEditorHtml(formatEditorHtml(blocks))).toEqual(blocks);
  });
  fc.assert(property, { seed: 1 });
});

test("neighboring lines of one type share a list", () => {
  expect(formatEditorHtml(createBlocksFromText("- a\n- b\n[x] c"))).toBe(
    '<html><ul><li>a</li><li>b</li></ul><ul data-type="checkbox"><li checked>c</li></ul></html>',
  );
});

test("the line breaks and character references of Android's HTML are read", () => {
  const html = "<html>\n<p>Caf&#233;&nbsp; &#128512;</p>\n<br>\n<ul>\n<li>a</li>\n</ul>\n</html>";

  expect(parseEditorHtml(html)).toEqual(createBlocksFromText("Café  😀\n\n- a"));
});

test("pasted formatting that a note cannot store keeps its text", () => {
  const html = '<blockquote><p><i>One</i> <a href="x">two</a></p></blockquote><ol><li>Three</li></ol>';

  expect(parseEditorHtml(html)).toEqual(createBlocksFromText("One two\n- Three"));
});

test("neighboring bold runs become one range", () => {
  expect(parseEditorHtml("<p>a<b>b</b><i><b>c</b></i></p>")[0]?.boldRanges).toEqual([
    { startIndex: 1, endIndex: 3 },
  ]);
});

test.each(["", "<html><br></html>", "<html>\n<p></p>\n</html>"])(
  "the empty editor %j has no blocks",
  (html) => {
    expect(parseEditorHtml(html)).toEqual([]);
  },
);
