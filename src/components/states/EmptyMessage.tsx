import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Illustration, type IllustrationName } from "./Illustration";
import { spacing } from "../../theme";
import { Button } from "../base/Button";
import { Text } from "../base/Text";

type Props = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** Stands in for content that is empty, missing or failed, and says what to do next. */
export function EmptyMessage({ illustration, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <Text role="heading" variant="title" style={[styles.centered, styles.title]}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.centered}>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: 56,
    paddingBottom: spacing.lg,
  },
  centered: { maxWidth: 340, textAlign: "center" },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md },
});
