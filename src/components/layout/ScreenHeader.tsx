import { useNavigation } from "@react-navigation/native";
import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes, spacing, typography } from "../../theme";
import { IconButton } from "../base/IconButton";
import { Text } from "../base/Text";

// On a small phone a page's title shrinks, so that "Good afternoon" fits on one line beside two buttons.
const MARGINS_AND_BUTTONS_WIDTH = 2 * (spacing.screen + sizes.touchTarget + spacing.sm);
const LONGEST_TITLE_EMS = 7.2;

/** "stack" has a back button, "root" has none, and "pane" has a close button. The navigator provides it. */
export type ScreenPlacement = "stack" | "root" | "pane";

export const ScreenPlacementContext = createContext<ScreenPlacement>("stack");

type Props = {
  title?: string | ReactElement;
  /** A small gold line above the title. */
  overline?: string;
  /** IconButtons, or a pill Button. */
  actions?: ReactNode;
};

export function ScreenHeader({ title, overline, actions }: Props): ReactElement {
  const navigation = useNavigation();
  const placement = useContext(ScreenPlacementContext);
  const isRoot = placement === "root";
  const { width } = useWindowDimensions();
  const fontSize = Math.min(
    typography.display.fontSize,
    (width - MARGINS_AND_BUTTONS_WIDTH) / LONGEST_TITLE_EMS,
  );
  const lineHeight = (fontSize * typography.display.lineHeight) / typography.display.fontSize;
  return (
    <View style={styles.header}>
      {placement === "stack" && (
        <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      )}
      <View style={[styles.titles, placement === "stack" && styles.afterBackButton]}>
        {overline !== undefined && (
          <Text variant="label" color="accent" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {overline}
          </Text>
        )}
        {typeof title === "string" ? (
          <Text
            role="heading"
            variant={isRoot ? "display" : "title"}
            numberOfLines={2}
            style={[styles.title, isRoot && { fontSize, lineHeight }]}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
      {placement === "pane" && <IconButton label="Close" icon="close" onPress={() => navigation.goBack()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  afterBackButton: { marginLeft: spacing.xs },
  // Newsreader sits high in its line box.
  title: { paddingTop: spacing.xs },
});
