import type { ReactElement } from "react";

/** A change of more rows than this, such as a new page or search result, is drawn at once. */
const MAX_ANIMATED_ROW_COUNT = 3;

export type CardSection = {
  key: string;
  /** Drawn above the rows, outside the card: a SectionHeading, or any block of its own. */
  header?: ReactElement;
  /** Each needs a key that is unique in its section. Together they are drawn as one card. */
  rows?: ReactElement[];
};

/** A header or a row. */
export type CardListItem = {
  key: string;
  sectionKey: string;
  element: ReactElement;
  isRow: boolean;
  phase: "entering" | "present" | "leaving";
  /** Changes when a leaving row returns, which remounts it without the state that it left with. */
  mountCount: number;
};

export function flattenSections(sections: (CardSection | false)[]): CardListItem[] {
  return sections.flatMap((section) => {
    if (!section) return [];
    const { key: sectionKey, header, rows = [] } = section;
    const common = { sectionKey, phase: "present", mountCount: 0 } as const;
    const rowItems = rows.map((element) => ({
      ...common,
      key: `${sectionKey}/${element.key}`,
      element,
      isRow: true,
    }));
    return header ? [{ ...common, key: sectionKey, element: header, isRow: false }, ...rowItems] : rowItems;
  });
}

/** Returns `nextItems` with the new rows marked as entering, and the removed rows kept in position as leaving. */
export function mergeItems(previousItems: CardListItem[], nextItems: CardListItem[]): CardListItem[] {
  const previousByKey = new Map(previousItems.map((item) => [item.key, item]));
  const nextKeys = new Set(nextItems.map((item) => item.key));
  const nextSectionKeys = new Set(nextItems.map((item) => item.sectionKey));
  const addedCount = nextItems.filter((item) => !previousByKey.has(item.key)).length;
  const removedRows = previousItems.filter(
    (item) => !nextKeys.has(item.key) && item.isRow && nextSectionKeys.has(item.sectionKey),
  );
  const isAnimated = addedCount <= MAX_ANIMATED_ROW_COUNT && removedRows.length <= MAX_ANIMATED_ROW_COUNT;

  const items = nextItems.map((item): CardListItem => {
    const previous = previousByKey.get(item.key);
    if (!previous) return isAnimated ? { ...item, phase: "entering" } : item;
    if (previous.phase === "leaving")
      return { ...item, phase: "entering", mountCount: previous.mountCount + 1 };
    return { ...item, phase: previous.phase, mountCount: previous.mountCount };
  });
  if (!isAnimated) return items;

  for (const row of removedRows) {
    const precedingKey = previousItems[previousItems.indexOf(row) - 1]?.key;
    const precedingIndex = items.findIndex(
      (item) => item.key === precedingKey && item.sectionKey === row.sectionKey,
    );
    const index =
      precedingIndex >= 0
        ? precedingIndex + 1
        : items.findIndex((item) => item.sectionKey === row.sectionKey);
    items.splice(index, 0, { ...row, phase: "leaving" });
  }
  return items;
}

/** Returns `items` as they are once their transitions have ended. */
export function settleItems(items: CardListItem[]): CardListItem[] {
  return items.filter((item) => item.phase !== "leaving").map((item) => ({ ...item, phase: "present" }));
}
