import { joinTokens } from "./joinTokens";
import { splitCompound } from "./splitCompound";
import { type Token, TOKEN_CLASS, type TokenRange } from "./token";
import { isNumeric } from "./wordClasses";
import { normalizeText } from "../../text/normalizeText";
import { CARDINALS, MONTHS, ORDINALS, PLURAL_WEEKDAYS, WEEKDAYS } from "../vocabulary/calendarWords";

/** Letters and digits of every script, with combining accents; no punctuation, symbols or emoji. */
const LETTER = String.raw`0-9A-Za-z\u00aa\u00ba\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3040-\ud7ff\uf900-\ufdff\uff10-\uff19\uff21-\uff5a`;
const HYPHEN = String.raw`\-\u2010-\u2013\u2212`;
/** White space, control characters and invisible marks. */
const SPACE = String.raw`\s\0-\x1f\x7f\u200b\u200e\u200f\u2060`;

const LINE_BREAK = String.raw`\r\n?|[\n\u2028\u2029]`;
const QUOTATION = String.raw`["“„][^"“”\r\n]{1,300}["”“]`;
const URL = String.raw`(?:[Hh]ttps?://|HTTPS?://|www\.)\S*[^\s.,;:!?)]`;
const JOINER = String.raw`[${HYPHEN}'’‘./@_&+\u00ad]|:(?=\d)|,(?=\d{3}(?!\d))`;
const WORD = String.raw`[Ww]/(?![Oo]\b)|[#$£€]?[${LETTER}]+(?:(?:${JOINER})[${LETTER}]+)*(?:["”″](?=\s))?`;
const STOP = String.raw`[.;。；]+|[?？][?!]*|!+\?[?!]*|!(?!!)`;
const MARK = String.raw`!+|(?:[\ud800-\udfff\u2600-\u27bf]|\ufe0f|\u200d)+|[^${SPACE}]`;
/** Groups: line break, quotation or URL, word, stop. A mark has no group. */
const TOKEN = new RegExp(`(${LINE_BREAK})|(${QUOTATION}|${URL})|(${WORD})|(${STOP})|${MARK}`, "g");

/** Most words are only letters, with a space after them or their punctuation, and need none of TOKEN's alternatives. */
const SIMPLE_WORD = /(?:[A-Za-z]{2,}|[AIai])(?=[,.?]?(?: |$))/y;

const BULLETS =
  /(?:[^\S\r\n]*(?:[-*+>•·‣⁃◦▪▫■□●○➤→–—−☐☑☒✓✔✅⬜]\ufe0f?(?!\d)|•|\[[ xX✓]?\]|\(?(?:\d{1,3}[.)]|[a-z]\))(?=\s|$)))+/y;
