import { foldText } from "./searchText";
import type { TextRange } from "../../types/entities";
import type { MatchedText } from "../../types/search";

/** About 200 characters of one line, ending with a whole word, so that no term spans two passages. */
const PASSAGE = /\S.{0,200}\S*/g;
const LEADING_CONTEXT_LENGTH = 24;
const TRAILING_CONTEXT_LENGTH = 120;

function findOccurrences(foldedText: string, term: string): TextRange[] {
  const ranges: TextRange[] = [];
  let startIndex = foldedText.indexOf(term);
  while (startIndex >= 0) {
    ranges.push({ startIndex, endIndex: startIndex + term.length });
    startIndex = foldedText.indexOf(term, startIndex + term.length);
  }
  return ranges;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.startIndex - second.startIndex)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.startIndex <= previous.endIndex) {
      previous.endIndex = Math.max(previous.endIndex, range.endIndex);
    } else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}

/** Returns, for each index of the folded text, the index in `text` that it came from. */
function mapFoldedIndexes(text: string): number[] {
  let sourceIndex = 0;
  return [...text].flatMap((character) => {
    const indexes = new Array<number>(foldText(character).length).fill(sourceIndex);
    sourceIndex += character.length;
    return indexes;
  });
}

/** Returns `sourceText` in NFC with the ranges that match `terms`. */
export function matchText(sourceText: string, terms: string[]): MatchedText {
  const text = sourceText.normalize("NFC");
  const foldedText = foldText(text);
  const ranges = mergeRanges(terms.flatMap((term) => findOccurrences(foldedText, term)));
  if (foldedText.length === text.length) return { text, ranges };
  const sourceIndexes = mapFoldedIndexes(text);
  return {
    text,
    ranges: ranges.map(({ startIndex, endIndex }) => ({
      startIndex: sourceIndexes[startIndex] ?? text.length,
      endIndex: sourceIndexes[endIndex] ?? text.length,
    })),
  };
}

/** Returns the terms that `text` does not contain. */
export function getMissingTerms(text: string, terms: string[]): string[] {
  const foldedText = foldText(text);
  return terms.filter((term) => !foldedText.includes(term));
}

/** Returns the words around the first of `terms` in `text`, or null when `text` has none of them. */
export function findExcerpt(text: string, terms: string[]): string | null {
  for (const { 0: passage, index } of text.matchAll(PASSAGE)) {
    const { text: normalizedPassage, ranges } = matchText(passage, terms);
    if (!ranges[0]) continue;
    const { startIndex, endIndex } = ranges[0];
    const before = [...normalizedPassage.slice(0, startIndex)];
    const after = [...normalizedPassage.slice(endIndex)];
    const isStartCut = before.length > LEADING_CONTEXT_LENGTH;
    const leadingText = before.slice(-LEADING_CONTEXT_LENGTH).join("");
    const trailingText = after.slice(0, TRAILING_CONTEXT_LENGTH).join("");
    const hasTextAfter = after.length > TRAILING_CONTEXT_LENGTH || index + passage.length < text.length;
    return [
      isStartCut || index > 0 ? "…" : "",
      isStartCut ? leadingText.replace(/^\S*\s+/, "") : leadingText,
      normalizedPassage.slice(startIndex, endIndex),
      hasTextAfter ? trailingText.replace(/[.\s]?$/, "…") : trailingText,
    ].join("");
  }
  return null;
}
