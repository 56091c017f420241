import { type Token, TOKEN_CLASS } from "./token";
import { isVerb } from "./wordClasses";
import { WEEKDAYS } from "../vocabulary/calendarWords";
import { defineWords } from "../vocabulary/defineWords";
import { GIVEN_NAMES } from "../vocabulary/people";

const SEQUENCE_WORDS = defineWords("then also plus");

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
const PRONOUNS = ["it", "them", "him", "her"];

function findCompletion({ word, previous }: Token): string | undefined {
  // After "then" or "also", the verb has a row already.
  const isAwaitingObject = isVerb(previous) && !SEQUENCE_WORDS.has(previous.previous.word);
  const pronoun = isAwaitingObject ? PRONOUNS.find((each) => each.startsWith(word)) : undefined;
  return (
    pronoun ?? COMPLETIONS.find(([full, minLength]) => word.length >= minLength && full.startsWith(word))?.[0]
  );
}

/** Reads a half-typed last word as the word that it is becoming. Its text, and so any title, is unchanged. */
export function completeLastWord(last: Token, textLength: number): void {
  if (
    last.kind !== "word" ||
    last.endIndex !== textLength ||
    last.key !== last.word ||
    GIVEN_NAMES.has(last.word)
  )
    return;
  const word = findCompletion(last);
  if (!word) return;
  const weekday = WEEKDAYS.get(word);
  last.word = word;
  last.key = weekday ? TOKEN_CLASS.weekday : word;
  last.value = weekday ?? 0;
}
