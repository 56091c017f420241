/** Returns the whitespace-separated words of `source`. Vocabulary is in lower case and has no accents. */
export function defineWords(source: string): ReadonlySet<string> {
  return new Set(source.trim().split(/\s+/));
}

/** Returns the comma-separated terms of `source`; a term may have several words. */
export function defineTerms(source: string): ReadonlySet<string> {
  return new Set(source.trim().split(/,\s*/));
}

/** Maps each whitespace-separated word of a row to that row's value. */
export function defineValues<Value>(rows: readonly (readonly [string, Value])[]): ReadonlyMap<string, Value> {
  const values = new Map<string, Value>();
  for (const [source, value] of rows) {
    for (const word of source.split(" ")) values.set(word, value);
  }
  return values;
}
