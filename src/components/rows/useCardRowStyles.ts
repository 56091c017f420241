import { createThemedStyles, sizes, spacing } from "../../theme";

/** The styles that the rows of properties, switches and choices share. */
export const useCardRowStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 2,
    outlineOffset: -2,
  },
  hovered: { backgroundColor: colors.hover },
}));
