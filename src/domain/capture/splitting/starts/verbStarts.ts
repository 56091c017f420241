import { isImperative } from "../../clauses/imperatives";
import { matchGrocery } from "../../lists/groceries";
import { isFreeWord, type Token } from "../../tokens/token";
import { isContentWord, isNumeric, isPerson, isPlural, isVerb, startsObject } from "../../tokens/wordClasses";
import { defineWords } from "../../vocabulary/defineWords";
import {
  ADJECTIVES,
  ANAPHORIC_PRONOUNS,
  DEFINITE_DETERMINERS,
  LINKING_VERBS,
  PARTICLES,
  PREPOSITIONS,
} from "../../vocabulary/functionWords";
import {
  CARRYING_VERBS,
  CONTACT_VERBS,
  CONTINUING_VERBS,
  FREQUENT_VERBS,
  MOTION_VERBS,
  NOUN_LIKE_VERBS,
  PLAIN_VERBS,
  PRODUCT_NOUNS,
  SHOPPING_VERBS,
} from "../../vocabulary/verbs";
import type { Clause } from "../clause";
import type { Link } from "../link";

/** The FREQUENT_VERBS that hardly ever describe the noun after them. */
const SELDOM_MODIFIERS = defineWords("call text wash clean walk vacuum empty");

/** Can follow a noun as easily as a verb: "the book that I lost". */
const WEAK_DETERMINERS = defineWords("that this each every no");
/** After "and", a verb before one of these is a verb: "and reply to Sam", but "and paint for the fence". */
const VERB_PREPOSITIONS = defineWords("to in on with into at if whether that what when where how");
/** A word before one of these is a noun, even if it is usually a verb: "a build of the app". */
const NOUN_FOLLOWERS = defineWords("of from and or");

/** True for "up" in "pick up milk", and false for "in" in "the book in the car". */
function isPureParticle(token: Token): boolean {
  return PARTICLES.has(token.word) && !PREPOSITIONS.has(token.word);
}

/** True for a word that no list has, but that has an object as a verb does: "limewash the shed". */
function isUnlistedVerb(token: Token): boolean {
  const isNoun = isPlural(token) || isPerson(token) || token.key !== token.word || token.word.endsWith("ing");
  const object = isPureParticle(token.next) ? token.next.next : token.next;
  return isContentWord(token) && !isNoun && isFreeWord(object) && DEFINITE_DETERMINERS.has(object.word);
}

/** True when the verb at `head` carries on from the clause's own: "and ask about the fee", "and scan it". */
function continuesClause(clause: Clause, head: Token, link: Link): boolean {
  if (!clause.verb) return false;
  const object = PREPOSITIONS.has(head.next.word) ? head.next.next : head.next;
  const isPossessiveHer = object.word === "her" && isContentWord(object.next) && link !== "and";
  if (ANAPHORIC_PRONOUNS.has(object.word)) return !isPossessiveHer;
  if (object.word === "that" && (!isFreeWord(object.next) || object.next.isFragment)) return true;
  // "Wash and dry the sheets".
  if (!clause.hasObject && !clause.hasDate && link === "and") return true;
  if (!CONTINUING_VERBS.has(head.word)) return false;
  // With an object of its own it is a new task, unless the first verb was the way to reach that person.
  const hasOwnObject = isContentWord(head.next) || startsObject(head.next);
  return !hasOwnObject || (link === "and" && CONTACT_VERBS.has(clause.verb.word) && !isPerson(head.next));
}

