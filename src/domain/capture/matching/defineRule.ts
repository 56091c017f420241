import type { CalendarDate } from "../../../types/entities";
import type { Token, TokenRange } from "../tokens/token";
import type { DateOrder } from "../types";

/** What a rule needs to know besides its tokens. */
export type Reference = { today: CalendarDate; minuteOfDay: number; dateOrder: DateOrder };

export type Match<Value> = { value: Value; next: Token };

export type Matcher<Value> = {
  /** The keys of the tokens at which a match can start. */
  firstKeys: ReadonlySet<string>;
  isOptional: boolean;
  match: (token: Token, reference: Reference) => Match<Value> | null;
};

export type Rule<Value> = Matcher<Value> & { name: string };

/**
 * A matcher, which passes its value to the rule, or literal words, which pass none. In "the? end|close of", a
 * space separates consecutive words, "|" separates alternatives, and "?" makes a word optional.
 */
type Element = string | Matcher<unknown>;

type ValuesOf<Pattern> = Pattern extends readonly [infer Head, ...infer Tail]
  ? Head extends Matcher<infer Value>
    ? [Value, ...ValuesOf<Tail>]
    : ValuesOf<Tail>
  : [];

export type RuleScope = TokenRange & { reference: Reference };

/** `matcher` is null for a literal word. */
type Step = { firstKeys: ReadonlySet<string>; isOptional: boolean; matcher: Matcher<unknown> | null };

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

function compileSteps(element: Element): Step[] {
  return typeof element === "string"
    ? element.split(" ").map((source) => stepsByWord.get(source) ?? compileWord(source))
    : [{ firstKeys: element.firstKeys, isOptional: element.isOptional, matcher: element }];
}

function collectFirstKeys(steps: readonly Step[]): ReadonlySet<string> {
  const requiredIndex = steps.findIndex(({ isOptional }) => !isOptional);
  if (steps[0] && requiredIndex === 0) return steps[0].firstKeys;
  return new Set(steps.slice(0, requiredIndex + 1).flatMap(({ firstKeys }) => [...firstKeys]));
}

/**
 * Defines a phrase. `read` gets the value of each matcher in `pattern` and then the scope, and returns the
 * phrase's value, or null to refuse the match. Matching is greedy and does not backtrack.
 */
export function defineRule<const Pattern extends readonly Element[], Value>(
  name: string,
  pattern: Pattern,
  read: (...values: [...ValuesOf<Pattern>, RuleScope]) => Value | null,
): Rule<Value> {
  const steps = pattern.flatMap(compileSteps);

  function match(first: Token, reference: Reference): Match<Value> | null {
    const values: unknown[] = [];
    let next = first;
    // An indexed loop, because this is the parser's hottest one and an iterator is slow without a JIT.
    for (let index = 0, step = steps[0]; step; index += 1, step = steps[index]) {
      const { firstKeys, isOptional, matcher } = step;
      const canStart = firstKeys.has(next.key);
      if (!canStart && !isOptional) return null;
      if (matcher) {
        const result = canStart ? matcher.match(next, reference) : null;
        if (!result && !isOptional) return null;
        values.push(result?.value);
        next = result?.next ?? next;
      } else if (canStart) {
        next = next.next;
      }
    }
    values.push({ first, next, reference });
    const value = read(...(values as [...ValuesOf<Pattern>, RuleScope]));
    return value === null ? null : { value, next };
  }

  return { name, firstKeys: collectFirstKeys(steps), isOptional: false, match };
}

/** Returns a matcher for the longest match among `rules`; of equally long ones, the first. */
export function defineChoice<Value>(rules: readonly Matcher<Value>[]): Matcher<Value> {
  const rulesByKey = new Map<string, Matcher<Value>[]>();
  for (const rule of rules) {
    rule.firstKeys.forEach((key) => {
      const candidates = rulesByKey.get(key);
      if (candidates) candidates.push(rule);
      else rulesByKey.set(key, [rule]);
    });
  }
  // Several rules ask for the same choice at the same token in turn. A token belongs to one parse only.
  let cachedToken: Token | null = null;
  let cachedMatch: Match<Value> | null = null;

  function match(token: Token, reference: Reference): Match<Value> | null {
    const candidates = rulesByKey.get(token.key);
    if (!candidates) return null;
    if (token === cachedToken) return cachedMatch;
    let longest: Match<Value> | null = null;
    for (let index = 0, rule = candidates[0]; rule; index += 1, rule = candidates[index]) {
      const result = rule.match(token, reference);
      if (result && (!longest || result.next.startIndex > longest.next.startIndex)) longest = result;
    }
    cachedToken = token;
    cachedMatch = longest;
    return longest;
  }

  return { firstKeys: new Set(rulesByKey.keys()), isOptional: false, match };
}

/** Returns a matcher for one token with one of `keys`; `read` may refuse it by returning null. */
export function defineTerminal<Value>(
  keys: Iterable<string>,
  read: (token: Token, reference: Reference) => Value | null,
): Matcher<Value> {
  const firstKeys = new Set(keys);
  return {
    firstKeys,
    isOptional: false,
    match(token, reference) {
      const value = firstKeys.has(token.key) ? read(token, reference) : null;
      return value === null ? null : { value, next: token.next };
    },
  };
}

/** Returns a matcher for any word of `values`, which passes that word's value. */
export function defineLookup<Value>(values: ReadonlyMap<string, Value>): Matcher<Value> {
  return defineTerminal(values.keys(), (token) => values.get(token.key) ?? null);
}

/** Returns a matcher for the longest of the literal `patterns`, which passes `value`. */
export function definePhrases<const Value>(value: Value, patterns: readonly string[]): Matcher<Value> {
  return defineChoice(patterns.map((pattern) => defineRule(pattern, [pattern], () => value)));
}

export function makeOptional<Value>(matcher: Matcher<Value>): Matcher<Value | undefined> {
  return { ...matcher, isOptional: true };
}
