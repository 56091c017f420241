import { TOKEN_CLASS } from "./token";
import { CARDINALS, MONTHS, NUMBER_SUFFIXES, ORDINALS, WEEKDAYS } from "../vocabulary/calendarWords";

export type Piece = { word: string; key: string | null };

const MAX_COMPOUND_LENGTH = 32;
const FULL_DATE = String.raw`\d{4}-\d\d?-\d\d?|\d{4}/\d\d?/\d\d?|\d{4}\.\d\d?\.\d\d?|(?:\d\d?-\d\d?-|\d\d?/\d\d?/|\d\d?\.\d\d?\.)(?:\d{4}|\d\d)`;
/** Groups: a date with its year, then either a second date ("3.4.27-9.4.27") or an ISO 8601 time. */
const FULL_DATE_COMPOUND = new RegExp(
  String.raw`^(${FULL_DATE})(?:-(${FULL_DATE})|t(\d\d:\d\d(?::\d\d)?))?$`,
);
/** Groups: numeric date, clock, ordinal, decimal, number. Letters and separators have no group. */
const PIECE =
  /(\d\d?\/\d\d?(?:\/\d{4}|\/\d\d)?(?!\d))|(\d\d?[:.h]\d\d(?::\d\d)?(?!\d))|(\d\d?(?:st|nd|rd|th))|(\d+\.\d+)|(\d+(?:\.(?=[ap]m))?)|[ap]\.m|[a-z']+|[-/.@]/y;
const PIECE_CLASSES = [
  TOKEN_CLASS.numericDate,
  TOKEN_CLASS.clock,
  TOKEN_CLASS.ordinal,
  TOKEN_CLASS.decimal,
  TOKEN_CLASS.number,
];
/** "120/80", "30/4.85": two numbers that PIECE did not take for a date. */
const RATIO = /^[\d./]+$/;
const SEPARATORS = "-/.@";
const STANDALONE_WORDS = new Set(["noon", "midnight", "ish", "today", "tomorrow", "quarter", "quarters"]);
/** "1-1" is a meeting, not a range. */
const ONE_TO_ONE = "1-1";

function isScheduleWord(word: string): boolean {
  return (
    MONTHS.has(word) ||
    WEEKDAYS.has(word) ||
    CARDINALS.has(word) ||
    ORDINALS.has(word) ||
    STANDALONE_WORDS.has(word)
  );
}

function isValidPiece({ word, key }: Piece, previous: Piece | undefined): boolean {
  if (key !== null || SEPARATORS.includes(word) || isScheduleWord(word)) return true;
  return previous !== undefined && previous.key !== null && NUMBER_SUFFIXES.has(word);
}

function splitFullDate(word: string): Piece[] | null {
  const match = FULL_DATE_COMPOUND.exec(word);
  if (!match) return null;
  const [, date = "", endDate, time] = match;
  const pieces: Piece[] = [{ word: date, key: TOKEN_CLASS.numericDate }];
  if (endDate) pieces.push({ word: "-", key: null }, { word: endDate, key: TOKEN_CLASS.numericDate });
  if (time) pieces.push({ word: "t", key: null }, { word: time, key: TOKEN_CLASS.clock });
  return pieces;
}

/**
 * Splits a word such as "3:30pm", "feb13" or "mon-fri" into the pieces that rules match. Returns null when any
 * piece is not part of a schedule ("30-day", "a4", a phone number), so that the word stays whole.
 */
export function splitCompound(word: string): Piece[] | null {
  if (word.length > MAX_COMPOUND_LENGTH || word === ONE_TO_ONE) return null;
  const datePieces = splitFullDate(word);
  if (datePieces) return datePieces;

  const pieces: Piece[] = [];
  let numberCount = 0;
  PIECE.lastIndex = 0;
  while (PIECE.lastIndex < word.length) {
    const match = PIECE.exec(word);
    if (!match) return null;
    const piece = { word: match[0], key: PIECE_CLASSES[match.indexOf(match[0], 1) - 1] ?? null };
    if (!isValidPiece(piece, pieces.at(-1))) return null;
    if (piece.key !== null) numberCount += 1;
    pieces.push(piece);
  }
  // "Fri@9" is a day and a time, and "jan@sun" an address.
  const isAddress = word.includes("@") && !/@\d/.test(word);
  const isCode = isAddress || numberCount > 2 || (numberCount === 2 && RATIO.test(word));
  return isCode ? null : pieces;
}
