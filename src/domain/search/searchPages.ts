import type { SearchLimits } from "../../types/search";

/** How many results each group gains when more are asked for. */
export const SEARCH_PAGE_SIZE = 30;

/** Short enough that the other groups stay within reach. */
export const FIRST_PAGE_LIMITS: SearchLimits = {
  task: 8,
  list: 4,
  event: 4,
  question: 4,
  answer: 4,
  note: 6,
};
