import type { NoteBlock } from "../../types/entities";

const LIST_START_TAGS: Partial<Record<NoteBlock["type"], string>> = {
  bullet: "<ul>",
  check: '<ul data-type="checkbox">',
};

/** HTML would drop a space at either end of a line or beside another space. */
const COLLAPSIBLE_SPACE = /^ | $| (?= )/g;

// The iOS editor decodes only these three named entities.
function escapeText(text: string): string {
  return text.replace(/&/g, "&amp;").replace(/</g, "&lt;").replace(/>/g, "&gt;");
}

function formatLine({ text, boldRanges }: NoteBlock): string {
  const line = text.replace(COLLAPSIBLE_SPACE, "\u00a0");
  const segments = boldRanges.map(({ startIndex, endIndex }, index) => {
    const plainText = line.slice(boldRanges[index - 1]?.endIndex ?? 0, startIndex);
    return `${escapeText(plainText)}<b>${escapeText(line.slice(startIndex, endIndex))}</b>`;
  });
  return segments.join("") + escapeText(line.slice(boldRanges.at(-1)?.endIndex ?? 0));
}

function formatBlock(block: NoteBlock): string {
  const line = formatLine(block);
  if (block.type === "heading") return `<h2>${line}</h2>`;
  if (block.type === "paragraph") return line === "" ? "<br>" : `<p>${line}</p>`;
  return block.checked ? `<li checked>${line}</li>` : `<li>${line}</li>`;
}

/** Returns `blocks` in the HTML subset that the editor reads on every platform. */
export function formatEditorHtml(blocks: NoteBlock[]): string {
  if (blocks.length === 0) return "";
  const elements = blocks.map((block, index) => {
    const listStartTag = LIST_START_TAGS[block.type];
    if (listStartTag === undefined) return formatBlock(block);
    const prefix = blocks[index - 1]?.type === block.type ? "" : listStartTag;
    const suffix = blocks[index + 1]?.type === block.type ? "" : "</ul>";
    return prefix + formatBlock(block) + suffix;
  });
  return `<html>${elements.join("")}</html>`;
}
