import { PAPER_SIZE } from "./pageSizes";
import type { RecognizedLine, RecognizedPage } from "../../../types/adapters/attachments";

/** A page box that is as tall as the paper can round up and print a blank page after it. */
const PAGE_HEIGHT_RATIO = (PAPER_SIZE.height / PAPER_SIZE.width) * 0.99;
const MONOSPACE_ADVANCE_EM = 0.6;

// The text is white and lies under the image: a print engine may drop text that is transparent.
const STYLE = `
@page { margin: 0 }
body { margin: 0; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none }
section { container-type: inline-size; aspect-ratio: ${1 / PAGE_HEIGHT_RATIO}; break-inside: avoid }
section + section { break-before: page }
div { position: relative; margin: auto; overflow: hidden }
p { position: absolute; margin: 0; color: #fff; font: 1em/1 monospace; white-space: pre; transform-origin: 0 0 }
img { position: relative; display: block; width: 100%; height: 100% }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Lengths are percentages of the page's width, since iOS and Android lay out at different scales. */
function createPageHtml({ image, lines }: RecognizedPage): string {
  const scale = 100 / Math.max(image.width, image.height / PAGE_HEIGHT_RATIO);
  const toLength = (pixels: number): string => `${(pixels * scale).toFixed(3)}cqw`;

  function createLineHtml({ text, left, top, width, height }: RecognizedLine): string {
    const stretch = width / (text.length * height * MONOSPACE_ADVANCE_EM);
    const style = `left:${toLength(left)};top:${toLength(top)};font-size:${toLength(height)};transform:scaleX(${stretch.toFixed(3)})`;
    return `<p style="${style}">${escapeHtml(text)}</p>`;
  }

  return `<section><div style="width:${toLength(image.width)};height:${toLength(image.height)}">
${lines.map(createLineHtml).join("\n")}
<img src="${escapeHtml(image.uri)}" alt=""></div></section>`;
}

/** Returns the document that expo-print turns into a searchable PDF. Each image's `uri` is a data URI. */
export function createPrintHtml(pages: RecognizedPage[]): string {
  return `<!doctype html><html><head><meta charset="utf-8"><style>${STYLE}</style></head>
<body>${pages.map(createPageHtml).join("")}</body></html>`;
}
