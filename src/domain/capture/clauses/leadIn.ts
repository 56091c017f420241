import { FILLER, QUESTION_LABEL, REQUEST } from "./leadInRules";
import type { Reference } from "../matching/defineRule";
import { isFreeWord, type SchedulePhrase, type Token } from "../tokens/token";

/** What comes before the first word of an item's title. */
export type LeadIn = {
  /** The first word of the title; a boundary when the lead-in is all there is. */
  head: Token;
  /** Where a question's title starts: like `head`, but before any date phrase or request. */
  questionHead: Token;
  /** Has a phrase such as "remind me to" or "I need to". */
  hasRequest: boolean;
  /** Has "question:". */
  hasQuestionLabel: boolean;
  openingPhrase: SchedulePhrase | null;
};

const MAX_STEP_COUNT = 24;

/** Link a request to its content, also across a date: "remind me tomorrow to call". */
const REQUEST_LINKS = new Set(["to", "about", "of", "that", "really", "probably"]);
const PAUSES = new Set([",", ":", "-", "…", "..."]);

const FIRST_KEYS = new Set([
  ...FILLER.firstKeys,
  ...REQUEST.firstKeys,
  ...QUESTION_LABEL.firstKeys,
  ...PAUSES,
]);

/** Skips the connectors, fillers, request phrases and marked phrases from `first`, but not past `end`. */
export function readLeadIn(first: Token, end: Token, reference: Reference): LeadIn {
  const leadIn: LeadIn = {
    head: first,
    questionHead: first,
    hasRequest: false,
    hasQuestionLabel: false,
    openingPhrase: null,
  };
  if (!first.phrase && !FIRST_KEYS.has(first.key)) return leadIn;

  for (let count = 0; count < MAX_STEP_COUNT && leadIn.head !== end; count += 1) {
    const token = leadIn.head;
    const { phrase } = token;
    if (phrase?.kind === "retraction") break;
    const request = phrase ? null : REQUEST.match(token, reference);
    const label = phrase ? null : QUESTION_LABEL.match(token, reference);
    let next = (phrase ?? request ?? label ?? FILLER.match(token, reference))?.next;
    if (!next && (PAUSES.has(token.word) || (leadIn.hasRequest && REQUEST_LINKS.has(token.word))))
      next = token.next;
    if (
      !next ||
      next.startIndex > end.startIndex ||
      (!phrase && !isFreeWord(next.previous) && next.previous.phrase)
    )
      break;

    if (phrase?.kind === "schedule") leadIn.openingPhrase ??= phrase;
    leadIn.hasRequest ||= request !== null || phrase?.kind === "add";
    leadIn.hasQuestionLabel ||= label !== null;
    const staysInQuestion = request !== null || phrase?.kind === "schedule" || phrase?.kind === "priority";
    if (leadIn.questionHead === token && !staysInQuestion) leadIn.questionHead = next;
    leadIn.head = next;
  }
  return leadIn;
}
