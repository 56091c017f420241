import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { createContext, type ReactElement, type Ref, useContext, useState } from "react";
import { type ScrollViewProps, View, type ViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Animated, { css } from "react-native-reanimated";

import { RowDivider } from "./Card";
import type { CardListItem, CardSection } from "./cardListItems";
import { getReadingOrderStyle } from "./readingOrder";
import { useScreenScrollStyles } from "./Screen";
import { type ItemTransitions, TRANSITION_DURATION_MS, useItemTransitions } from "./useItemTransitions";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";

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
  const styles = useStyles();
  const scrollStyles = useScreenScrollStyles();
  const transitions = useItemTransitions(sections);
  const { items } = transitions;

  function renderItem({ item, index }: ListRenderItemInfo<CardListItem>): ReactElement {
    const isRowOfSection = (other?: CardListItem): boolean =>
      other?.isRow === true && other.sectionKey === item.sectionKey;
    const startsSection = index > 0 && items[index - 1]?.sectionKey !== item.sectionKey;
    const startsCard = item.isRow && !isRowOfSection(items[index - 1]);
    const endsCard = item.isRow && !isRowOfSection(items[index + 1]);
    return (
      <View key={`${item.key}/${item.mountCount}`} style={startsSection && styles.sectionStart}>
        <View style={[item.isRow && styles.row, startsCard && styles.cardStart, endsCard && styles.cardEnd]}>
          {item.isRow && !startsCard && <RowDivider />}
          <Animated.View aria-hidden={item.phase === "leaving"} style={motionStyles[item.phase]}>
            {item.element}
          </Animated.View>
        </View>
      </View>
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
  entering: { animationName: { from: { opacity: 0 } }, animationDuration: TRANSITION_DURATION_MS },
  present: {},
  leaving: {
    pointerEvents: "none",
    animationName: { to: { opacity: 0 } },
    animationDuration: TRANSITION_DURATION_MS,
    // Starts slowly, so that the check mark is visible before the row fades out.
    animationTimingFunction: "ease-in",
    animationFillMode: "forwards",
  },
});

const useStyles = createThemedStyles((colors) => ({
  sectionStart: { paddingTop: spacing.md },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  cardStart: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // FlashList ignores a height change of one point, so the border must not add to the row's height.
  cardEnd: {
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
