import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type RowDetail, RowDetails } from "./RowDetails";
import { createThemedStyles, sizes, spacing, useHasLargeText } from "../../theme";
import type { EntityReference } from "../../types/entities";
import { Text } from "../base/Text";
import type { MenuAction } from "../overlays/ActionSheet";
import { ItemTouchable } from "../selection/ItemTouchable";
import { useIsSelected } from "../selection/selectionStore";
import { useHover } from "../selection/useHover";

export type ItemRowProps = {
  title: string;
  /** What a screen reader says; defaults to the title and details. */
  label?: string;
  /** Highlights the row while that entity is open in the side pane, and lets keyboard shortcuts act on it. */
  entity?: EntityReference;
  /** Replaces the plain title, such as with a HighlightedText. */
  titleContent?: ReactElement;
  isDone?: boolean;
  details?: RowDetail[];
  /** Drawn under the title, such as a preview. */
  children?: ReactNode;
  /** Controls of their own, such as a Checkbox, outside the pressable area. */
  leadingControl?: ReactElement;
  trailingControl?: ReactElement;
  /** Decorations inside the pressable area. */
  leading?: ReactElement;
  trailing?: ReactNode;
  /** Offered on a long press, on a secondary click and to screen readers, as the alternative to swiping. */
  actions?: MenuAction[];
  onPress: () => void;
};

/** The layout and behavior that the row of every task, event, note, question and list shares. */
export function ItemRow(props: ItemRowProps): ReactElement {
  const { title, entity, titleContent, isDone, details = [], actions = [], onPress } = props;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isSelected = useIsSelected(entity?.entityId);
  const { isHovered, hoverProps } = useHover();

  return (
    <View {...hoverProps} style={[styles.row, isSelected && styles.selected]}>
      {isHovered && !isSelected && <View style={[StyleSheet.absoluteFill, styles.hovered]} />}
      {props.leadingControl && <View style={styles.control}>{props.leadingControl}</View>}
      <ItemTouchable
        label={props.label ?? [title, ...details.map((detail) => detail.label ?? detail.text)].join(", ")}
        menuTitle={title}
        entity={entity}
        actions={actions}
        onPress={onPress}
        style={[
          itemRowLayout.body,
          styles.pressable,
          props.leadingControl && styles.afterControl,
          props.trailingControl && styles.beforeControl,
        ]}
      >
        {props.leading}
        <View style={itemRowLayout.texts}>
          {titleContent ?? (
            <Text
              color={isDone ? "textSecondary" : "text"}
              numberOfLines={hasLargeText ? 6 : 3}
              style={isDone && styles.done}
            >
              {title}
            </Text>
          )}
          {props.children}
          <RowDetails details={details} />
        </View>
        {props.trailing}
      </ItemTouchable>
      {props.trailingControl && <View style={styles.control}>{props.trailingControl}</View>}
    </View>
  );
}

/** Also lays out a row that cannot be pressed, so that it lines up with its neighbors. */
export const itemRowLayout = StyleSheet.create({
  body: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  texts: { flex: 1, gap: 1 },
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", backgroundColor: colors.surface },
  selected: { backgroundColor: colors.primaryContainer },
  hovered: { backgroundColor: colors.hover, pointerEvents: "none" },
  control: { paddingHorizontal: 2 },
  pressable: { flex: 1, outlineOffset: -2 },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: 0 },
  done: { textDecorationLine: "line-through" },
}));
