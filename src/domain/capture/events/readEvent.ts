import { readAbsenceNoun, readAbsenceState, readStay } from "./absences";
import { readBirthday } from "./birthdays";
import { readNounPhrase } from "./subjects";
import type { EventReading } from "./types";
import { definePhrases } from "../matching/defineRule";
import type { Token } from "../tokens/token";
import { isKnownPerson, isNumeric, matchTerm } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { SUBORDINATORS } from "../vocabulary/functionWords";
import { OCCASIONS, SHARED_ACTIVITIES } from "../vocabulary/occasions";

export const OTHER_EVENT: EventReading = { kind: "other", person: null };

/** "I have a" and the like, which introduce an event and are left out of its title. */
export const EVENT_INTRODUCTION = definePhrases(true, [
  "i|we also|still? have got? a|an?",
  "i've|ive|we've also? got? a|an?",
  "i|we? got a|an",
  "there's|theres also? a|an?",
  "there is a|an",
  "it's",
]);

/** No event's name needs more of its title than this. */
const MAX_WORD_COUNT = 12;
const ATTENDING_VERBS = defineWords("has have having got");
const NAME_OR_CODE = /^[A-Z\d#]/;

function endsOccasion(token: Token): boolean {
  const { word, previous, next } = token;
  if (OCCASIONS.has(word) || (SHARED_ACTIVITIES.has(word) && next.word === "with")) return true;
  return matchTerm(previous, OCCASIONS) === next || matchTerm(previous.previous, OCCASIONS) === next;
}

/** True when the phrase's head is an occasion. A code or a name may follow it: "Flight BA 117", "Dentist Emma". */
function namesOccasion(nounPhrase: readonly Token[]): boolean {
  const head = nounPhrase.at(-1);
  if (!head) return false;
  if (endsOccasion(head)) return true;
  const isNameOrCode = NAME_OR_CODE.test(head.text) || isKnownPerson(head) || isNumeric(head);
  return isNameOrCode && namesOccasion(nounPhrase.slice(0, -1));
}

/** "Eli has a haircut", "the kids have swim practice". */
function attendsOccasion(words: readonly Token[]): boolean {
  const verbIndex = words.findIndex(({ word, next }) => ATTENDING_VERBS.has(word) && next.word !== "to");
  return verbIndex > 0 && namesOccasion(readNounPhrase(words.slice(verbIndex + 1)));
}

/**
 * Returns the kind of event that the words of a title name, or null when they name none.
 * `mayLastDays` says that the item's date is, or can be, a range.
 */
export function readEvent(titleTokens: readonly Token[], mayLastDays: boolean): EventReading | null {
  const words = titleTokens.slice(0, MAX_WORD_COUNT);
  if (SUBORDINATORS.has(words[0]?.word ?? "")) return null;
  const nounPhrase = readNounPhrase(words);
  const birthday = readBirthday(words, nounPhrase);
  if (birthday) return birthday;

  const head = nounPhrase.at(-1);
  const isOccasion = namesOccasion(nounPhrase);
  // "Doctor" is an occasion, but "doctor on holiday" is an absence.
  if (isOccasion && !(head && isKnownPerson(head))) return OTHER_EVENT;
  const absence = readAbsenceState(words) ?? readAbsenceNoun(nounPhrase);
  if (absence) return absence;
  if (isOccasion || attendsOccasion(words)) return OTHER_EVENT;
  return mayLastDays ? readStay(words) : null;
}
