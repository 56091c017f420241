import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import { RowDivider } from "./Card";
import { useScreenContentStyle } from "./Screen";
import { createThemedStyles, radii, spacing } from "../../theme";

export type CardSection = {
  key: string;
  /** Drawn above the rows, outside the card: a SectionHeading, or any block of its own. */
  header?: ReactElement;
  /** Each needs a key that is unique in its section. Together they are drawn as one card. */
  rows?: ReactElement[];
};

type Item = {
  key: string;
  element: ReactElement;
  isRow: boolean;
  startsSection: boolean;
  startsCard: boolean;
  endsCard: boolean;
};

function flattenSection({ key, header, rows = [] }: CardSection): Item[] {
  const rowItems = rows.map((element, index) => ({
    key: `${key}/${element.key}`,
    element,
    isRow: true,
    startsSection: index === 0 && !header,
    startsCard: index === 0,
    endsCard: index === rows.length - 1,
  }));
  if (!header) return rowItems;
  return [
    { key, element: header, isRow: false, startsSection: true, startsCard: false, endsCard: false },
    ...rowItems,
  ];
}

type Props = {
  /** False entries are left out. */
  sections: (CardSection | false)[];
  onEndReached?: () => void;
};

/** The virtualized body of a screen. */
export function CardList({ sections, onEndReached }: Props): ReactElement {
  const styles = useStyles();
  const contentStyle = useScreenContentStyle();

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return (
      <View key={item.key} style={item.startsSection && index > 0 && styles.sectionStart}>
        <View
          style={[
            item.isRow && styles.row,
            item.startsCard && styles.cardStart,
            item.endsCard && styles.cardEnd,
          ]}
        >
          {item.isRow && !item.startsCard && <RowDivider />}
          {item.element}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={sections.flatMap((section) => (section ? flattenSection(section) : []))}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => (item.isRow ? "row" : "header")}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={contentStyle}
    />
  );
}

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
  cardEnd: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
