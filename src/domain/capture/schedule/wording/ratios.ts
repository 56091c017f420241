/** Decides whether "8/10" or "1:20" is a score, a ratio or a fraction, and so not a date or a time. */
import { findWordBefore, type SchedulePhrase, type Token } from "../../tokens/token";
import { isContentWord } from "../../tokens/wordClasses";
import { MIXING_VERBS, SCORING_VERBS } from "../../vocabulary/verbs";

const NUMBER_PAIR = /^(\d+)([/:])(\d+)$/;
const SCORE_DENOMINATORS = [5, 10, 20];
const FRACTION_DENOMINATORS = [2, 3, 4, 8];
const MAX_LOOKBACK_WORD_COUNT = 5;

/** True when one of `verbs` opens the clause of `token`; the "Mark" of "call Mark" does not. */
function followsVerb(token: Token, verbs: ReadonlySet<string>): boolean {
  const verb = findWordBefore(token, MAX_LOOKBACK_WORD_COUNT, ({ word }) => verbs.has(word));
  return verb !== null && !isContentWord(verb.previous);
}

/** True for "rate it 8/10", "dilute bleach 1:10" and "fill the tank to 3/4". Any preposition but "to" marks a date. */
export function isRatio({ first, next }: SchedulePhrase): boolean {
  const pair = first.word === "to" ? first.next : first;
  const match = pair.next === next ? NUMBER_PAIR.exec(pair.word) : null;
  if (!match) return false;
  const numerator = Number(match[1]);
  const denominator = Number(match[3]);
  if (match[2] === ":") return numerator === 1 && followsVerb(first, MIXING_VERBS);
  if (numerator > denominator) return false;
  return (
    (first.word === "to" && FRACTION_DENOMINATORS.includes(denominator)) ||
    (SCORE_DENOMINATORS.includes(denominator) && followsVerb(first, SCORING_VERBS)) ||
    followsVerb(first, MIXING_VERBS)
  );
}
