/** Returns the whitespace-separated words of `source`. Vocabulary is in lower case and has no accents. */
export function defineWords(source: string): ReadonlySet<string> {
  return new Set(source.trim().split(/\s+/));
}

export type Terms = ReadonlySet<string> & {
  /** The leading words of each term that has several, "out" and "out of" for "out of town", so that a search stops early. */
  prefixes: ReadonlySet<string>;
};

/** Returns the comma-separated terms of `source`; a term may have several words. */
export function defineTerms(source: string): Terms {
  const terms = source.trim().split(/,\s*/);
  const prefixes = new Set<string>();
  for (const term of terms) {
    for (let index = term.indexOf(" "); index > 0; index = term.indexOf(" ", index + 1))
      prefixes.add(term.slice(0, index));
  }
  return Object.assign(new Set(terms), { prefixes });
}

/** Maps each whitespace-separated word of a row to that row's value. */
export function defineValues<Value>(rows: readonly (readonly [string, Value])[]): ReadonlyMap<string, Value> {
  const values = new Map<string, Value>();
  for (const [source, value] of rows) {
    for (const word of source.split(" ")) values.set(word, value);
  }
  return values;
}
