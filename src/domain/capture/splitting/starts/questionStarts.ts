import { hasInversion, isQuestionWord, startsQuestion } from "../../clauses/questions";
import type { Token } from "../../tokens/token";
import { isKnownPerson, isPerson, startsObject } from "../../tokens/wordClasses";
import { defineWords } from "../../vocabulary/defineWords";
import { AUXILIARIES, SUBJECT_PRONOUNS } from "../../vocabulary/functionWords";
import { INQUIRY_VERBS } from "../../vocabulary/verbs";
import type { Clause } from "../clause";
import { isExplicit, type Link } from "../link";

/** Unlike "is" and "has", these seldom continue a statement. */
const INTERROGATIVE_AUXILIARIES = defineWords("does did should shall");
const RELATIVE_PRONOUNS = defineWords("who who's which whose");
const ANTECEDENTS = defineWords("guy man woman lady person people one ones someone anyone everyone company");

function splitsAtQuestionWord(clause: Clause, head: Token, link: Link): boolean {
  const { previous } = head;
  if (head.next.kind !== "word") return false;
  // "Ask when it opens and how much it costs".
  if (isExplicit(link)) {
    if (link === "comma" && head.word === "which" && AUXILIARIES.has(head.next.word)) return false;
    return (
      !clause.isEmbedding ||
      link === "connector" ||
      (hasInversion(head) && clause.isQuestion) ||
      (hasInversion(head) && SUBJECT_PRONOUNS.has(head.next.next.word))
    );
  }
  if (link === "phrase") return hasInversion(head) || head.word === "who" || head.word === "what";
  if (clause.isEmbedding || INQUIRY_VERBS.has(previous.word)) return false;
  if (
    RELATIVE_PRONOUNS.has(head.word) &&
    (ANTECEDENTS.has(previous.word) || (head.word === "which" && AUXILIARIES.has(head.next.word)))
  )
    return false;
  return hasInversion(head) || (head.word === "who" && !isKnownPerson(previous));
}

function splitsAtAuxiliary(clause: Clause, head: Token, link: Link): boolean {
  const subject = head.next;
  if (clause.awaitsAuxiliary) return false;
  if (isExplicit(link)) return true;
  if (subject.isFragment) return false;
  // "It" can also be an object: "the shop that has it".
  if (SUBJECT_PRONOUNS.has(subject.word) && subject.word !== "it")
    return subject.word !== "there" || !clause.isEmbedding;
  if (link === "none" && (clause.isEmbedding || clause.awaitsVerb)) return false;
  const hasSubject =
    subject.word === "it" || isPerson(subject) || (startsObject(subject) && !/^an?$/.test(subject.word));
  if (INTERROGATIVE_AUXILIARIES.has(head.word)) return hasSubject || link === "phrase";
  // Without a verb so far, "is" belongs to the clause: "the party is my treat".
  return hasSubject && (clause.verb !== null || clause.isQuestion || link === "phrase");
}

/** True when a question starts a new item at `head`. */
export function startsWithQuestion(clause: Clause, head: Token, link: Link): boolean {
  if (!startsQuestion(head)) return false;
  if (clause.isQuestion && clause.wordCount < 2) return false;
  if (isQuestionWord(head)) return splitsAtQuestionWord(clause, head, link);
  return AUXILIARIES.has(head.word)
    ? splitsAtAuxiliary(clause, head, link)
    : link !== "none" || !clause.isEmbedding;
}
