/** Trims `text`, and replaces each run of whitespace, line breaks included, with one space. */
export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}
