import { type ReactElement, type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";

import { type RowDetail, RowDetails } from "./RowDetails";
import { createThemedStyles, sizes, spacing } from "../../theme";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { ActionSheet, type MenuAction } from "../overlays/ActionSheet";

export type ItemRowProps = {
  title: string;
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
  /** Offered on a long press and to screen readers, as the alternative to swiping. */
  actions?: MenuAction[];
  onPress: () => void;
};

/** The layout and behavior that the row of every task, event, note, question and list shares. */
export function ItemRow(props: ItemRowProps): ReactElement {
  const { title, titleContent, isDone, details = [], actions = [], onPress } = props;
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find((action) => action.label === nativeEvent.actionName)?.onPress();
  }

  return (
    <View style={styles.row}>
      {props.leadingControl && <View style={styles.control}>{props.leadingControl}</View>}
      <Touchable
        label={[title, ...details.map((detail) => detail.label ?? detail.text)].join(", ")}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onPress}
        onLongPress={actions.length > 0 ? () => setIsMenuOpen(true) : undefined}
        style={[
          styles.body,
          props.leadingControl && styles.afterControl,
          props.trailingControl && styles.beforeControl,
        ]}
      >
        {props.leading}
        <View style={styles.texts}>
          {titleContent ?? (
            <Text color={isDone ? "textSecondary" : "text"} numberOfLines={3} style={isDone && styles.done}>
              {title}
            </Text>
          )}
          {props.children}
          <RowDetails details={details} />
        </View>
        {props.trailing}
      </Touchable>
      {props.trailingControl && <View style={styles.control}>{props.trailingControl}</View>}
      {isMenuOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", backgroundColor: colors.surface },
  control: { paddingHorizontal: 2 },
  body: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
    outlineOffset: -2,
  },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: 0 },
  texts: { flex: 1, gap: 1 },
  done: { textDecorationLine: "line-through" },
}));
