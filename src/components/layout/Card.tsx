import { Children, Fragment, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createThemedStyles, radii, spacing } from "../../theme";

type Props = ViewProps & {
  /** "rows" separates its children with hairlines; "padded" is for free content. */
  variant?: "rows" | "padded";
};

export function Card({ variant = "rows", style, children, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, variant === "padded" && styles.padded, style]}>
      {variant === "padded"
        ? children
        : Children.toArray(children).map((child, index) => (
            <Fragment key={(child as ReactElement).key}>
              {index > 0 && <RowDivider />}
              {child}
            </Fragment>
          ))}
    </View>
  );
}

export function RowDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  padded: { padding: spacing.lg, gap: spacing.sm },
  divider: { height: 1, marginLeft: 48, backgroundColor: colors.border },
}));
