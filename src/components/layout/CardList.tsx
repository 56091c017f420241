import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { createContext, type ReactElement, type Ref, useContext, useState } from "react";
import type { ScrollViewProps, View, ViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Animated, { css } from "react-native-reanimated";

import { CardListCell } from "./CardListCell";
import type { CardListItem, CardSection } from "./cardListItems";
import { getReadingOrderStyle } from "./readingOrder";
import { useScreenScrollStyles } from "./Screen";
import { type ItemTransitions, TRANSITION_DURATION_MS, useItemTransitions } from "./useItemTransitions";
import { sizes } from "../../theme";

export type { CardSection };

/** FlashList's default on phones. In a browser it would mount twice as many rows outside the viewport. */
const DRAW_DISTANCE = 250;

const TransitionsContext = createContext<ItemTransitions>({ items: [], isTransitioning: false });

/** FlashList positions a cell with `top`. The cell slides only while it keeps its item, not when it is recycled. */
function SlidingCell({
  index,
  style,
  ...props
}: ViewProps & { index: number; ref?: Ref<View> }): ReactElement {
  const { items, isTransitioning } = useContext(TransitionsContext);
  const itemKey = items[index]?.key;
  const [settledKey, setSettledKey] = useState(itemKey);
  if (!isTransitioning && settledKey !== itemKey) setSettledKey(itemKey);
  return (
    <Animated.View
      {...props}
      style={[
        style,
        getReadingOrderStyle(index),
        isTransitioning && settledKey === itemKey && motionStyles.sliding,
      ]}
    />
  );
}

/** Leaves room below the focused input for a toast, and for the row that the input adds. */
function InputScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={2 * sizes.row} />;
}

type Props = {
  /** False entries are left out. */
  sections: (CardSection | false)[];
  /** Keeps a focused input above the keyboard. */
  hasInput?: boolean;
  onEndReached?: () => void;
};

/** The virtualized body of a screen. Rows fade in and out, and the others slide to make room. */
export function CardList({ sections, hasInput = false, onEndReached }: Props): ReactElement {
  const scrollStyles = useScreenScrollStyles();
  const transitions = useItemTransitions(sections);
  const { items } = transitions;

  function renderItem({ item, index }: ListRenderItemInfo<CardListItem>): ReactElement {
    const isRowOfSection = (other?: CardListItem): boolean =>
      other?.isRow === true && other.sectionKey === item.sectionKey;
    return (
      <CardListCell
        key={`${item.key}/${item.mountCount}`}
        element={item.element}
        phase={item.phase}
        isRow={item.isRow}
        startsSection={index > 0 && items[index - 1]?.sectionKey !== item.sectionKey}
        startsCard={item.isRow && !isRowOfSection(items[index - 1])}
        endsCard={item.isRow && !isRowOfSection(items[index + 1])}
      />
    );
  }

  return (
    <TransitionsContext value={transitions}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.isRow ? "row" : "header")}
        CellRendererComponent={SlidingCell}
        renderScrollComponent={hasInput ? InputScrollView : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        drawDistance={DRAW_DISTANCE}
        {...scrollStyles}
      />
    </TransitionsContext>
  );
}

const motionStyles = css.create({
  sliding: {
    transitionProperty: "top",
    transitionDuration: TRANSITION_DURATION_MS,
    transitionTimingFunction: "ease-out",
  },
});
