import { defineTerms, defineWords } from "./defineWords";

/** Periodicals, businesses, works and named days that end in a date word. They count only when written with capitals. */
export const DATE_LIKE_NAMES = defineTerms(`
  usa today, psychology today, christianity today, india today, history today, physics today, entertainment tonight,
  last week tonight, women's weekly, woman's weekly, publishers weekly, guardian weekly, tgi friday, tgi fridays,
  any given sunday, his girl friday, bloody sunday, taking back sunday, super bowl sunday, mothering sunday,
  remembrance sunday, small business saturday, blue monday, manic monday, happy mondays, fat tuesday, capri sun`);

/** Works and periodicals in which more words follow the date word, so that they need no capitals. */
export const DATE_LIKE_TITLES = defineTerms(`
  tuesdays with morrie, tomorrow never dies, tomorrow never knows, saturday night live, saturday night fever,
  friday night lights, thursday murder club, saturday evening post, sunday bloody sunday, midnight in paris`);

/** Given names that are also a month or a weekday's abbreviation. */
export const DATE_LIKE_GIVEN_NAMES = defineWords("jan april may june august mon sun");

/** Before "2:14", these make it a chapter and a verse. Books whose names are common nouns are left out. */
export const SCRIPTURE_BOOKS = defineWords(`
  genesis exodus leviticus deuteronomy chronicles nehemiah psalm psalms proverbs ecclesiastes lamentations habakkuk acts
  romans corinthians galatians ephesians philippians colossians thessalonians hebrews revelation quran surah gita`);

/** Books of scripture that are also given names, so that a time may follow them. */
export const NAME_LIKE_SCRIPTURE_BOOKS = defineWords(`
  joshua ruth samuel ezra esther isaiah jeremiah ezekiel daniel hosea joel amos jonah micah zechariah malachi matthew
  mark luke john timothy titus james peter jude`);
