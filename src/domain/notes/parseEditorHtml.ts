import { Parser } from "htmlparser2";

import { createBlock } from "./plainText";
import type { NoteBlock } from "../../types/entities";

const HEADING_TAG = /^h[1-6]$/;
const LINE_TAG = /^(?:p|li|h[1-6])$/;
const LIST_TAG = /^[uo]l$/;

function appendText(block: NoteBlock, text: string, isBold: boolean): void {
  const startIndex = block.text.length;
  block.text += text.replace(/[\u00a0\n]/g, " ");
  if (!isBold) return;
  const lastRange = block.boldRanges.at(-1);
  if (lastRange?.endIndex === startIndex) lastRange.endIndex = block.text.length;
  else block.boldRanges.push({ startIndex, endIndex: block.text.length });
}

function isBlankParagraph(block: NoteBlock | undefined): boolean {
  return block?.type === "paragraph" && block.text === "";
}

/**
 * Returns the blocks of the editor's HTML, without blank lines at the end. Formatting that a note cannot
 * store, which pasting brings in, is dropped and its text is kept; a numbered list becomes bullets.
 */
export function parseEditorHtml(html: string): NoteBlock[] {
  const blocks: NoteBlock[] = [];
  let openBlock: NoteBlock | null = null;
  let listItemType: NoteBlock["type"] = "bullet";
  let boldDepth = 0;

  function startBlock(type: NoteBlock["type"], checked = false): NoteBlock {
    const block = createBlock(type, "", checked);
    blocks.push(block);
    return block;
  }

  const parser = new Parser({
    onopentag(name, attributes) {
      if (name === "b") boldDepth += 1;
      else if (LIST_TAG.test(name))
        listItemType = attributes["data-type"] === "checkbox" ? "check" : "bullet";
      else if (name === "li") openBlock = startBlock(listItemType, "checked" in attributes);
      else if (HEADING_TAG.test(name)) openBlock = startBlock("heading");
      else if (name === "p") openBlock ??= startBlock("paragraph");
      else if (name === "br" && openBlock === null) startBlock("paragraph");
      else if (name === "br") openBlock = null;
    },
    ontext(text) {
      // The phone editors put a line break between elements.
      if (openBlock === null && text.trim() === "") return;
      openBlock ??= startBlock("paragraph");
      appendText(openBlock, text, boldDepth > 0);
    },
    onclosetag(name) {
      if (name === "b") boldDepth -= 1;
      else if (LINE_TAG.test(name)) openBlock = null;
    },
  });
  parser.end(html);

  while (isBlankParagraph(blocks.at(-1))) blocks.pop();
  return blocks;
}
