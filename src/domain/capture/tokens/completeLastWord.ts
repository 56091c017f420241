import { type Token, TOKEN_CLASS } from "./token";
import { isKnownPerson, isSpelledNumber, isVerb } from "./wordClasses";
import { CARDINALS, MONTHS, ORDINALS, WEEKDAYS } from "../vocabulary/calendarWords";
import { defineWords } from "../vocabulary/defineWords";
import { CONNECTORS } from "../vocabulary/functionWords";
import { FIXED_PAIRS } from "../vocabulary/groceries";
import { OCCASIONS } from "../vocabulary/occasions";

/**
 * Each word with the length from which its prefix stands for it. Without this, "dentist mon" and "dentist monday"
 * would be an event and "dentist mond" would not, so its row would vanish for two keystrokes.
 */
const COMPLETIONS: readonly (readonly [string, number])[] = [
  ["monday", 4],
  ["tuesday", 4],
  ["wednesday", 4],
  ["thursday", 4],
  ["friday", 4],
  ["saturday", 4],
  ["sunday", 4],
  ["priority", 5],
  ["does", 3],
  ["list", 1],
];

/** After a verb, these join it to the previous item, so no row appears while one may be coming: "and scan i". */
const PRONOUNS = ["it", "them", "him", "her", "that"];
/** After these, a name that starts a weekday ("Frida") is that weekday. */
const WORDS_BEFORE_WEEKDAY = defineWords("on every each next this until till");
const SCHEDULE_WORDS = [WEEKDAYS, MONTHS, CARDINALS, ORDINALS]
  .flatMap((words) => [...words.keys()])
  .concat("today", "tomorrow", "tonight", "noon", "next");
/** One or two letters are more often the start of a word than a word: "a" for "at", "an" for "and". */
const SHORT_WORD = /^[a-z]{1,2}$/;

/** True when `verb` has a row before its object arrives, as after "then" and "oh and". */
function followsSequenceWord({ previous }: Token): boolean {
  return CONNECTORS.has(previous.word === "and" ? previous.previous.word : previous.word);
}

function expectsWeekday({ previous }: Token): boolean {
  const isListed = previous.word === "and" && previous.previous.key === TOKEN_CLASS.weekday;
  return isListed || WORDS_BEFORE_WEEKDAY.has(previous.word) || OCCASIONS.has(previous.word);
}

/** Returns the "pepper" of "salt and pep". */
function completeFixedPair({ word, previous }: Token): string | undefined {
  const start = `${previous.previous.word} and `;
  return [...FIXED_PAIRS]
    .find((pair) => pair.startsWith(start + word))
    ?.slice(start.length)
    .split(" ")[0];
}

function findCompletion(last: Token): string | undefined {
  const { word, previous } = last;
  if (isKnownPerson(last) && !expectsWeekday(last)) return undefined;
  const secondOfPair = previous.word === "and" ? completeFixedPair(last) : undefined;
  if (secondOfPair) return secondOfPair;
  // After a connector, one or two letters start the next item, and not "list".
  if (CONNECTORS.has(previous.word) && SHORT_WORD.test(word)) return undefined;
  const isAwaitingObject = isVerb(previous) && !followsSequenceWord(previous);
  const pronoun = isAwaitingObject ? PRONOUNS.find((each) => each.startsWith(word)) : undefined;
  return (
    pronoun ?? COMPLETIONS.find(([full, minLength]) => word.length >= minLength && full.startsWith(word))?.[0]
  );
}

function isFragment(last: Token): boolean {
  const { word, previous } = last;
  // "The twenty eigh", "make that wedn".
  const expectsScheduleWord = isSpelledNumber(previous) || previous.word === "that";
  if (expectsScheduleWord && SCHEDULE_WORDS.some((each) => each.startsWith(word))) return true;
  return SHORT_WORD.test(word) && !isKnownPerson(last);
}

/** Reads a half-typed last word as its likely completion. Its text, and so any title, is unchanged. */
export function completeLastWord(last: Token, textLength: number): void {
  if (last.kind !== "word" || last.endIndex !== textLength || last.key !== last.word) return;
  last.isFragment = isFragment(last);
  const word = findCompletion(last);
  if (!word) return;
  const weekday = WEEKDAYS.get(word);
  last.word = word;
  last.key = weekday ? TOKEN_CLASS.weekday : word;
  last.value = weekday ?? 0;
}
