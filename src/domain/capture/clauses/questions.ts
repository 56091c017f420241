import { isFreeWord, type Token } from "../tokens/token";
import { isPerson, isPlural, isVerb } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import {
  AUXILIARIES,
  CONTRACTED_QUESTION_WORDS,
  CONTRACTED_SUBJECTS,
  DEFINITE_DETERMINERS,
  DETERMINERS,
  PREPOSITIONS,
  QUESTION_WORDS,
  SUBJECT_PRONOUNS,
} from "../vocabulary/functionWords";
import { INTRANSITIVE_PARTICIPLES, STATIVE_VERBS } from "../vocabulary/verbs";

const WONDERING_STARTS = defineWords("i i'm wonder wondering any anyone");
/** After an auxiliary, these continue a statement: "and is back on Friday". */
const NON_SUBJECTS = defineWords("not also back going due still");
/** Make "Will" a name. */
const NAME_PREDICATES = defineWords("away off turns out");
/** Without an auxiliary, "when" asks only before one of these. */
const WORDS_AFTER_WHEN = defineWords("to exactly and on");
/** May have a noun phrase before the auxiliary: "what time is". */
const QUESTION_DETERMINERS = defineWords("what which how whose");
const SUBJECT_ENDINGS = defineWords("and to for then");
const PERSONAL_SUBJECTS = defineWords("i we you they");
const MAX_SUBJECT_WORD_COUNT = 3;
const WONDERING =
  /^(?:i (?:wonder|was wondering)|i'm wondering|wonder(?:ing)? (?:if|whether|wh|how)|any (?:idea|chance|news|update|word)|anyone know)/;

/** Returns the first of the few tokens from `first` that satisfies `isMatch`. */
function findAhead(first: Token, isMatch: (token: Token) => boolean): Token | null {
  let token = first;
  for (
    let count = 0;
    count < MAX_SUBJECT_WORD_COUNT && token.kind === "word";
    count += 1, token = token.next
  ) {
    if (isMatch(token)) return token;
    if (SUBJECT_ENDINGS.has(token.word)) return null;
  }
  return null;
}

export function isQuestionWord({ word }: Token): boolean {
  return QUESTION_WORDS.has(word) || CONTRACTED_QUESTION_WORDS.has(word);
}

/** True for "when does", "what's" and "how much is", and false for "when I get home". */
export function hasInversion(questionWord: Token): boolean {
  if (CONTRACTED_QUESTION_WORDS.has(questionWord.word) || AUXILIARIES.has(questionWord.next.word))
    return true;
  if (!QUESTION_DETERMINERS.has(questionWord.word)) return false;
  const isSubject = (token: Token): boolean =>
    SUBJECT_PRONOUNS.has(token.word) || DEFINITE_DETERMINERS.has(token.word);
  const found = findAhead(questionWord.next, (token) => AUXILIARIES.has(token.word) || isSubject(token));
  return found !== null && !isSubject(found);
}

function startsWithQuestionWord(token: Token): boolean {
  const { word, next } = token;
  if (SUBJECT_PRONOUNS.has(next.word) || CONTRACTED_SUBJECTS.has(next.word))
    return CONTRACTED_QUESTION_WORDS.has(word);
  if (token.text === "WHO" && next.text !== next.text.toUpperCase()) return false;
  return word !== "when" || hasInversion(token) || WORDS_AFTER_WHEN.has(next.word) || next.kind !== "word";
}

function startsWithAuxiliary(token: Token): boolean {
  const { word, next } = token;
  if (next.kind !== "word") return false;
  switch (word) {
    case "do":
    case "don't":
    case "dont": {
      // "Do the laundry" is a task, and "do the kids need lunch" a question.
      const verb = findAhead(next.next, (each) => STATIVE_VERBS.has(each.word) && isPlural(each.previous));
      return PERSONAL_SUBJECTS.has(next.word) || (verb !== null && word === "do");
    }
    case "have":
    case "had":
      return (
        PERSONAL_SUBJECTS.has(next.word) ||
        findAhead(next.next, (each) => INTRANSITIVE_PARTICIPLES.has(each.word)) !== null
      );
    case "am":
    case "may":
    case "must":
    case "might":
      return next.word === "i" || next.word === "we";
    case "can":
    case "can't":
    case "cant":
    case "cannot":
    case "will":
    case "won't":
      // These are also a container and a name.
      if (SUBJECT_PRONOUNS.has(next.word) || DETERMINERS.has(next.word)) return true;
      if (AUXILIARIES.has(next.word) || PREPOSITIONS.has(next.word) || NAME_PREDICATES.has(next.word))
        return false;
      return (
        isPerson(next) ||
        findAhead(next.next, (each) => isVerb(each) || STATIVE_VERBS.has(each.word)) !== null
      );
    default:
      return !NON_SUBJECTS.has(next.word) && (!PREPOSITIONS.has(next.word) || next.phrase !== null);
  }
}

/** True when a clause that starts at `token` is a question, whatever its punctuation. */
export function startsQuestion(token: Token): boolean {
  if (!isFreeWord(token)) return false;
  if (isQuestionWord(token)) return startsWithQuestionWord(token);
  if (AUXILIARIES.has(token.word)) return startsWithAuxiliary(token);
  return (
    WONDERING_STARTS.has(token.word) &&
    WONDERING.test(`${token.word} ${token.next.word} ${token.next.next.word}`)
  );
}