const HAS_LETTER = new RegExp(`[${LETTER}]`);
const PLAIN_WORD = /^[a-z']+$/;
const NON_ASCII = /[^ -~]/;
const DASHES = /[\u2010-\u2015\u2212]/g;
const APOSTROPHES = /[’‘ʼ]/g;

const WORD_CLASSES = new Map<string, { key: string; value: number }>();
for (const [key, values] of [
  [TOKEN_CLASS.month, MONTHS],
  [TOKEN_CLASS.weekday, WEEKDAYS],
  [TOKEN_CLASS.pluralWeekday, PLURAL_WEEKDAYS],
  [TOKEN_CLASS.number, CARDINALS],
  [TOKEN_CLASS.ordinal, ORDINALS],
] as const) {
  values.forEach((value, word) => WORD_CLASSES.set(word, { key, value }));
}

export function hasWordCharacter(text: string): boolean {
  return HAS_LETTER.test(text);
}

function normalizeWord(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return normalizeText(text).replace(DASHES, "-").replace(APOSTROPHES, "'").replace(/[”″]/, '"');
}

/** The edge is both ends of a circular list, so that `previous` and `next` always exist. */
function createEdge(textLength: number): Token {
  const edge = {
    kind: "edge",
    text: "",
    word: "",
    key: "",
    value: 0,
    startIndex: textLength,
    endIndex: 0,
    hasSpaceBefore: true,
    isFragment: false,
    previous: {},
    next: {},
    phrase: null,
    listScope: null,
  } as Token;
  edge.previous = edge;
  edge.next = edge;
  return edge;
}

function appendToken(
  edge: Token,
  kind: Token["kind"],
  text: string,
  word: string,
  startIndex: number,
): Token {
  const previous = edge.previous;
  const wordClass = WORD_CLASSES.get(word);
  const token: Token = {
    kind,
    text,
    word,
    key: wordClass ? wordClass.key : word,
    value: wordClass ? wordClass.value : 0,
    startIndex,
    endIndex: startIndex + text.length,
    hasSpaceBefore: previous.endIndex !== startIndex,
    isFragment: false,
    previous,
    next: edge,
    phrase: null,
    listScope: null,
  };
  previous.next = token;
  edge.previous = token;
  return token;
}

/** True for "w/", and for a "w" between two words that is not the unit of "2 w". */
function abbreviatesWith(edge: Token, word: string, startIndex: number): boolean {
  if (word !== "w") return word === "w/";
  const isLast = startIndex + 1 === edge.startIndex;
  return !isLast && edge.previous.endIndex < startIndex && !isNumeric(edge.previous);
}

function appendWord(edge: Token, text: string, startIndex: number): void {
  const lowerCase = text.toLowerCase();
  if (abbreviatesWith(edge, lowerCase, startIndex)) {
    appendToken(edge, "word", text, "with", startIndex);
    return;
  }
  if (PLAIN_WORD.test(lowerCase)) {
    appendToken(edge, "word", text, lowerCase, startIndex);
    return;
  }
  const word = normalizeWord(text);
  const pieces = word.length === text.length ? splitCompound(word) : null;
  if (!pieces) {
    appendToken(edge, "word", text, word, startIndex);
    return;
  }
  let offset = 0;
  for (const piece of pieces) {
    const kind = piece.key !== null || hasWordCharacter(piece.word) ? "word" : "mark";
    const pieceText = text.slice(offset, offset + piece.word.length);
    const token = appendToken(edge, kind, pieceText, piece.word, startIndex + offset);
    if (piece.key !== null) {
      token.key = piece.key;
      token.value = parseFloat(piece.word);
    }
    offset += piece.word.length;
  }
}

function skipBullets(text: string, lineStartIndex: number): number {
  BULLETS.lastIndex = lineStartIndex;
  return BULLETS.test(text) ? BULLETS.lastIndex : lineStartIndex;
}

/** Appends the next token at or after `index`, and returns the index after it. */
function appendNextToken(edge: Token, text: string, index: number): number {
  TOKEN.lastIndex = index;
  const match = TOKEN.exec(text);
  if (!match) return text.length;
  const source = match[0];
  const endIndex = TOKEN.lastIndex;
  if (match[1]) {
    appendToken(edge, "lineBreak", source, "\n", match.index);
    return skipBullets(text, endIndex);
  }
  if (match[2]) appendToken(edge, "word", source, '""', match.index);
  else if (match[3]) appendWord(edge, source, match.index);
  else appendToken(edge, match[4] ? "stop" : "mark", source, normalizeWord(source), match.index);
  return endIndex;
}

/**
 * Returns all of `text` as a linked list of tokens. Bullets and hesitation sounds get no token, and a
 * quotation or a URL is one word that no rule matches.
 */
export function tokenize(text: string): TokenRange {
  const edge = createEdge(text.length);
  let index = skipBullets(text, 0);
  while (index < text.length) {
    SIMPLE_WORD.lastIndex = index;
    if (SIMPLE_WORD.test(text)) {
      const source = text.slice(index, SIMPLE_WORD.lastIndex);
      appendToken(edge, "word", source, source.toLowerCase(), index);
      index += source.length;
    } else {
      index = appendNextToken(edge, text, index);
    }
    if (text[index] === " ") index += 1;
  }
  joinTokens(edge, text);
  return { first: edge.next, next: edge };
}
