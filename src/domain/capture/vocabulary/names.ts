import { defineTerms } from "./defineWords";

/** Periodicals, businesses, works and named days that end in a date word. They count only when written with capitals. */
export const DATE_LIKE_NAMES = defineTerms(`
  usa today, psychology today, christianity today, india today, history today, physics today, entertainment tonight,
  last week tonight, women's weekly, woman's weekly, publishers weekly, guardian weekly, tgi friday, tgi fridays,
  any given sunday, his girl friday, bloody sunday, taking back sunday, super bowl sunday, mothering sunday,
  remembrance sunday, small business saturday, blue monday, manic monday, happy mondays, fat tuesday`);
