import { formatPerson, MAX_SUBJECT_WORD_COUNT, readOwner, readSubject } from "./subjects";
import type { EventReading } from "./types";
import { type Token, TOKEN_CLASS } from "../tokens/token";
import { isCapitalized, isKnownPerson, isNumeric, isPossessive } from "../tokens/wordClasses";
import { PREPOSITIONS } from "../vocabulary/functionWords";
import { BIRTHDAY_WORDS } from "../vocabulary/occasions";

/** "Noor turns 7", "Birthday of Noor", "Noor's birthday", "Dad's 60th". */
export function readBirthday(words: readonly Token[], nounPhrase: readonly Token[]): EventReading | null {
  const turnsIndex = words.findIndex(
    ({ word, next }) => (word === "turns" || word === "turning") && isNumeric(next),
  );
  if (turnsIndex > 0) return { kind: "birthday", person: formatPerson(readSubject(words, turnsIndex) ?? []) };

  const first = nounPhrase[0];
  const head = nounPhrase.at(-1);
  if (!first || !head) return null;
  if (
    BIRTHDAY_WORDS.has(first.word) &&
    nounPhrase.slice(1).every((token) => isCapitalized(token) || isKnownPerson(token))
  ) {
    const names = words.slice(1).filter(({ kind, word }) => kind === "word" && !PREPOSITIONS.has(word));
    return { kind: "birthday", person: formatPerson(names.slice(0, MAX_SUBJECT_WORD_COUNT)) };
  }
  const isAge = head.key === TOKEN_CLASS.ordinal && isPossessive(head.previous);
  if (!BIRTHDAY_WORDS.has(head.word) && !isAge) return null;
  return { kind: "birthday", person: readOwner(nounPhrase.slice(0, -1), true) };
}
