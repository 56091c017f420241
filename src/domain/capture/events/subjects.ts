import { MAX_PERSON_LENGTH } from "../../limits";
import type { Token } from "../tokens/token";
import { isKnownPerson, isNumeric, isPossessive } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { ARTICLES, LINKING_VERBS, PREPOSITIONS } from "../vocabulary/functionWords";
import { ABSENCE_LINKS } from "../vocabulary/occasions";
import { IMPERSONAL_NOUNS } from "../vocabulary/people";

export const MAX_SUBJECT_WORD_COUNT = 5;

const FIRST_PERSON = defineWords("i i'm im i'll i've me my");
/** Left out of a person's name. Alone they name nobody: "we" has no person. */
const NAME_PREFIXES = defineWords("my our the we we're we'll we've us it's there's");
const NOUN_PHRASE_ENDINGS = defineWords(", : - ( @ v starts begins ends moved will has");

/** Returns "Sister" for "my sister's", "Me" for "I" and null for "we". */
export function formatPerson(subject: readonly Token[]): string | null {
  const [first] = subject;
  if (!first) return null;
  if (subject.length === 1 && FIRST_PERSON.has(first.word)) return "Me";
  const nameTokens = NAME_PREFIXES.has(first.word) ? subject.slice(1) : subject;
  const name = nameTokens
    .map(({ text }) => text)
    .join(" ")
    .replace(/['’]s$/i, "");
  return (name.charAt(0).toUpperCase() + name.slice(1)).normalize("NFC").slice(0, MAX_PERSON_LENGTH) || null;
}

function endsNounPhrase({ word, previous }: Token): boolean {
  if (word === "on" && previous.word === "one") return false;
  return PREPOSITIONS.has(word) || NOUN_PHRASE_ENDINGS.has(word) || LINKING_VERBS.has(word);
}

/** Returns the words up to the first preposition or verb; the last of them is the phrase's head. */
export function readNounPhrase(words: readonly Token[]): readonly Token[] {
  const endIndex = words.findIndex((token, index) => index > 0 && endsNounPhrase(token));
  return (endIndex < 0 ? words : words.slice(0, endIndex)).filter(({ kind }) => kind === "word");
}

/** Returns whose the noun after `modifiers` is: "Alex's work", "my", "Priya". */
export function readOwner(modifiers: readonly Token[], mayBeAnyName: boolean): string | null {
  const possessiveIndex = modifiers.map(isPossessive).lastIndexOf(true);
  if (possessiveIndex >= 0) return formatPerson(modifiers.slice(0, possessiveIndex + 1));
  const names = modifiers.filter(
    (token) => !IMPERSONAL_NOUNS.has(token.word) && !isNumeric(token) && !ARTICLES.has(token.word),
  );
  const isName =
    names.some(isKnownPerson) ||
    (mayBeAnyName && names.length <= 2) ||
    names.every(({ word }) => word === "my");
  return isName ? formatPerson(names) : null;
}

/** Returns the subject of the predicate at `predicateIndex`, or null when the words before it are no subject. */
export function readSubject(words: readonly Token[], predicateIndex: number): readonly Token[] | null {
  const before = words.slice(0, predicateIndex).filter(({ kind, word }) => kind === "word" || word === "&");
  if (before.length === 1 && before[0]?.word === "on") return [];
  const linkIndex = before.findIndex(
    ({ word, previous }, index) => index > 0 && ABSENCE_LINKS.has(word) && previous.word !== "and",
  );
  const subject = linkIndex < 0 ? before : before.slice(0, linkIndex);
  const isSubject =
    subject.length <= MAX_SUBJECT_WORD_COUNT && !subject.some(({ word }) => PREPOSITIONS.has(word));
  return isSubject ? subject : null;
}
