import { isImperative } from "../clauses/imperatives";
import { matchGrocery } from "../lists/groceries";
import { isFreeWord, type Token } from "../tokens/token";
import { isContentWord, isNumeric, isPerson, isPlural, isVerb, startsObject } from "../tokens/wordClasses";
import { ADJECTIVES, ANAPHORIC_PRONOUNS, PARTICLES, PREPOSITIONS } from "../vocabulary/functionWords";
import {
  CARRYING_VERBS,
  CONTACT_VERBS,
  CONTINUING_VERBS,
  FREQUENT_VERBS,
  NOUN_LIKE_VERBS,
  PLAIN_VERBS,
  PRODUCT_NOUNS,
  SHOPPING_VERBS,
} from "../vocabulary/verbs";
import type { Clause } from "./clause";
import { isExplicit, type Link } from "./link";

/** True for a word that no list has, but that has an object as a verb does: "dismantle the shed". */
function isUnlistedVerb(token: Token): boolean {
  const isNoun = isPlural(token) || isPerson(token) || token.key !== token.word || token.word.endsWith("ing");
  return (
    isContentWord(token) &&
    !isNoun &&
    isFreeWord(token.next) &&
    /^(?:the|my|our|his|their)$/.test(token.next.word)
  );
}

/** True when the verb at `head` carries on from the clause's own: "and ask about the fee", "and scan it". */
function continuesClause(clause: Clause, head: Token, link: Link): boolean {
  if (!clause.verb) return false;
  const object = PREPOSITIONS.has(head.next.word) ? head.next.next : head.next;
  if (ANAPHORIC_PRONOUNS.has(object.word))
    return object.word !== "her" || link === "and" || !isContentWord(object.next);
  if (!clause.hasObject && !clause.hasDate && link === "and") return true;
  if (!CONTINUING_VERBS.has(head.word)) return false;
  // With a person of its own, it is a new task unless the first verb was a way to reach that person.
  const hasOwnPerson = isPerson(head.next) || startsObject(head.next) || isContentWord(head.next);
  return !hasOwnPerson || (link === "and" && CONTACT_VERBS.has(clause.verb.word) && !isPerson(head.next));
}

/** True when a word that can be a verb is one more thing in a list of goods: "buy tape and paint rollers". */
function isListedThing(clause: Clause, head: Token): boolean {
  const { next } = head;
  if (PLAIN_VERBS.has(head.word) || startsObject(next) || isPerson(next)) return false;
  const verb = clause.verb?.word ?? "buy";
  if (PARTICLES.has(next.word) && !PREPOSITIONS.has(next.word)) return false;
  if (!isContentWord(next) && !isNumeric(next))
    return (
      (!FREQUENT_VERBS.has(head.word) &&
        head.previous.previous.phrase === null &&
        !clause.isQuestion &&
        !/^(?:to|in|on|with)$/.test(next.word)) ||
      (NOUN_LIKE_VERBS.has(head.word) && !/^(?:to|on)$/.test(next.word))
    );
  if (!SHOPPING_VERBS.has(verb) && !CARRYING_VERBS.has(verb)) return false;
  if (FREQUENT_VERBS.has(head.word) || head.previous.previous.phrase) return false;
  return PRODUCT_NOUNS.has(next.word) || (matchGrocery(head) !== null && matchGrocery(next) !== null);
}

/** With nothing before it, only a clear verb with a clear object starts an item. */
function isUnmistakableVerb(head: Token): boolean {
  const { word, next, previous } = head;
  if (!isFreeWord(next) || ADJECTIVES.has(previous.word)) return false;
  if (PLAIN_VERBS.has(word))
    return (
      !/^(?:of|for|from|at|and|is)$/.test(next.word) || /^(?:pay|apply|register|prepare|ask)$/.test(word)
    );
  if (startsObject(next))
    return (
      !/^(?:that|this|each|every|no|all)$/.test(next.word) ||
      (isContentWord(next.next) && next.word === "all")
    );
  if (!FREQUENT_VERBS.has(word))
    return (
      PARTICLES.has(next.word) &&
      !PREPOSITIONS.has(next.word) &&
      isFreeWord(next.next) &&
      !PREPOSITIONS.has(next.next.word)
    );
  if (PARTICLES.has(next.word)) return !PREPOSITIONS.has(next.word) && isFreeWord(next.next);
  return (
    isContentWord(next) &&
    (isPerson(next) ||
      isPlural(previous) ||
      isPerson(previous) ||
      matchGrocery(previous) !== null ||
      (!isVerb(next) && /^(?:call|text|wash|clean|walk|vacuum|empty)$/.test(word)))
  );
}

/** True when a verb with its object starts a new item at `head`. */
export function startsWithVerb(clause: Clause, head: Token, link: Link): boolean {
  const isListed = isImperative(head);
  if (!isListed && (link === "none" || (isVerb(head) && !startsObject(head.next)) || !isUnlistedVerb(head)))
    return false;
  if (continuesClause(clause, head, link)) return false;
  if (clause.isQuestion && clause.awaitsVerb) return false;

  if (link === "none") {
    // In a noun phrase, a verb before a bare noun is one more modifier: "book fair volunteer forms".
    const isInNounPhrase =
      !clause.verb &&
      !clause.isQuestion &&
      !clause.hasDate &&
      isContentWord(head.next) &&
      !isPerson(head.next);
    return (
      !clause.isEmbedding &&
      (!isInNounPhrase || matchGrocery(head.previous) !== null || /^(?:buy|get|pay)$/.test(head.word)) &&
      isUnmistakableVerb(head)
    );
  }
  const { next } = head;
  if (!isFreeWord(next) || next.word === "and") {
    const isJoinedToVerb =
      next.word === "and" && isVerb(next.next) && clause.hasObject && startsObject(next.next.next);
    const hasOwnDate = next.phrase?.kind === "schedule" && (clause.hasDate || PLAIN_VERBS.has(head.word));
    return (
      isJoinedToVerb ||
      hasOwnDate ||
      (link === "connector" && next.word !== "and" && !NOUN_LIKE_VERBS.has(head.word))
    );
  }
  return !isExplicit(link) || link === "connector" || !isListedThing(clause, head);
}
