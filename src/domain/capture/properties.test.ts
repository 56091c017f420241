import { execFileSync } from "node:child_process";

import fc from "fast-check";

import { parseCapture } from "./parseCapture";
import { CONTEXT } from "../../../test/fixtures/capture/parseText";
import { MAX_CAPTURE_LENGTH, MAX_TITLE_LENGTH } from "../limits";

const RUN_OPTIONS = { seed: 20270113, numRuns: 3_000 };

/** Nouns that no rule knows, so only a title may hold them. */
const UNKNOWN_WORDS = ["zebra", "quartz", "Wexford"];
const GRAMMAR_WORDS =
  `buy|call|add|put|the|my|to|on|at|by|in|from|for|of|and|then|oh|um|is|due|it|with|milk|Dad|dentist|away|birthday
|I need to|remind me|I have a|when does|no wait|make that|today|tomorrow|tonight|Friday|sat|Mondays|next week|this weekend
|until|between|every|daily|every other|starting|morning|night|Dec|Feb|may|3|12|30|31st|first|twenty|half past|pm|am|3:30
|11pm|1am|midnight|2/29|2028|days|weeks|minutes|asap|!!|urgent|#work|groceries|Work:|list|-|,|.|?|;|(|)|"|🎉`
    .split(/\n?\|/)
    .concat("\n", "\n- ");

const sentenceArbitrary = fc
  .array(fc.constantFrom(...GRAMMAR_WORDS, ...UNKNOWN_WORDS), { maxLength: 14 })
  .map((words) => words.join(" "));
const textArbitrary = fc.oneof(
  { arbitrary: sentenceArbitrary, weight: 5 },
  fc.string({ unit: "binary" }),
  fc.string(),
);

const rangeArbitrary = fc
  .tuple(fc.nat(60), fc.nat(12))
  .map(([startIndex, length]) => ({ startIndex, endIndex: startIndex + length + 1 }));
const contextArbitrary = fc.record(
  {
    lists: fc.constant(CONTEXT.lists),
    referenceDateTime: fc
      .date({ min: new Date("2026-01-01"), max: new Date("2032-12-31"), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 16)),
    dateOrder: fc.constantFrom("MDY", "DMY"),
    isPartial: fc.boolean(),
    forcedType: fc.constantFrom(undefined, undefined, undefined, "task", "event", "question"),
    rejectedRanges: fc.array(rangeArbitrary, { maxLength: 1 }),
    joinedIndexes: fc.array(fc.nat(60), { maxLength: 3 }),
  },
  { noNullPrototype: true },
);

/** Fails when the parser throws or `check` does, on any generated input. */
function checkProperty(check) {
  fc.assert(
    fc.property(textArbitrary, contextArbitrary, (text, context) => {
      check(parseCapture(text, context), text, context);
    }),
    RUN_OPTIONS,
  );
}

test("every title has 1 to 200 characters", () => {
  checkProperty((items) => {
    for (const { title } of items) {
      expect(title.trim()).not.toBe("");
      expect(title.length).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
    }
  });
});

test("every word is in a title, in the notes or in a span", () => {
  checkProperty((items, text) => {
    if (items.length === 0) return;
    const keptText = items.map(({ title, notes }) => `${title}${notes}`.toLowerCase()).join(" ");
    const spans = items.flatMap((item) => item.spans);
    for (const { 0: word, index } of text.matchAll(/[a-z]+|\d+/gi)) {
      const isInSpan = spans.some(({ startIndex, endIndex }) => startIndex <= index && index < endIndex);
      if (!isInSpan) expect(keptText.normalize("NFD")).toContain(word.toLowerCase());
    }
  });
});

test("a word that no rule knows is never discarded", () => {
  checkProperty((items, text) => {
    const keptText = items.map(({ title }) => title.toLowerCase()).join(" ");
    for (const word of UNKNOWN_WORDS.filter((each) => text.includes(each)))
      expect(keptText).toContain(word.toLowerCase());
  });
});

test("an item's spans lie inside the input, in order and without overlap", () => {
  checkProperty((items, text) => {
    for (const { spans } of items) {
      const indexes = [
        0,
        ...spans.flatMap(({ startIndex, endIndex }) => [startIndex, endIndex]),
        text.length,
      ];
      expect(indexes).toEqual([...indexes].sort((left, right) => left - right));
      expect(spans.filter(({ startIndex, endIndex }) => startIndex === endIndex)).toEqual([]);
    }
  });
});

test("no reading overlaps a rejected range", () => {
  checkProperty((items, _text, { rejectedRanges }) => {
    const readings = items.flatMap(({ spans }) => spans).filter(({ kind }) => kind !== "discarded");
    for (const range of rejectedRanges) {
      expect(
        readings.filter((span) => span.startIndex < range.endIndex && span.endIndex > range.startIndex),
      ).toEqual([]);
    }
  });
});

test("dates and times are real, and an end is never before its start", () => {
  checkProperty((items) => {
    for (const { date, endDate, time, endTime } of items) {
      if (!date) {
        expect([endDate, time, endTime]).toEqual([null, null, null]);
        continue;
      }
      const start = `${date}T${time ?? "00:00"}`;
      const end = `${endDate ?? date}T${endTime ?? "23:59"}`;
      expect([start, end].map((each) => new Date(`${each}Z`).toISOString().slice(0, 16))).toEqual([
        start,
        end,
      ]);
      expect(end >= start).toBe(true);
    }
  });
});

test("an item has only the fields of its type", () => {
  checkProperty((items, _text, { forcedType }) => {
    for (const item of items) {
      expect(item.type).toBe(forcedType ?? item.type);
      expect(item.eventKind !== null).toBe(item.type === "event");
      expect(item).toMatchObject(item.type === "task" ? { endDate: null, endTime: null } : { repeat: null });
    }
  });
});

test("the result does not depend on the time zone", () => {
  const inputs = fc.sample(fc.tuple(sentenceArbitrary, contextArbitrary), { ...RUN_OPTIONS, numRuns: 500 });
  const script = `
    const { parseCapture } = require(${JSON.stringify(require.resolve("./parseCapture"))});
    const inputs = JSON.parse(require("node:fs").readFileSync(0, "utf8"));
    console.log(JSON.stringify(inputs.map(([text, context]) => parseCapture(text, context))));`;
  const expected = inputs.map(([text, context]) => parseCapture(text, context));

  // A process reads its time zone once, so each zone needs a process of its own.
  for (const TZ of ["Pacific/Auckland", "America/Los_Angeles"]) {
    const options = { input: JSON.stringify(inputs), env: { ...process.env, TZ }, encoding: "utf8" };
    expect(
      JSON.parse(execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], options)),
    ).toEqual(expected);
  }
});

test.each(["x", "buy milk and ", "tomorrow ", "3-", "\n", '"', "no wait 3pm "])(
  "%j repeated up to the length limit parses",
  (unit) => {
    const text = `Call ${unit.repeat(MAX_CAPTURE_LENGTH)}`.slice(0, MAX_CAPTURE_LENGTH);
    expect(parseCapture(text, CONTEXT)[0].title).toMatch(/^Call/);
  },
);
