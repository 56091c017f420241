import { NUMBER, TIME_UNIT } from "./terminals";
import { defineChoice, defineRule, defineTerminal } from "../../matching/defineRule";
import { TOKEN_CLASS } from "../../tokens/token";
import { MINUTES_PER_HOUR } from "../calendar";
import type { DateOffset } from "../types";

const MAX_COUNT = 999;

const COUNT = defineChoice([
  defineRule("number", [NUMBER, "more?"], (count) => (count <= MAX_COUNT ? count : null)),
  defineRule("a or an", ["a|an|another"], () => 1),
  defineRule("a couple", ["a? couple|pair of?"], () => 2),
  defineRule("a few", ["a few"], () => 3),
]);

/** A length of time in days or longer units. */
export const DATE_OFFSET = defineRule(
  "count and unit",
  [COUNT, TIME_UNIT],
  (count, unit): DateOffset | null => {
    if (unit === "fortnights") return { count: count * 2, unit: "weeks" };
    return unit === "seconds" || unit === "minutes" || unit === "hours" ? null : { count, unit };
  },
);

/** "2.5", "1.25" or "3/4". */
const FRACTION = defineTerminal(
  [TOKEN_CLASS.decimal, TOKEN_CLASS.clock, TOKEN_CLASS.numericDate],
  ({ word }) => {
    const [numerator, denominator = "1"] = word.split("/");
    const value = Number(numerator) / Number(denominator);
    return value > 0 && value <= MAX_COUNT ? value : null;
  },
);

const HOURS = "hour|hours|hr|hrs|h";
const MINUTES = "minute|minutes|min|mins|m";

function toMinutes(hourCount: number): number {
  return Math.round(hourCount * MINUTES_PER_HOUR);
}

/** A length of time in minutes. */
export const MINUTE_COUNT = defineChoice([
  defineRule("minutes", [COUNT, MINUTES], (count) => count),
  defineRule("hours", [COUNT, HOURS], (count) => toMinutes(count)),
  defineRule("fraction of an hour", [FRACTION, `of? an? ${HOURS}`], (count) => toMinutes(count)),
  defineRule("hours and minutes", [COUNT, `${HOURS} and?`, NUMBER, MINUTES], (hours, minutes) =>
    minutes < MINUTES_PER_HOUR ? toMinutes(hours) + minutes : null,
  ),
  defineTerminal([TOKEN_CLASS.clock], ({ word, value }) =>
    word.includes("h") ? toMinutes(value) + Number(word.slice(-2)) : null,
  ),
  defineRule("half an hour", [`a? half a|an? ${HOURS}`], () => toMinutes(0.5)),
  defineRule("a half-hour", ["a? half-hour"], () => toMinutes(0.5)),
  defineRule("an hour and a half", [COUNT, `${HOURS} and a half`], (count) => toMinutes(count + 0.5)),
  defineRule("two and a half hours", [COUNT, `and a? half ${HOURS}`], (count) => toMinutes(count + 0.5)),
  defineRule("1 1/2 hours", [NUMBER, FRACTION, HOURS], (count, fraction) =>
    fraction < 1 ? toMinutes(count + fraction) : null,
  ),
  defineRule("quarter of an hour", ["quarter of? an? hour"], () => toMinutes(0.25)),
  defineRule("quarters of an hour", [COUNT, "quarter|quarters of? an? hour"], (count) =>
    toMinutes(count / 4),
  ),
]);
