import type { EventKind } from "../../../types/entities";
import { MAX_PERSON_LENGTH } from "../../limits";
import { definePhrases } from "../rules/defineRule";
import { type Token, TOKEN_CLASS } from "../tokens/token";
import { isCapitalized, isKnownPerson, isNumeric, isPossessive, matchTerm } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { FUNCTION_WORDS, LINKING_VERBS, PREPOSITIONS, SUBORDINATORS } from "../vocabulary/functionWords";
import {
  ABSENCE_LINKS,
  BIRTHDAY_WORDS,
  LEAVE_NOUNS,
  LEAVE_STATES,
  OCCASIONS,
  SHARED_ACTIVITIES,
  TRAVEL_NOUNS,
  TRAVEL_STATES,
} from "../vocabulary/occasions";
import { IMPERSONAL_NOUNS, VERB_LIKE_NAMES } from "../vocabulary/people";

export type EventReading = { kind: EventKind; person: string | null };

const MAX_SUBJECT_WORD_COUNT = 5;
/** No event's name needs more of its title than this. */
const MAX_WORD_COUNT = 12;
const FIRST_PERSON = defineWords("i i'm im i'll i've me my");
const NO_PERSON = defineWords("we we're we'll we've our us it's there's the");
const HEAD_ENDINGS = defineWords(", : - ( @ v starts begins ends moved will has");
const TIME_SPANS = defineWords("day days week weeks time morning afternoon night weekend");

/** "I have a" and the like, which introduce an event and are left out of its title. */
export const EVENT_INTRODUCTION = definePhrases(true, [
  "i|we also|still? have got? a|an?",
  "i've|ive|we've also? got? a|an?",
  "i|we? got a|an",
  "there's|theres also? a|an?",
  "there is a|an",
  "it's",
]);

export function isAbsence(event: EventReading | null): boolean {
  return event?.kind === "trip" || event?.kind === "vacation";
}

