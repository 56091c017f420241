import { type Clause, hasDate } from "./clause";
import { isComma, isExplicit, type Link } from "./link";
import { isFreeWord, type Token } from "../tokens/token";
import { isNumeric, isPossessive } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import {
  CONNECTORS,
  FUNCTION_WORDS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
} from "../vocabulary/functionWords";

const FINAL_ADVERBS = defineWords("again too now soon here there first already please asap due");
const MIN_QUESTION_WORD_COUNT = 3;

/** False for a word that needs more after it, such as "the", "to" or "should". */
function canBeLastWord({ word }: Token, clause: Clause): boolean {
  if (!FUNCTION_WORDS.has(word) || OBJECT_PRONOUNS.has(word) || FINAL_ADVERBS.has(word)) return true;
  // "Is the heating on".
  return (
    PARTICLES.has(word) &&
    (!PREPOSITIONS.has(word) || (clause.isQuestion && (word === "on" || word === "in")))
  );
}

/** With no link, the clause has to be complete by itself. */
function isCompleteAt(clause: Clause, last: Token): boolean {
  const isOpenMark = last.kind === "mark" && last.word !== ")" && last.word.length === 1;
  const isOpenPossessive = isPossessive(last) && !PREPOSITIONS.has(last.previous.word);
  if (isOpenMark || isOpenPossessive || !canBeLastWord(last, clause)) return false;
  if (clause.isQuestion) return clause.wordCount >= MIN_QUESTION_WORD_COUNT;
  // In "buy 2 paint trays" the object has only begun.
  const isBareCount = clause.wordCount === 2 && isNumeric(last);
  return clause.hasObject && clause.wordCount >= 2 && !isBareCount;
}

/** True when an item could end with the word before `token`. */
export function canEndBefore(clause: Clause, token: Token, link: Link): boolean {
  const { previous } = token;
  if (previous.phrase?.kind === "schedule" && previous.phrase.isAttribute) return false;
  if (link === "none") return isCompleteAt(clause, previous);
  if (link === "phrase") return clause.hasObject || clause.hasDate || clause.hasTime;
  // A dash after a noun phrase follows a topic: "Client notes - type up".
  if (token.word === "-" && !clause.verb && !clause.isQuestion && !clause.hasDate) return false;
  // "Also" and "then" can be adverbs: "Dad is also away".
  const mayBeAdverb = link === "connector" && token.word !== "and" && !isComma(token) && !clause.isQuestion;
  return !mayBeAdverb || previous.word === "on" || previous.word === "in" || canBeLastWord(previous, clause);
}

/** True when the phrase at or after `token` belongs to the item before it: "call Sam, tomorrow, and …". */
export function isTrailingPhrase(clause: Clause, token: Token, link: Link): boolean {
  const phrase = link === "comma" ? token.next.phrase : token.phrase;
  if (!phrase || phrase.kind === "add" || (isExplicit(link) && link !== "comma")) return false;
  if (phrase.kind === "list") return phrase.next.previous.word !== ":";
  if (phrase.kind !== "schedule") return phrase.next.word !== ":";
  if (phrase.isCorrection) return true;

  const isSecondDate = clause.hasDate && hasDate(phrase);
  const isSetOff = !isFreeWord(phrase.next) || CONNECTORS.has(phrase.next.word);
  if (link === "comma") return !isSecondDate && (isSetOff || !hasDate(phrase));
  // A second date opens the next item: "call Sam today tomorrow pay rent", "tomorrow call Sam Friday pay rent".
  return !isSecondDate || phrase.first.word === "for" || (link === "none" && !clause.opensWithDate);
}
