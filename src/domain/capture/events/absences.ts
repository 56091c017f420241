import { formatPerson, readOwner, readSubject } from "./subjects";
import type { EventReading } from "./types";
import type { Token } from "../tokens/token";
import { isCapitalized, isKnownPerson, matchTerm } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { FUNCTION_WORDS } from "../vocabulary/functionWords";
import { LEAVE_NOUNS, LEAVE_STATES, OCCASIONS, TRAVEL_NOUNS, TRAVEL_STATES } from "../vocabulary/occasions";
import { IMPERSONAL_NOUNS, VERB_LIKE_NAMES } from "../vocabulary/people";

const TIME_SPANS = defineWords("day days week weeks time morning afternoon night weekend");
const TRAVEL_VERBS = defineWords("going flying heading");
/** After "in", these name no destination: "Gran is in town". */
const NON_DESTINATIONS = defineWords("town hospital the charge for");

export function isAbsence(event: EventReading | null): boolean {
  return event?.kind === "trip" || event?.kind === "vacation";
}

function isPersonal(subject: readonly Token[]): boolean {
  const last = subject.at(-1);
  return !last || isKnownPerson(last) || !(IMPERSONAL_NOUNS.has(last.word) || OCCASIONS.has(last.word));
}

/** True for the noun of "on holiday" and of "on a ski trip". */
function isLinkedNoun({ word, previous }: Token): boolean {
  if (!TRAVEL_NOUNS.has(word) && !LEAVE_NOUNS.has(word)) return false;
  return [previous, previous.previous].some((token) => token.word === "on" || token.word === "a");
}

function startsAbsenceState(token: Token, index: number): boolean {
  return (
    (index > 0 && isLinkedNoun(token)) ||
    (matchTerm(token, TRAVEL_STATES) ?? matchTerm(token, LEAVE_STATES)) !== null
  );
}

function isTravel(state: Token): boolean {
  const isOffTo = state.word === "off" && state.next.word === "to" && !state.next.phrase;
  return isOffTo || TRAVEL_NOUNS.has(state.word) || matchTerm(state, TRAVEL_STATES) !== null;
}

/** "Dad is away", "Ana off", "Sam on holiday", "my day off". */
export function readAbsenceState(words: readonly Token[]): EventReading | null {
  const index = words.findIndex(startsAbsenceState);
  const state = words[index];
  const subject = state && readSubject(words, index);
  if (!state || !subject) return null;
  if (state.word === "off" && TIME_SPANS.has(state.previous.word))
    return { kind: "vacation", person: readOwner(subject, true) };
  // "Heating off".
  if (state.word === "off" && !isPersonal(subject)) return null;

  const isTrip = isTravel(state) && !words.some(({ word }) => LEAVE_NOUNS.has(word));
  const person = isPersonal(subject) && subject[0]?.word !== "a" ? formatPerson(subject) : null;
  return { kind: isTrip ? "trip" : "vacation", person };
}

/** "Alex's work trip", "Half term holiday". */
export function readAbsenceNoun(nounPhrase: readonly Token[]): EventReading | null {
  const head = nounPhrase.at(-1)?.word ?? "";
  if (!TRAVEL_NOUNS.has(head) && !LEAVE_NOUNS.has(head)) return null;
  return {
    kind: TRAVEL_NOUNS.has(head) ? "trip" : "vacation",
    person: readOwner(nounPhrase.slice(0, -1), false),
  };
}

function isPersonWord(token: Token): boolean {
  return isKnownPerson(token) || FUNCTION_WORDS.has(token.word) || VERB_LIKE_NAMES.has(token.word);
}

/** "Priya is in Berlin", "I'm going to Rome". */
export function readStay(words: readonly Token[]): EventReading | null {
  const index = words.findIndex(
    ({ word, previous }) => word === "in" || (word === "to" && TRAVEL_VERBS.has(previous.word)),
  );
  const destination = index < 0 ? undefined : words[index + 1];
  const subject = destination && readSubject(words, index);
  if (!destination || !subject || !isPersonal(subject) || NON_DESTINATIONS.has(destination.word)) return null;

  // An unknown word may be a name, unless it looks like the "builders" of "builders in kitchen".
  const hasVerb = subject.length < index;
  const looksLikeCommonNoun = subject.some(({ word }) => word.endsWith("s") || word.endsWith("ing"));
  const mayBeName = subject.length <= 2 && (hasVerb || isCapitalized(destination) || !looksLikeCommonNoun);
  return mayBeName || subject.some(isPersonWord) ? { kind: "trip", person: formatPerson(subject) } : null;
}
