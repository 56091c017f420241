import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import {
  type CardListItem,
  type CardSection,
  flattenSections,
  mergeItems,
  settleItems,
} from "./cardListItems";

export const TRANSITION_DURATION_MS = 220;

export type ItemTransitions = { items: CardListItem[]; isTransitioning: boolean };

/** Flattens `sections`. A removed row stays while it fades out, and then its neighbors close the gap. */
export function useItemTransitions(sections: (CardSection | false)[]): ItemTransitions {
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState(() => ({
    sections,
    items: flattenSections(sections),
    isClosingGap: false,
  }));
  if (sections !== state.sections) {
    const nextItems = flattenSections(sections);
    setState({ ...state, sections, items: isMotionReduced ? nextItems : mergeItems(state.items, nextItems) });
  }

  const { items, isClosingGap } = state;
  const transitionKey = items
    .flatMap(({ key, phase }) => (phase === "present" ? [] : `${phase} ${key}`))
    .join();
  const isTransitioning = transitionKey !== "" || isClosingGap;

  useEffect(() => {
    if (!isTransitioning) return;
    const timer = setTimeout(
      () =>
        setState((current) => ({
          ...current,
          items: settleItems(current.items),
          isClosingGap: current.items.some((item) => item.phase === "leaving"),
        })),
      TRANSITION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isTransitioning, transitionKey]);

  return { items, isTransitioning };
}
