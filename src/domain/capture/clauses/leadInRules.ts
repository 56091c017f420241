import { startsQuestion } from "./questions";
import { defineChoice, definePhrases, defineRule, makeOptional } from "../matching/defineRule";
import { type Token, TOKEN_CLASS } from "../tokens/token";
import { isContentWord, isSpelledNumber, isVerb, startsObject } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { PLAIN_VERBS } from "../vocabulary/verbs";

const REQUEST_SUBJECTS = defineWords("i we i've i'll");
const REMINDER_LINKS = defineWords("to about that :");
const OBJECTS_OF_SEE = defineWords("if whether the what");
const ADVERBS = "really|also|still|just|probably|definitely|do|actually|urgently|absolutely|then";
const REQUEST_ADVERBS = new Set(ADVERBS.split("|"));
const NOTE = "reminder|task|note|to-do|todo";

const CLAUSE_OPENINGS = defineWords(", so then ok okay i we i've remind can add need don't also and");

/** True when the word before `token` is a filler, and not the "right" of "right tyre" or the "first" of "first aid". */
function opensClause(token: Token): boolean {
  return token.phrase !== null || CLAUSE_OPENINGS.has(token.word);
}

export const FILLER = defineChoice([
  definePhrases(true, [
    "and|then|also|plus|oh|&|+|so|but|ok|okay|alright|yeah|yep|hey|anyway|anyways|actually|finally|lastly|btw|basically",
    "please|pls|plz",
    "em|ehm|aye|righto",
    "all right",
    "after that",
    "afterwards|afterward",
    "as well as",
    "by the way",
    "before i forget",
    "while i'm at it",
    "while i remember",
    "one? more|other|last|another thing",
    "let me think",
    "let's|lets see",
    "what else",
    "you know",
    "thanks",
    "that's|thats it|all|everything for? now?",
  ]),
  defineRule("discourse marker", ["well|right|now|next|like|yes|hi|hello|sorry|just"], ({ next }) =>
    opensClause(next) || (isVerb(next) && next.next.kind === "word") ? true : null,
  ),
  defineRule("first, second, third", [TOKEN_CLASS.ordinal], ({ first, next }) => {
    const isVerbNext =
      isVerb(next) && (startsObject(next.next) || (PLAIN_VERBS.has(next.word) && isContentWord(next.next)));
    return isSpelledNumber(first) && (opensClause(next) || isVerbNext) ? true : null;
  }),
  definePhrases(true, ["wait ,"]),
  defineRule("and to, before a verb", ["and to"], ({ next }) =>
    isVerb(next) && next.next.kind === "word" ? true : null,
  ),
  defineRule("thank you", ["thank you"], ({ next }) => (next.kind === "word" ? null : true)),
  defineRule("let me see", ["let me see"], ({ next }) => (OBJECTS_OF_SEE.has(next.word) ? null : true)),
]);

const POLITE_OPENING = definePhrases(true, ["can|could|would|will you|u please|also|just?"]);

export const REQUEST = defineChoice([
  defineRule("remind me", [makeOptional(POLITE_OPENING), "remind me|us"], () => true),
  defineRule(
    "set a reminder",
    [makeOptional(POLITE_OPENING), `set|add|create|make up? a|an? new? ${NOTE} for? me?`],
    (_opening, { next }) =>
      next.phrase || REMINDER_LINKS.has(next.word) || next.previous.word === "for" ? true : null,
  ),
  defineRule(
    "set a daily reminder",
    [makeOptional(POLITE_OPENING), "set|add|create|make up? a|an"],
    (_opening, { next }) => (next.phrase?.next.word === "reminder" ? true : null),
  ),
  defineRule("reminder after a phrase", ["reminder to|for|about"], ({ first }) =>
    isContentWord(first.previous) ? null : true,
  ),
  defineRule("can you add", [POLITE_OPENING], (_opening, { next }) =>
    next.phrase?.kind === "add" ? true : null,
  ),
  definePhrases(true, [
    `i|we? ${ADVERBS}? ${ADVERBS}? need|needs|have|ought|got|want to`,
    `i'll|we'll|i'm|we're gonna|going? to? ${ADVERBS}? need|have to`,
    `i've|ive|we've|weve ${ADVERBS}? got to`,
    `i|we have ${ADVERBS}? got to`,
    `i|we|i've|ive|we've? ${ADVERBS}? gotta|hafta|wanna`,
    `i|we ${ADVERBS}? must|should ${ADVERBS}?`,
    "i|we need|want you to",
    "i'd|we'd like to",
    "i|i'd|we|we'd had? better",
    "i'm|im|we're supposed|meant to",
    "i|we? don't|dont|mustn't|can't forget",
    "do|must not forget",
    "don't|dont let me forget",
    "remember to|that",
    "remind to",
    "can|could i get|have a reminder to",
    "make|be sure to",
    "make sure that? i|we|you",
    "note to self",
    `new? ${NOTE} :`,
    "to do :",
  ]),
  defineRule(
    "intention before a verb",
    [
      definePhrases(true, [
        "i'll|we'll|let's|lets|must|should|gonna",
        "i|we will",
        "i'm|im|we're going to",
        "i'm|im|we're gonna",
      ]),
    ],
    (_intention, { first, next }) => {
      // "Should Mark call?" is a question, and "let's see" a filler.
      const isOtherUse =
        (first.word === "should" && isVerb(next.next)) ||
        (first.word.startsWith("let") && next.word === "see");
      return (isVerb(next) || REQUEST_ADVERBS.has(next.word)) && !isOtherUse ? true : null;
    },
  ),
  defineRule("hedged request", ["i think|guess|suppose"], ({ next }) =>
    REQUEST_SUBJECTS.has(next.word) ? true : null,
  ),
]);

export const QUESTION_LABEL = defineRule("question label", ["a|one|another|quick? question|q"], ({ next }) =>
  next.kind === "mark" || startsQuestion(next) ? true : null,
);
