import type { Matcher } from "./defineRule";

/**
 * A matcher, which passes its value to the rule, or literal words, which pass none. In "the? end|close of", a
 * space separates consecutive words, "|" separates alternatives, and "?" makes a word optional.
 */
export type Element = string | Matcher<unknown>;

/** Among second keys, says that a match can end after its first token. */
export const MATCH_END = "<end>";

/** The second keys of whatever matches exactly one token. */
export const ONE_TOKEN: ReadonlySet<string> = new Set([MATCH_END]);

/** `matcher` is null for a literal word. */
export type Step = { firstKeys: ReadonlySet<string>; isOptional: boolean; matcher: Matcher<unknown> | null };

/** Many patterns share words such as "the?", and every pattern is compiled when the module loads. */
const stepsByWord = new Map<string, Step>();

function compileWord(source: string): Step {
  const isOptional = source.endsWith("?");
  const step = {
    firstKeys: new Set((isOptional ? source.slice(0, -1) : source).split("|")),
    isOptional,
    matcher: null,
  };
  stepsByWord.set(source, step);
  return step;
}

export function compileSteps(element: Element): Step[] {
  return typeof element === "string"
    ? element.split(" ").map((source) => stepsByWord.get(source) ?? compileWord(source))
    : [{ firstKeys: element.firstKeys, isOptional: element.isOptional, matcher: element }];
}

/** Returns the keys at which `steps` can start, with MATCH_END when they are all optional. */
export function collectFirstKeys(steps: readonly Step[]): ReadonlySet<string> {
  if (steps[0] && !steps[0].isOptional) return steps[0].firstKeys;
  const keys = new Set<string>();
  for (const { firstKeys, isOptional } of steps) {
    firstKeys.forEach((key) => keys.add(key));
    if (!isOptional) return keys;
  }
  return keys.add(MATCH_END);
}

/** Returns the keys that can follow `firstKey` at the start of `steps`. */
export function collectSecondKeys(steps: readonly Step[], firstKey: string): ReadonlySet<string> {
  const keys = new Set<string>();
  for (const [index, { firstKeys, isOptional, matcher }] of steps.entries()) {
    if (firstKeys.has(firstKey)) {
      for (const key of matcher?.getSecondKeys(firstKey) ?? ONE_TOKEN) {
        if (key === MATCH_END) collectFirstKeys(steps.slice(index + 1)).forEach((each) => keys.add(each));
        else keys.add(key);
      }
    }
    if (!isOptional) break;
  }
  return keys;
}
