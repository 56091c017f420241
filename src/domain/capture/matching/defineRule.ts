import type { CalendarDate } from "../../../types/entities";
import type { Token, TokenRange } from "../tokens/token";
import type { DateOrder } from "../types";
import {
  collectFirstKeys,
  collectSecondKeys,
  compileSteps,
  type Element,
  MATCH_END,
  ONE_TOKEN,
  type Step,
} from "./steps";

/** What a rule needs to know besides its tokens. */
export type Reference = { today: CalendarDate; minuteOfDay: number; dateOrder: DateOrder };

export type Match<Value> = { value: Value; next: Token };

export type Matcher<Value> = {
  /** The keys of the tokens at which a match can start. */
  firstKeys: ReadonlySet<string>;
  /** Returns the keys that can come second in a match that starts with `firstKey`, with MATCH_END if none has to. */
  getSecondKeys: (firstKey: string) => ReadonlySet<string>;
  isOptional: boolean;
  match: (token: Token, reference: Reference) => Match<Value> | null;
};

type Rule<Value> = Matcher<Value> & { name: string };

type ValuesOf<Pattern> = Pattern extends readonly [infer Head, ...infer Tail]
  ? Head extends Matcher<infer Value>
    ? [Value, ...ValuesOf<Tail>]
    : ValuesOf<Tail>
  : [];

export type RuleScope = TokenRange & { reference: Reference };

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
  const stepCount = steps.length;

  function match(first: Token, reference: Reference): Match<Value> | null {
    const values: unknown[] = [];
    let next = first;
    // An indexed loop, because this is the parser's hottest one and an iterator is slow without a JIT.
    for (let index = 0; index < stepCount; index += 1) {
      const { firstKeys, isOptional, matcher } = steps[index] as Step;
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

  const getSecondKeys = (firstKey: string): ReadonlySet<string> => collectSecondKeys(steps, firstKey);
  return { name, firstKeys: collectFirstKeys(steps), getSecondKeys, isOptional: false, match };
}

/** The rules of a choice that start with one key, in their order, by the key that comes second. */
type Dispatch<Value> = {
  secondKeys: ReadonlySet<string>;
  rulesBySecondKey: ReadonlyMap<string, Matcher<Value>[]>;
  oneTokenRules: Matcher<Value>[];
};

function createDispatch<Value>(rules: readonly Matcher<Value>[], firstKey: string): Dispatch<Value> {
  const rulesBySecondKey = new Map<string, Matcher<Value>[]>();
  // These can end after one token, so they are candidates whatever comes second.
  const oneTokenRules: Matcher<Value>[] = [];
  for (const rule of rules.filter(({ firstKeys }) => firstKeys.has(firstKey))) {
    const keys = rule.getSecondKeys(firstKey);
    keys.forEach((key) => {
      if (!rulesBySecondKey.has(key)) rulesBySecondKey.set(key, oneTokenRules.slice());
    });
    const canEnd = keys.has(MATCH_END);
    if (canEnd) oneTokenRules.push(rule);
    (canEnd ? rulesBySecondKey : keys).forEach((_value, key) => rulesBySecondKey.get(key)?.push(rule));
  }
  return { secondKeys: new Set(rulesBySecondKey.keys()), rulesBySecondKey, oneTokenRules };
}

/**
 * Returns a matcher for the longest match among `rules`; of equally long ones, the first. It tries only the rules
 * that fit the next two tokens.
 */
export function defineChoice<Value>(rules: readonly Matcher<Value>[]): Matcher<Value> {
  const firstKeys = new Set<string>();
  for (const rule of rules) rule.firstKeys.forEach((key) => firstKeys.add(key));
  const dispatchesByFirstKey = new Map<string, Dispatch<Value>>();
  // Several rules ask for the same choice at the same token in turn. A token belongs to one parse only.
  let cachedToken: Token | null = null;
  let cachedMatch: Match<Value> | null = null;

  function getDispatch(firstKey: string): Dispatch<Value> {
    let dispatch = dispatchesByFirstKey.get(firstKey);
    if (!dispatch) {
      dispatch = createDispatch(rules, firstKey);
      dispatchesByFirstKey.set(firstKey, dispatch);
    }
    return dispatch;
  }

  function match(token: Token, reference: Reference): Match<Value> | null {
    if (token === cachedToken) return cachedMatch;
    if (!firstKeys.has(token.key)) return null;
    const { rulesBySecondKey, oneTokenRules } = getDispatch(token.key);
    const candidates = rulesBySecondKey.get(token.next.key) ?? oneTokenRules;
    let longest: Match<Value> | null = null;
    for (let index = 0; index < candidates.length; index += 1) {
      const result = candidates[index]?.match(token, reference);
      if (result && (!longest || result.next.startIndex > longest.next.startIndex)) longest = result;
    }
    cachedToken = token;
    cachedMatch = longest;
    return longest;
  }

  return {
    firstKeys,
    getSecondKeys: (firstKey) => getDispatch(firstKey).secondKeys,
    isOptional: false,
    match,
  };
}

/** Returns a matcher for one token with one of `keys`; `read` may refuse it by returning null. */
export function defineTerminal<Value>(
  keys: Iterable<string>,
  read: (token: Token, reference: Reference) => Value | null,
): Matcher<Value> {
  const firstKeys = new Set(keys);
  return {
    firstKeys,
    getSecondKeys: () => ONE_TOKEN,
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
