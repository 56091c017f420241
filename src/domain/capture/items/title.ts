import { MAX_TITLE_LENGTH } from "../../limits";
import type { Token } from "../tokens/token";
import { defineWords } from "../vocabulary/defineWords";
import { CONNECTORS, LINKING_VERBS } from "../vocabulary/functionWords";

const SEPARATORS = defineWords(", : - … ... . ; ? ! / @ |");
const CLOSING_WORDS = defineWords("please pls plz thanks thx okay ok yeah");
const SPACES_AND_CONTROLS = /(?:\s|[^ -~\u0080-\uffff])+/g;
/** A URL, an email address and a name such as "iPhone" keep their case. */
const CASE_SENSITIVE_START = /^(?:https?:|www\.|[a-z][A-Z]|[\w.+-]{1,64}@)/;
const BRACKETS = new Map([
  ["(", ")"],
  ["[", "]"],
]);

function isSeparator(token: Token): boolean {
  return SEPARATORS.has(token.word) || token.kind === "stop" || token.kind === "lineBreak";
}

/** True when `token` has nothing left to link or to introduce, now that it ends the title. */
function isDangling(token: Token, titleLength: number, isStatement: boolean): boolean {
  const { word, previous, next } = token;
  if (isSeparator(token)) return true;
  if (titleLength === 1) return false;
  if (CONNECTORS.has(word)) return isStatement || word === "and" || word === "oh";
  if (!isStatement) return false;
  if (CLOSING_WORDS.has(word))
    return word.startsWith("pl") || previous.kind === "mark" || previous.phrase !== null;
  const isBeforePhrase = next.phrase !== null || next.word === "be" || next.word === "due";
  return (
    isBeforePhrase &&
    (LINKING_VERBS.has(word) || word === "it's" || word === "due" || (word === "will" && next.word === "be"))
  );
}

/** Drops the line breaks, and the separators and empty brackets that removing phrases has left behind. */
function removeStrayMarks(tokens: readonly Token[]): Token[] {
  const kept: Token[] = [];
  for (const token of tokens) {
    const last = kept.at(-1);
    const followsGap = last !== token.previous;
    const isStray = isSeparator(token) && (!last || (followsGap && isSeparator(last)));
    if (last && followsGap && BRACKETS.get(last.word) === token.word) kept.pop();
    else if (token.kind !== "lineBreak" && !isStray) kept.push(token);
  }
  return kept;
}

/** True for "… tomorrow remind me", and false for "ask Ana to remind me". */
function endsWithRequest(tokens: readonly Token[]): boolean {
  if (tokens.length <= 2 || tokens.at(-1)?.word !== "me") return false;
  return tokens.at(-2)?.word === "remind" && tokens.at(-3)?.word !== "to";
}

/** Drops the punctuation and the linking words that removing phrases has left without a purpose. */
export function trimTitleTokens(tokens: readonly Token[], isStatement: boolean): Token[] {
  const kept = tokens.some(({ kind }) => kind !== "word") ? removeStrayMarks(tokens) : tokens.slice();
  if (isStatement && endsWithRequest(kept)) kept.length -= 2;
  let last = kept.at(-1);
  while (last && isDangling(last, kept.length, isStatement)) {
    kept.pop();
    last = kept.at(-1);
  }
  return kept;
}

function joinTokenTexts(tokens: readonly Token[]): string {
  let text = "";
  let previous: Token | null = null;
  for (const token of tokens) {
    const isAttached =
      previous === token.previous
        ? !token.hasSpaceBefore
        : /^[,.;:?!)]$/.test(token.word) || previous?.word === "(";
    text += previous && !isAttached ? ` ${token.text}` : token.text;
    previous = token;
  }
  return /[^ -~]/.test(text) ? text.replace(SPACES_AND_CONTROLS, " ").normalize("NFC") : text;
}

function capitalizeTitle(text: string): string {
  const initial = text.charAt(0).toUpperCase();
  return text.startsWith(initial) || CASE_SENSITIVE_START.test(text) ? text : initial + text.slice(1);
}

/** Returns the title that `tokens` spell, and as notes whatever does not fit in a title. */
export function formatTitle(tokens: readonly Token[], isQuestion: boolean): { title: string; notes: string } {
  const text = capitalizeTitle(joinTokenTexts(tokens));
  const ending = isQuestion ? "?" : "";
  const maxLength = MAX_TITLE_LENGTH - ending.length;
  if (text.length <= maxLength) return { title: text + ending, notes: "" };

  const spaceIndex = text.lastIndexOf(" ", maxLength);
  const splitsSurrogatePair = /[\udc00-\udfff]/.test(text.charAt(maxLength));
  const cutIndex = spaceIndex > 0 ? spaceIndex : maxLength - (splitsSurrogatePair ? 1 : 0);
  return { title: text.slice(0, cutIndex) + ending, notes: text.slice(cutIndex).trim() };
}