/** True when a word that can be a verb is one more noun in a list: "buy tape and paint rollers". */
function isListedNoun(clause: Clause, head: Token): boolean {
  const { word, next } = head;
  if (next.isFragment && NOUN_LIKE_VERBS.has(word)) return true;
  if (PLAIN_VERBS.has(word) || startsObject(next) || isPerson(next) || isPureParticle(next)) return false;
  const isFrequent = FREQUENT_VERBS.has(word);
  const followsPhrase = head.previous.previous.phrase !== null;
  if (!isContentWord(next) && !isNumeric(next)) {
    if (NOUN_LIKE_VERBS.has(word)) return next.word !== "to" && next.word !== "on";
    return !isFrequent && !followsPhrase && !clause.isQuestion && !VERB_PREPOSITIONS.has(next.word);
  }
  const takesGoods =
    !clause.verb || SHOPPING_VERBS.has(clause.verb.word) || CARRYING_VERBS.has(clause.verb.word);
  if (!takesGoods || isFrequent || followsPhrase) return false;
  return PRODUCT_NOUNS.has(next.word) || (matchGrocery(head) !== null && matchGrocery(next) !== null);
}

/** True when the words after `head` are the subject of a new statement: "… the door code the party is on Friday". */
function precedesSubject(head: Token): boolean {
  const third = head.next.next.next;
  return LINKING_VERBS.has(third.word) || (isContentWord(third) && LINKING_VERBS.has(third.next.word));
}

/** True when the word before `head` cannot be a modifier of it. */
function followsCompleteNoun({ previous }: Token): boolean {
  return isPlural(previous) || isPerson(previous) || matchGrocery(previous) !== null;
}

/** With nothing before it, only a clear verb with a clear object starts an item. */
function isUnambiguousVerb(clause: Clause, head: Token): boolean {
  const { word, next, previous } = head;
  if (
    !isFreeWord(next) ||
    next.isFragment ||
    ADJECTIVES.has(previous.word) ||
    (matchGrocery(previous) ?? head) !== head
  )
    return false;
  // "Come fix the sink".
  if (MOTION_VERBS.has(previous.word) && !isContentWord(previous.previous)) return false;
  if (startsObject(next))
    return PLAIN_VERBS.has(word) || (!WEAK_DETERMINERS.has(next.word) && !precedesSubject(head));
  if (isPureParticle(next))
    return (
      isFreeWord(next.next) &&
      !next.next.isFragment &&
      (!PREPOSITIONS.has(next.next.word) || FREQUENT_VERBS.has(word) || PLAIN_VERBS.has(word))
    );

  // In a noun phrase, a verb before a bare noun is one more modifier: "book fair volunteer forms".
  const isNounPhrase = !clause.verb && !clause.isQuestion && !clause.hasDate;
  if (isNounPhrase && !isPerson(next) && !followsCompleteNoun(head) && !SHOPPING_VERBS.has(word))
    return false;
  if (PLAIN_VERBS.has(word)) return !NOUN_FOLLOWERS.has(next.word);
  if (!FREQUENT_VERBS.has(word) || !isContentWord(next)) return false;
  return isPerson(next) || followsCompleteNoun(head) || (!isVerb(next) && SELDOM_MODIFIERS.has(word));
}

/** True for a verb with no object that is an item all the same: "then stretch", "and swim on Friday". */
function isIntransitiveTask(clause: Clause, head: Token, link: Link): boolean {
  const { word, next } = head;
  // The object comes after a second verb: "and wash and dry the sheets".
  if (next.word === "and") return clause.hasObject && isVerb(next.next) && startsObject(next.next.next);
  if (next.phrase?.kind === "schedule" && (clause.hasDate || PLAIN_VERBS.has(word))) return true;
  return link === "connector" && !NOUN_LIKE_VERBS.has(word) && !head.isFragment;
}

/** True when a verb with its object starts a new item at `head`. */
export function startsWithTaskVerb(clause: Clause, head: Token, link: Link): boolean {
  if (!isImperative(head) && (link === "none" || !isUnlistedVerb(head))) return false;
  if (continuesClause(clause, head, link)) return false;
  if (link === "none") return !clause.awaitsVerb && !clause.isEmbedding && isUnambiguousVerb(clause, head);
  if (clause.awaitsVerb && link === "phrase" && clause.wordCount <= 3) return false;
  if (!isFreeWord(head.next) || head.next.word === "and") return isIntransitiveTask(clause, head, link);
  return link === "phrase" || link === "connector" || !isListedNoun(clause, head);
}
