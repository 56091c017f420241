import { defineChoice, definePhrases, defineRule } from "../../../matching/defineRule";
import type { DayQuery } from "../../types";

const NEW_YEARS = "new year's|years|year";

export const FIXED_HOLIDAY = defineChoice<DayQuery>([
  definePhrases({ month: 1, day: 1 }, [`${NEW_YEARS} day?`]),
  definePhrases({ month: 2, day: 14 }, ["st? valentine's|valentines|valentine day?"]),
  definePhrases({ month: 3, day: 17 }, ["st|saint patrick's|patricks day"]),
  definePhrases({ month: 10, day: 31 }, ["halloween|hallowe'en"]),
  definePhrases({ month: 12, day: 24 }, ["christmas|xmas eve"]),
  definePhrases({ month: 12, day: 25 }, ["christmas|xmas day?"]),
  definePhrases({ month: 12, day: 26 }, ["boxing day"]),
  definePhrases({ month: 12, day: 31 }, [`${NEW_YEARS} eve`, "nye"]),
]);

/** A date only after one of these words, since "Christmas presents" is a title. */
const HOLIDAY_PREPOSITIONS = new Set(["on", "by", "due", "every", "until", "till", "through", "from"]);

export const HOLIDAY_RULE = defineRule("holiday", [FIXED_HOLIDAY], (day, { first }) =>
  HOLIDAY_PREPOSITIONS.has(first.previous.word) ? day : null,
);
