/** Decides whether a date or time phrase is part of the name of a person, a business or a work. */
import {
  findWordBefore,
  isFreeWord,
  listTokens,
  type SchedulePhrase,
  type Token,
  TOKEN_CLASS,
} from "../../tokens/token";
import {
  isCapitalized,
  isKnownPerson,
  isNumeric,
  isPerson,
  isPossessive,
  isSpelledNumber,
  isVerb,
  matchTerm,
} from "../../tokens/wordClasses";
import { awaitsObject } from "../../tokens/wordContext";
import { ADVERBIAL_STARTS } from "../../vocabulary/calendarWords";
import { CONNECTORS, FUNCTION_WORDS, NOUN_MARKERS, PREPOSITIONS } from "../../vocabulary/functionWords";
import {
  DATE_LIKE_GIVEN_NAMES,
  DATE_LIKE_NAMES,
  DATE_LIKE_TITLES,
  NAME_LIKE_SCRIPTURE_BOOKS,
  SCRIPTURE_BOOKS,
} from "../../vocabulary/names";
import { AMBIGUOUS_HONORIFICS, HONORIFICS } from "../../vocabulary/people";
import {
  ADDRESSING_VERBS,
  AUTHORED_WORK_VERBS,
  MEDIA_VERBS,
  SHOPPING_VERBS,
  STUDY_VERBS,
  TRANSFER_VERBS,
  VIEWING_VERBS,
} from "../../vocabulary/verbs";

const MAX_NAME_WORD_COUNT = 6;
const CONVENIENCE_STORE = /^(?:at|from)7(?:[-/]11|-?eleven)$/;

/** True for "Mr Friday", "Mrs Noon" and "Call Dr Sun", and false for "see the Dr Friday". */
export function isSurname(token: Token): boolean {
  const honorific = token.previous;
  if (!HONORIFICS.has(honorific.word)) return false;
  const isWeekday = token.key === TOKEN_CLASS.weekday;
  const before = honorific.previous;
  if (NOUN_MARKERS.has(before.word)) return false;
  if (!AMBIGUOUS_HONORIFICS.has(honorific.word)) return isWeekday || isCapitalized(token);
  return isWeekday && isFreeWord(before) && isCapitalized(honorific) && isCapitalized(token);
}

/** True when one of DATE_LIKE_NAMES starts before the phrase and ends with it: "USA Today", but not "fly to the USA today". */
function endsKnownName({ first, next }: SchedulePhrase): boolean {
  if (!isCapitalized(first)) return false;
  const start = findWordBefore(
    first,
    MAX_NAME_WORD_COUNT,
    (token) => matchTerm(token, DATE_LIKE_NAMES) === next,
  );
  return start !== null && start.text !== start.word;
}

function startsKnownTitle({ first }: SchedulePhrase): boolean {
  return matchTerm(PREPOSITIONS.has(first.word) ? first.next : first, DATE_LIKE_TITLES) !== null;
}

/** True for "email Mon about rent", "text Noon about it" and "give May 20 back", whose verb would otherwise have no object. */
function namesRecipient({ first, next, parts }: SchedulePhrase): boolean {
  const verb = first.previous;
  if (!isFreeWord(next)) return false;
  const isName =
    DATE_LIKE_GIVEN_NAMES.has(first.word) ||
    (isCapitalizedCommonWord(first) && !isCapitalized(next) && !parts[0]?.reading.repeat);
  if (!isName || !awaitsObject(verb)) return false;
  const isNameAlone = first.next === next;
  if (ADDRESSING_VERBS.has(verb.word)) return isNameAlone && !CONNECTORS.has(next.word);
  const hasAmount = first.next.key === TOKEN_CLASS.number && first.next.next === next;
  return (
    (isNameAlone || hasAmount) &&
    TRANSFER_VERBS.has(verb.word) &&
    (next.word === "back" || next.word === "for")
  );
}

/** True for "Romans 8:28" and "study Luke 2:15", and false for "pick up Luke 3:20". */
function isVerse({ first, next, parts }: SchedulePhrase): boolean {
  if (first.key !== TOKEN_CLASS.clock || parts.length > 1 || !isNumeric(next.previous)) return false;
  const book = first.previous;
  if (!NAME_LIKE_SCRIPTURE_BOOKS.has(book.word)) return SCRIPTURE_BOOKS.has(book.word);
  const before = book.previous;
  if (before.kind !== "word") return parts.every(({ reading }) => reading.isAmbiguous);
  return STUDY_VERBS.has(before.word) || (before.word === "up" && before.previous.word === "look");
}

