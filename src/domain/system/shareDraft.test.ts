import { addSharedContent, EMPTY_SHARE_DRAFT, findFileError } from "./shareDraft";

const createFile = (name, mimeType, sizeBytes = 1_000) => ({
  uri: `file:///${name}`,
  name,
  mimeType,
  sizeBytes,
});
const shareTexts = (...texts) => addSharedContent(EMPTY_SHARE_DRAFT, { texts, files: [] });
const shareFiles = (...files) => addSharedContent(EMPTY_SHARE_DRAFT, { texts: [], files });

test.each([
  ["https://www.recipes.example/baking/one-bowl-banana-bread/", "One bowl banana bread"],
  ["https://news.example/city-opens-pool-20417.html?from=app", "City opens pool"],
  ["https://www.video.example/watch?v=a1-b2", "video.example"],
  ["https://shop.example/item/9f8e-11aa-b3", "shop.example"],
])("the page %s is titled %s and keeps its URL in the notes", (url, title) => {
  expect(shareTexts(url)).toMatchObject({ title, notes: url });
});

test.each([
  [["Call the vet"], "Call the vet", ""],
  [["\r\n  School trip \r\nBring lunch\r\n\r\nAnd a coat"], "School trip", "Bring lunch\n\nAnd a coat"],
  [["Banana bread https://a.example/1"], "Banana bread", "https://a.example/1"],
  [["https://a.example/1", "Banana bread"], "Banana bread", "https://a.example/1"],
  [["https://a.example/1", "Banana bread https://a.example/1"], "Banana bread", "https://a.example/1"],
  [["See https://a.example/1 for times"], "See https://a.example/1 for times", ""],
])("the texts %j give the title %j and the notes %j", (texts, title, notes) => {
  expect(shareTexts(...texts)).toMatchObject({ title, notes });
});

test("a first line past the title's limit continues in the notes", () => {
  const text = "word ".repeat(60).trim();

  const { title, notes } = shareTexts(text);

  expect(title).toHaveLength(199);
  expect(`${title} ${notes}`).toBe(text);
});

test("a long paragraph is titled by its first sentence", () => {
  const remainder = "Bring a coat. ".repeat(20).trim();

  expect(shareTexts(`The school trip is on Friday. ${remainder}`)).toMatchObject({
    title: "The school trip is on Friday.",
    notes: remainder,
  });
});

test("one file gives its name to the task", () => {
  expect(shareFiles(createFile("Lease 2027.pdf", "application/pdf")).title).toBe("Lease 2027");
});

test("several photos are counted in the title", () => {
  expect(shareFiles(createFile("a.jpg", "image/jpeg"), createFile("b.png", "image/png")).title).toBe(
    "2 photos",
  );
});

test("a second share keeps the user's edits", () => {
  const draft = { ...shareTexts("https://a.example"), title: "Compare these", priority: "high" };

  expect(addSharedContent(draft, { texts: ["https://b.example"], files: [] })).toMatchObject({
    title: "Compare these",
    notes: "https://a.example\n\nhttps://b.example",
    priority: "high",
  });
});

test("a file of unknown size is not refused before it is measured", () => {
  expect(findFileError(createFile("scan.pdf", "application/pdf", 0))).toBeNull();
});