function formatPerson(subject: readonly Token[]): string | null {
  const [first] = subject;
  if (!first) return null;
  if (subject.length === 1 && FIRST_PERSON.has(first.word)) return "Me";
  const hasDeterminer = first.word === "my" || NO_PERSON.has(first.word);
  const name = subject
    .slice(hasDeterminer ? 1 : 0)
    .map(({ text }) => text)
    .join(" ")
    .replace(/['’]s$/i, "");
  return name
    ? (name.charAt(0).toUpperCase() + name.slice(1)).normalize("NFC").slice(0, MAX_PERSON_LENGTH)
    : null;
}

/** Returns the words up to the first preposition or verb; the last of them is the phrase's head. */
function readNounPhrase(words: readonly Token[]): readonly Token[] {
  const endIndex = words.findIndex(
    (token, index) =>
      index > 0 &&
      (PREPOSITIONS.has(token.word) || HEAD_ENDINGS.has(token.word) || LINKING_VERBS.has(token.word)) &&
      !(token.word === "on" && words[index - 1]?.word === "one"),
  );
  return (endIndex < 0 ? words : words.slice(0, endIndex)).filter(({ kind }) => kind === "word");
}

/** Returns whose the noun after `modifiers` is: "Alex's work", "my", "Priya". */
function readOwner(modifiers: readonly Token[], mayBeAnyName: boolean): string | null {
  const possessiveIndex = modifiers.map(isPossessive).lastIndexOf(true);
  if (possessiveIndex >= 0) return formatPerson(modifiers.slice(0, possessiveIndex + 1));
  const names = modifiers.filter(
    (token) => !IMPERSONAL_NOUNS.has(token.word) && !isNumeric(token) && !/^an?$/.test(token.word),
  );
  const isName =
    names.some(isKnownPerson) ||
    (mayBeAnyName && names.length <= 2) ||
    names.every(({ word }) => word === "my");
  return isName ? formatPerson(names) : null;
}

/** Returns the words before the linking words that end at `index`, or null when they are no subject. */
function readSubject(words: readonly Token[], index: number): readonly Token[] | null {
  const before = words.slice(0, index).filter(({ kind, word }) => kind === "word" || word === "&");
  const linkIndex = before.findIndex(
    (token, at) => at > 0 && ABSENCE_LINKS.has(token.word) && before[at - 1]?.word !== "and",
  );
  const subject = linkIndex < 0 ? before : before.slice(0, linkIndex);
  if (subject.length === 1 && subject[0]?.word === "on") return [];
  return subject.length > MAX_SUBJECT_WORD_COUNT || subject.some(({ word }) => PREPOSITIONS.has(word))
    ? null
    : subject;
}

function readBirthday(words: readonly Token[], nounPhrase: readonly Token[]): EventReading | null {
  const turnsIndex = words.findIndex(
    ({ word, next }) => (word === "turns" || word === "turning") && isNumeric(next),
  );
  if (turnsIndex > 0) return { kind: "birthday", person: formatPerson(readSubject(words, turnsIndex) ?? []) };

  const [first, ...rest] = nounPhrase;
  const head = nounPhrase[nounPhrase.length - 1];
  if (!first || !head) return null;
  if (BIRTHDAY_WORDS.has(first.word) && rest.every((token) => isCapitalized(token) || isKnownPerson(token))) {
    const names = words.slice(1).filter(({ kind, word }) => kind === "word" && !PREPOSITIONS.has(word));
    return { kind: "birthday", person: formatPerson(names.slice(0, MAX_SUBJECT_WORD_COUNT)) };
  }
  // "Dad's 60th".
  const isAge = head.key === TOKEN_CLASS.ordinal && isPossessive(head.previous);
  if (!BIRTHDAY_WORDS.has(head.word) && !isAge) return null;
  return { kind: "birthday", person: readOwner(nounPhrase.slice(first.word === "it's" ? 1 : 0, -1), true) };
}

function namesOccasion(nounPhrase: readonly Token[]): boolean {
  // A number or a name may follow the head: "Flight BA 117", "Dentist Emma".
  for (let index = nounPhrase.length - 1; index >= 0; index -= 1) {
    const token = nounPhrase[index];
    if (!token) break;
    const isTermEnd = [token, token.previous, token.previous.previous].some(
      (start) => matchTerm(start, OCCASIONS) === token.next,
    );
    if (
      isTermEnd ||
      OCCASIONS.has(token.word) ||
      (SHARED_ACTIVITIES.has(token.word) && token.next.word === "with")
    )
      return true;
    if (!/^[A-Z\d#]/.test(token.text) && !isKnownPerson(token) && !isNumeric(token)) return false;
  }
  return false;
}

/** "Eli has a haircut", "the kids have swim practice". */
function attendsOccasion(words: readonly Token[]): boolean {
  const verbIndex = words.findIndex(({ word }) => /^(?:has|have|having|got)$/.test(word));
  return (
    verbIndex > 0 &&
    words[verbIndex + 1]?.word !== "to" &&
    namesOccasion(readNounPhrase(words.slice(verbIndex + 1)))
  );
}

function isPersonal(subject: readonly Token[]): boolean {
  const last = subject[subject.length - 1];
  return !last || !(IMPERSONAL_NOUNS.has(last.word) || OCCASIONS.has(last.word)) || isKnownPerson(last);
}

/** "Dad is away", "Ana off", "Sam on holiday". */
function readAbsenceState(words: readonly Token[]): EventReading | null {
  const isOnLeave = words.some(({ word }) => LEAVE_NOUNS.has(word));
  for (const [index, token] of words.entries()) {
    const isLinkedNoun =
      /^(?:on|a)$/.test(token.previous.word) ||
      token.previous.previous.word === "a" ||
      token.previous.previous.word === "on";
    const isNoun = isLinkedNoun && index > 0 && (TRAVEL_NOUNS.has(token.word) || LEAVE_NOUNS.has(token.word));
    const isTravel = TRAVEL_NOUNS.has(token.word) ? isNoun : matchTerm(token, TRAVEL_STATES) !== null;
    if (!isNoun && !isTravel && !matchTerm(token, LEAVE_STATES)) continue;

    const subject = readSubject(words, index);
    if (!subject) return null;
    const isTimeOff = token.word === "off" && TIME_SPANS.has(token.previous.word);
    if (isTimeOff) return { kind: "vacation", person: readOwner(subject, true) };
    if (!isPersonal(subject) && !isNoun && token.word === "off") return null;
    const isTrip =
      (isTravel || (token.word === "off" && token.next.word === "to" && !token.next.phrase)) && !isOnLeave;
    const person = isPersonal(subject) && subject[0]?.word !== "a" ? formatPerson(subject) : null;
    return { kind: isTrip ? "trip" : "vacation", person };
  }
  return null;
}

/** "Alex's work trip", "Half term holiday". */
function readAbsenceNoun(nounPhrase: readonly Token[]): EventReading | null {
  const head = nounPhrase[nounPhrase.length - 1]?.word ?? "";
  if (!TRAVEL_NOUNS.has(head) && !LEAVE_NOUNS.has(head)) return null;
  const modifiers = nounPhrase.slice(0, -1);
  return { kind: TRAVEL_NOUNS.has(head) ? "trip" : "vacation", person: readOwner(modifiers, false) };
}

/** "Priya is in Berlin", "I'm going to Rome". */
function readStay(words: readonly Token[]): EventReading | null {
  const index = words.findIndex(
    ({ word, previous }) =>
      word === "in" || (word === "to" && /^(?:going|flying|heading)$/.test(previous.word)),
  );
  const place = words[index + 1];
  const subject = index >= 0 && place ? readSubject(words, index) : null;
  if (!subject || !place || !isPersonal(subject) || /^(?:town|hospital|the|charge|for)$/.test(place.word))
    return null;
  const isPerson =
    subject.some(
      (token) => isKnownPerson(token) || FUNCTION_WORDS.has(token.word) || VERB_LIKE_NAMES.has(token.word),
    ) ||
    (subject.length <= 2 &&
      (isCapitalized(place) ||
        subject.length < index ||
        !subject.some(({ word }) => /(?:s|ing)$/.test(word))));
  return isPerson ? { kind: "trip", person: formatPerson(subject) } : null;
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
  const last = nounPhrase[nounPhrase.length - 1];
  // "Doctor" is an occasion, but "doctor on holiday" is an absence.
  const isOccasion = namesOccasion(nounPhrase);
  const absence =
    isOccasion && !(last && isKnownPerson(last))
      ? null
      : (readAbsenceState(words) ?? readAbsenceNoun(nounPhrase));
  if (absence) return absence;
  if (isOccasion || attendsOccasion(words)) return { kind: "other", person: null };
  return mayLastDays ? readStay(words) : null;
}
