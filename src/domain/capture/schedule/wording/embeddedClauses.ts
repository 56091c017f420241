/** Decides whether a phrase modifies a verb inside the title, and so does not say when to do the task. */
import { findWordBefore, type SchedulePhrase, type Token } from "../../tokens/token";
import { isVerb } from "../../tokens/wordClasses";
import { defineWords } from "../../vocabulary/defineWords";
import { CONNECTORS } from "../../vocabulary/functionWords";

/** Without "check", because "check if it works daily" is a routine. */
const ASKING_VERBS = defineWords("ask find");
const QUITTING_VERBS = defineWords("stop quit avoid");
const PARTICIPLE = /ed$|^paid$/;
const MAX_CLAUSE_WORD_COUNT = 6;
const MAX_RECIPIENT_WORD_COUNT = 3;

function opensIndirectQuestion({ word }: Token): boolean {
  return word === "if" || word === "whether";
}

/** True for "ask if they bill monthly" and "find out whether rent is paid weekly". */
function isFrequencyInQuestion({ first, next, parts }: SchedulePhrase): boolean {
  if (first.next !== next || !parts[0]?.reading.repeat) return false;
  if (!isVerb(first.previous) && !PARTICIPLE.test(first.previous.word)) return false;
  const opening = findWordBefore(
    first,
    MAX_CLAUSE_WORD_COUNT,
    (token) => opensIndirectQuestion(token) || CONNECTORS.has(token.word),
  );
  if (!opening || !opensIndirectQuestion(opening)) return false;
  return findWordBefore(opening, MAX_RECIPIENT_WORD_COUNT, ({ word }) => ASKING_VERBS.has(word)) !== null;
}

/** True for "stop snacking at night". */
function isNightOfHabit({ first, next }: SchedulePhrase): boolean {
  if (first.word !== "at" || first.next.word !== "night" || first.next.next !== next) return false;
  const gerund = first.previous;
  return gerund.word.endsWith("ing") && QUITTING_VERBS.has(gerund.previous.word);
}

export function isInEmbeddedClause(phrase: SchedulePhrase): boolean {
  return isFrequencyInQuestion(phrase) || isNightOfHabit(phrase);
}
