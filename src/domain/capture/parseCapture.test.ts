import { findRange, parseItem, parseText, parseTitles } from "../../../test/fixtures/capture/parseText";

const DICTATION =
  "um buy milk tomorrow and call the dentist on friday at three oh and dad is away december third to fifth and does the lease allow pets";

test("one dictation gives tasks, an event and a question", () => {
  expect(parseText(DICTATION)).toMatchObject([
    { type: "task", title: "Buy milk", date: "2027-01-14", listId: "Groceries" },
    { type: "task", title: "Call the dentist", date: "2027-01-15", time: "15:00" },
    {
      type: "event",
      title: "Dad is away",
      date: "2027-12-03",
      endDate: "2027-12-05",
      eventKind: "trip",
      person: "Dad",
    },
    { type: "question", title: "Does the lease allow pets?" },
  ]);
});

test.each(["", " \n ", "- ", "..."])("%j gives no item", (text) => {
  expect(parseText(text)).toEqual([]);
});

test("spans cover each interpreted phrase with its preposition", () => {
  const text = "remind me to pay rent on Friday at 3 asap #work";
  expect(
    parseItem(text).spans.map(({ startIndex, endIndex, kind }) => [text.slice(startIndex, endIndex), kind]),
  ).toEqual([
    ["remind me to", "discarded"],
    ["on Friday", "date"],
    ["at 3", "time"],
    ["asap", "priority"],
    ["#work", "list"],
  ]);
});

describe("rejectedRanges", () => {
  test.each([
    ["Pay rent on Friday", "on Friday", { date: null }],
    ["Pay rent at 3pm", "at 3pm", { time: null }],
    ["Pay rent monthly", "monthly", { repeat: null }],
    ["Pay rent asap", "asap", { priority: "none" }],
    ["Pay rent #work", "#work", { listId: null }],
    ["Add slides to work", "to work", { listId: null }],
  ])("%s keeps its words when %s is rejected", (text, phrase, fields) => {
    expect(parseItem(text, { rejectedRanges: [findRange(text, phrase)] })).toMatchObject({
      title: text,
      ...fields,
    });
  });

  test("the rest of the phrase still counts", () => {
    const text = "Pay rent Friday at 3pm";
    expect(parseItem(text, { rejectedRanges: [findRange(text, "at 3pm")] })).toMatchObject({
      title: "Pay rent at 3pm",
      date: "2027-01-15",
    });
  });

  test("rejecting a date does not change the split", () => {
    const text = "pay rent tomorrow water plants";
    expect(parseTitles(text, { rejectedRanges: [findRange(text, "tomorrow")] })).toEqual([
      "Pay rent tomorrow",
      "Water plants",
    ]);
  });
});

describe("forcedType", () => {
  test("a task keeps a range in its title and is due on its first day", () => {
    expect(parseItem("Dad away Dec 3 to 5", { forcedType: "task" })).toMatchObject({
      type: "task",
      title: "Dad away Dec 3 to 5",
      date: "2027-12-03",
      endDate: null,
      eventKind: null,
    });
  });

  test("an event may have no date", () => {
    expect(parseItem("Dad away", { forcedType: "event" })).toMatchObject({
      type: "event",
      date: null,
      eventKind: "trip",
      person: "Dad",
    });
  });

  test("an event keeps a repeat in its title", () => {
    expect(parseItem("Yoga every Monday", { forcedType: "event" })).toMatchObject({
      title: "Yoga every Monday",
      date: "2027-01-18",
      repeat: null,
    });
  });

  test("a question keeps all its words", () => {
    expect(parseItem("pay rent Friday", { forcedType: "question" })).toMatchObject({
      title: "Pay rent Friday?",
      date: "2027-01-15",
    });
  });
});