/** True for "at Five Below" and "get milk from 7-11", and false for "babysit from 7-11". */
function isNumberInBusinessName(phrase: SchedulePhrase): boolean {
  const { first, next } = phrase;
  if (first.text !== "at" && first.text !== "from") return false;
  const number = first.next;
  if (number.next === next && isSpelledNumber(number)) {
    const continuesName = isFreeWord(next) && isCapitalized(next) && !isKnownPerson(next) && !isVerb(next);
    return continuesName && isCapitalized(number);
  }
  if (!number.word.startsWith("7")) return false;
  const words = listTokens(phrase).map(({ word }) => word);
  return (
    CONVENIENCE_STORE.test(words.join("")) &&
    (first.word === "at" ||
      findWordBefore(first, MAX_NAME_WORD_COUNT, ({ word }) => SHOPPING_VERBS.has(word)) !== null)
  );
}

/** True for "meet on 5th and Main", and false for "pay on 5th and call Sam". */
function isStreetCorner({ first, next }: SchedulePhrase): boolean {
  if (first.word !== "on" || first.next.key !== TOKEN_CLASS.ordinal || first.next.next !== next) return false;
  const street = next.next;
  const isName = isFreeWord(street) && isCapitalized(street) && !isKnownPerson(street) && !isVerb(street);
  return (next.word === "and" || next.word === "&") && isName && !isFreeWord(street.next);
}

/** True when the phrase opens the object of a media verb: "watch Friday the 13th", "play Tomorrow Never Knows". */
function startsNameOfWork({ first, next, parts }: SchedulePhrase): boolean {
  const verb = first.previous.word;
  const start = verb === "listen" && first.word === "to" ? first.next : first;
  if (!MEDIA_VERBS.has(verb) || !isCapitalized(start)) return false;
  const isWholeName =
    VIEWING_VERBS.has(verb) && first.next !== next && !parts.some(({ reading }) => reading.clock);
  return isWholeName || (isFreeWord(next) && isCapitalized(next) && !isVerb(next));
}

/** True for "listen to 3 AM" and "watch 3:10 to Yuma", whose verb would otherwise have no object. */
function isTimeAsMediaObject({ first, next, parts }: SchedulePhrase): boolean {
  const verb = first.previous;
  const opensObject =
    verb.word === "listen"
      ? first.word === "to" && verb.previous.word !== "to"
      : VIEWING_VERBS.has(verb.word) &&
        first.key === TOKEN_CLASS.clock &&
        next.word === "to" &&
        isCapitalized(next.next);
  return opensObject && awaitsObject(verb) && parts.every(({ reading }) => reading.clock && !reading.date);
}

/** True for "read Every Day by David Levithan", and false for "read every day by the window". */
function precedesAuthor({ first, next }: SchedulePhrase): boolean {
  if (next.word !== "by" || !isPerson(next.next) || isPossessive(next.next)) return false;
  const verb = first.previous;
  const start = verb.word === "listen" && first.word === "to" ? first.next : first;
  return isCapitalized(start) && AUTHORED_WORK_VERBS.has(verb.word);
}

/** True for a date or time word that has a capital only in a name, unlike "Friday", "March" and "PM". */
function isCapitalizedCommonWord(token: Token): boolean {
  const isProperNoun = token.key !== token.word && !isSpelledNumber(token);
  return (
    isCapitalized(token) &&
    !isProperNoun &&
    !FUNCTION_WORDS.has(token.word) &&
    !ADVERBIAL_STARTS.has(token.word)
  );
}

/** True when the phrase is part of the name of a work: "watch High Noon", "read Iliad 9:12". */
function isInNameOfWork(phrase: SchedulePhrase): boolean {
  const { first, parts } = phrase;
  // In "Renew Passport Next Week" and "… In 2 Weeks", capitals are only the writer's habit.
  const isAdverbial = first.word === "in" ? isCapitalized(first) : ADVERBIAL_STARTS.has(first.word);
  if (isAdverbial || first.word === "at" || first.word === "by") return false;
  const verb = findWordBefore(
    first,
    MAX_NAME_WORD_COUNT,
    (token) => MEDIA_VERBS.has(token.word) || !(isCapitalized(token) || FUNCTION_WORDS.has(token.word)),
  );
  if (!verb || !MEDIA_VERBS.has(verb.word)) return false;
  const isPassage = first.key === TOKEN_CLASS.clock && parts.every(({ reading }) => reading.isAmbiguous);
  return isPassage || listTokens(phrase).some(isCapitalizedCommonWord);
}

export function isInProperName(phrase: SchedulePhrase): boolean {
  return (
    endsKnownName(phrase) ||
    startsKnownTitle(phrase) ||
    namesRecipient(phrase) ||
    isVerse(phrase) ||
    isNumberInBusinessName(phrase) ||
    isStreetCorner(phrase) ||
    startsNameOfWork(phrase) ||
    precedesAuthor(phrase) ||
    isTimeAsMediaObject(phrase) ||
    isInNameOfWork(phrase)
  );
}
