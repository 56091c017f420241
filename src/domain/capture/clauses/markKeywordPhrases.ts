import type { Priority } from "../../../types/entities";
import {
  defineChoice,
  definePhrases,
  defineRule,
  defineTerminal,
  makeOptional,
  type Reference,
} from "../matching/defineRule";
import { isUnmarked, markPhrase, TOKEN_CLASS, type TokenRange } from "../tokens/token";
import { isContentWord, isVerb } from "../tokens/wordClasses";
import { isDescribedNoun } from "../tokens/wordContext";
import { defineWords } from "../vocabulary/defineWords";

/** After these, "never mind" and "scratch that" are words of a title. */
const OBJECT_STARTS = defineWords("the about of off");
/** After these, "P2" is a code. */
const CODE_LABELS = defineWords("level room lot gate platform parking form");
/** After these, a priority word describes something in the title. */
const WORDS_BEFORE_ADJECTIVE = defineWords("not isn't the an my any all if is are for to of how");

type Keyword = Priority | "retraction";

const LEVEL = defineChoice<Priority>([
  definePhrases("high", ["high|top|highest|hi"]),
  definePhrases("medium", ["medium|med|mid|normal"]),
  definePhrases("low", ["low|lowest|lo"]),
]);
const PRIORITIES_BY_NUMBER: Priority[] = ["high", "medium", "low"];
const PRIORITY = "priority|prio|pri";

const PRIORITY_WORDS = defineChoice<Priority>([
  defineRule("level then priority", [LEVEL, PRIORITY], (level) => level),
  defineRule("priority then level", [`${PRIORITY} :|is?`, LEVEL], (level) => level),
  defineRule(
    "priority then number",
    [`${PRIORITY} :?`, defineTerminal([TOKEN_CLASS.number], ({ value }) => value)],
    (value) => PRIORITIES_BY_NUMBER[value - 1] ?? null,
  ),
  definePhrases("high", ["very|super|really? urgent", "p1|high-priority|top-priority"]),
  definePhrases("medium", ["p2|medium-priority"]),
  definePhrases("low", ["p3|low-priority", "no rush|hurry"]),
]);

const PRIORITY_INTRODUCTION = definePhrases(true, [
  "it's|its|that's|thats a?",
  "it|this|that is a?",
  "this|that one's",
  "this|that one is",
  "mark|make|flag|set it|that|this as|to?",
  "as|with",
]);

/** True for "call urgent care", "the high priority tickets" and "not urgent". */
function isInsideTitle({ first, next }: TokenRange): boolean {
  const { previous } = first;
  if (previous.phrase) return isDescribedNoun(next);
  if (
    WORDS_BEFORE_ADJECTIVE.has(previous.word) ||
    (CODE_LABELS.has(previous.word) && /^p\d/.test(first.word))
  )
    return true;
  const opensItem = previous.kind !== "word";
  return opensItem ? next.word === "care" : isDescribedNoun(next) || next.word === "care";
}

function isRetraction({ next }: TokenRange): boolean {
  return !OBJECT_STARTS.has(next.word);
}

const KEYWORD = defineChoice<Keyword>([
  defineRule(
    "priority words",
    [makeOptional(PRIORITY_INTRODUCTION), PRIORITY_WORDS],
    (_introduction, priority, scope) => (isInsideTitle(scope) ? null : priority),
  ),
  definePhrases("high", ["asap|a.s.a.p|urgently", "as soon as possible"]),
  defineRule("important, set off by punctuation", ["very? important"], ({ first, next }) =>
    first.previous.kind !== "word" && next.kind !== "word" ? "high" : null,
  ),
  definePhrases("high", ["!!!", "!!!!", "!!!!!", "!!!!!!"]),
  definePhrases("medium", ["!!"]),

  defineRule(
    "scratch that",
    [
      "no|wait? ,? no|wait? ,?",
      definePhrases(true, ["scratch|scrap|strike that", "never mind that?", "nevermind|nvm"]),
    ],
    (_marker, scope) => (isRetraction(scope) ? "retraction" : null),
  ),
  // These are also tasks ("call the gym and cancel that"), so they count only when set off.
  defineRule(
    "cancel that",
    ["no|wait|actually? ,? no|wait? ,? cancel|forget|delete|ignore that"],
    ({ first, next }) =>
      (first.previous.kind !== "word" || !isVerb(first)) && !isContentWord(next) && !next.phrase
        ? "retraction"
        : null,
  ),
]);

/** Marks the priority phrases and the retractions ("scratch that") in `range`. */
export function markKeywordPhrases(range: TokenRange, reference: Reference): void {
  for (let token = range.first; token !== range.next; token = token.next) {
    const match = !token.phrase && KEYWORD.firstKeys.has(token.key) ? KEYWORD.match(token, reference) : null;
    if (!match || !isUnmarked({ first: token, next: match.next })) continue;
    const { value, next } = match;
    markPhrase(
      value === "retraction"
        ? { kind: value, first: token, next }
        : { kind: "priority", first: token, next, priority: value },
    );
  }
}
