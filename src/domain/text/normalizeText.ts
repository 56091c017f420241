const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case, without accents and in NFC, for comparisons that ignore all three. */
export function normalizeText(text: string): string {
  return text.toLowerCase().normalize("NFD").replace(COMBINING_ACCENTS, "").normalize("NFC");
}
