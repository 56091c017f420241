/** Returns the whitespace-separated words of `source`. Vocabulary is in lower case and has no accents. */
export function defineWords(source: string): ReadonlySet<string> {
  return new Set(source.trim().split(/\s+/));
}

export type Terms = ReadonlySet<string> & {
  /** The first word of each term that has several, so that most words need only one lookup. */
  compoundStarts: ReadonlySet<string>;
};

/** Returns the comma-separated terms of `source`; a term may have several words. */
export function defineTerms(source: string): Terms {
  const terms = source.trim().split(/,\s*/);
  const compoundStarts = terms
    .filter((term) => term.includes(" "))
    .map((term) => term.slice(0, term.indexOf(" ")));
  return Object.assign(new Set(terms), { compoundStarts: new Set(compoundStarts) });
}

/** Maps each whitespace-separated word of a row to that row's value. */
export function defineValues<Value>(rows: readonly (readonly [string, Value])[]): ReadonlyMap<string, Value> {
  const values = new Map<string, Value>();
  for (const [source, value] of rows) {
    for (const word of source.split(" ")) values.set(word, value);
  }
  return values;
}