describe("joinedIndexes", () => {
  test.each([
    ["Pay rent and call Ana", "Pay rent and call Ana"],
    ["Pay rent\ncall Ana", "Pay rent call Ana"],
    ["Groceries: salt, lime", "Salt, lime"],
  ])("the second row of %j joins the first", (text, title) => {
    const joinedIndexes = [parseText(text)[1].sourceRange.startIndex];
    expect(parseTitles(text, { joinedIndexes })).toEqual([title]);
  });
});

describe("while text is typed", () => {
  const TEXTS = [
    DICTATION,
    "Pay rent, dentist wednesday at 3. Also, I need to call Ana",
    "1. pay rent\n2. swim every monday and saturday",
    "add rice, beans and tea to my shopping list",
    "find the receipt and scan it",
    "swim every tuesday and friday at six",
    "Groceries: rice, mac and cheese, wipes",
    "renew my bus pass and buy stamps",
    "call Ana tuesday make that wednesday",
    "pay rent oh and cancel the gym",
    "pay rent and then donate the coats",
    "pay rent today dentist on the twenty eighth",
    "add rice to the grocery list, and remind me to call Ana",
  ];

  function parsePrefixes(text) {
    return Array.from(text, (_character, index) => parseText(text.slice(0, index + 1), { isPartial: true }));
  }

  test.each(TEXTS)("no row of %j vanishes", (text) => {
    const rowCounts = parsePrefixes(text).map((items) => items.length);
    expect(rowCounts).toEqual([...rowCounts].sort((left, right) => left - right));
  });

  test("a name that starts like a weekday stays a name", () => {
    expect(parseItem("Call Frida", { isPartial: true })).toMatchObject({ title: "Call Frida", date: null });
  });

  test("each row keeps its start index", () => {
    const finalIndexes = parseText(DICTATION).map(({ sourceRange }) => sourceRange.startIndex);
    for (const items of parsePrefixes(DICTATION)) {
      expect(items.map(({ sourceRange }) => sourceRange.startIndex)).toEqual(
        finalIndexes.slice(0, items.length),
      );
    }
  });
});

describe("pasted text", () => {
  const CLEAN = "Don't forget to call Zoë on Friday\nDad's away Dec 3-5\nPrice the tiles #café refit";

  function summarizeItems(text) {
    return parseText(text).map(({ spans, sourceRange, title, person, ...fields }) => ({
      ...fields,
      title: title.toLowerCase().replace(/’/g, "'"),
      person: person?.toLowerCase(),
    }));
  }

  test.each([
    ["CRLF", CLEAN.replace(/\n/g, "\r\n")],
    ["a byte order mark", `\ufeff${CLEAN}`],
    ["non-breaking spaces", CLEAN.replace(/ /g, "\u00a0")],
    ["tabs and blank lines", CLEAN.replace(/ /g, "\t").replace(/\n/g, " \n\n")],
    ["NUL characters", CLEAN.replace(/$/gm, "\0")],
    ["curly apostrophes", CLEAN.replace(/'/g, "’")],
    ...[..."‐‑‒–—−"].map((dash) => [`the dash ${dash}`, CLEAN.replace("-", dash)]),
    ["capitals", CLEAN.toUpperCase()],
    ["decomposed accents", CLEAN.normalize("NFD")],
    ...["• ", "- [x] ", "* ", "☐ ", "✅ ", "10. "].map((bullet) => [
      `the bullet ${bullet}`,
      CLEAN.replace(/^/gm, bullet),
    ]),
  ])("with %s gives the same items", (_name, text) => {
    expect(summarizeItems(text)).toEqual(summarizeItems(CLEAN));
  });

  test("an emoji stays in the title and hides no date", () => {
    expect(parseItem("🎂 Order the cake tomorrow🎉")).toMatchObject({
      title: "🎂 Order the cake 🎉",
      date: "2027-01-14",
    });
  });

  test.each([
    "Comprar leche, pan y huevos mañana",
    "Позвонить маме и купить молоко",
    "明天买牛奶，然后给妈妈打电话",
  ])("%s stays whole as a task", (text) => {
    expect(parseItem(text)).toMatchObject({ type: "task", title: text, date: null });
  });
});
