import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Text } from "../base/Text";

type Props = {
  title: string;
  /** A count, or a link Button. */
  trailing?: string | ReactElement;
};

export function SectionHeading({ title, trailing }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {typeof trailing === "string" ? (
        <Text variant="detail" color="textSecondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 42,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.md,
    paddingHorizontal: 2,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingTop: spacing.xs },
});
