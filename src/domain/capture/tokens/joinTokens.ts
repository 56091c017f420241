import { type Token, TOKEN_CLASS } from "./token";
import { isCapitalized, isNumeric, isSpelledNumber, isVerb } from "./wordClasses";
import {
  FUNCTION_WORDS,
  HESITATIONS,
  OTHER_ABBREVIATIONS,
  PREFIX_ABBREVIATIONS,
} from "../vocabulary/functionWords";

const MAX_CALENDAR_ABBREVIATION_LENGTH = 5;

function removeToken(token: Token): void {
  token.previous.next = token.next;
  token.next.previous = token.previous;
}

function absorbNext(token: Token, text: string): void {
  token.endIndex = token.next.endIndex;
  token.text = text.slice(token.startIndex, token.endIndex);
  removeToken(token.next);
}

function isCalendarName(token: Token): boolean {
  return token.key === TOKEN_CLASS.month || token.key === TOKEN_CLASS.weekday;
}

/** True when the stop after `token` marks an abbreviation and the sentence goes on. */
function hasAbbreviationStop(token: Token): boolean {
  const following = token.next.next;
  if (token.next.hasSpaceBefore || following.kind === "edge" || following.kind === "lineBreak") return false;
  if (PREFIX_ABBREVIATIONS.has(token.word)) return true;
  if (/^[ap]$/.test(token.word) && following.word === "m") return true;
  if (token.word === "m" && /^[ap]$/.test(token.previous.word)) return !isCapitalized(following);
  if (token.word === "no") return isNumeric(following);
  if (OTHER_ABBREVIATIONS.has(token.word)) return !isCapitalized(following) || isCalendarName(following);
  if (isCalendarName(token) && token.word.length <= MAX_CALENDAR_ABBREVIATION_LENGTH) {
    if (following.kind !== "word" || isNumeric(following) || following.key === TOKEN_CLASS.month) return true;
    return !isCapitalized(following) && FUNCTION_WORDS.has(following.word);
  }
  const isInitial =
    /^[A-Z]$/.test(token.text) && !isNumeric(token.previous) && token.previous.word !== "vitamin";
  return isInitial && isCapitalized(following) && !isVerb(following) && !FUNCTION_WORDS.has(following.word);
}

/** Makes "twenty third" one token, and attaches the hyphen of "five-thirty" to its first word. */
function joinSpelledNumber(token: Token, text: string): void {
  const hyphen = token.next;
  const isHyphenated = hyphen.word === "-" && !hyphen.hasSpaceBefore && !hyphen.next.hasSpaceBefore;
  if (
    isHyphenated &&
    (token.value >= 20 || hyphen.next.value >= 15 || hyphen.next.word.startsWith("quarter"))
  ) {
    absorbNext(token, text);
  }
  const unit = token.next;
  if (token.value >= 20 && isSpelledNumber(unit) && unit.value < 10) {
    token.key = unit.key;
    token.value += unit.value;
    token.word = `${token.word} ${unit.word}`;
    absorbNext(token, text);
  }
}

/** Removes a hesitation with the comma after it, and with the comma before it when that interrupts a phrase. */
function removeHesitation(token: Token): void {
  const { previous, next } = token;
  if (next.word === "," || next.word === "..." || next.word === "…") {
    removeToken(next);
    const isInsidePhrase = FUNCTION_WORDS.has(previous.previous.word) || isVerb(previous.previous);
    if (previous.word === "," && isInsidePhrase) removeToken(previous);
  }
  token.next.hasSpaceBefore ||= token.next.kind === "word";
  removeToken(token);
}

/** Joins abbreviations to their stops and the words of a number to each other, and drops hesitations. */
export function joinTokens(edge: Token, text: string): void {
  for (let token = edge.next; token !== edge; token = token.next) {
    if (token.kind !== "word") continue;
    if (token.next.word === "." && hasAbbreviationStop(token)) absorbNext(token, text);
    if (token.key === TOKEN_CLASS.number && isSpelledNumber(token)) joinSpelledNumber(token, text);
    // In capitals these are initialisms, such as "ER".
    else if (HESITATIONS.has(token.word) && token.text !== token.word.toUpperCase()) removeHesitation(token);
  }
}
