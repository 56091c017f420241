import type { ComponentProps, PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SectionHeading } from "./SectionHeading";
import { spacing } from "../../theme";
import { Text } from "../base/Text";

type Props = PropsWithChildren<ComponentProps<typeof SectionHeading> & { footnote?: string }>;

/** A heading with its content, inside a ScreenScrollView. */
export function Section({ footnote, children, ...headingProps }: Props): ReactElement {
  return (
    <View>
      <SectionHeading {...headingProps} />
      <View style={styles.content}>
        {children}
        {footnote !== undefined && (
          <Text variant="detail" color="textSecondary" style={styles.footnote}>
            {footnote}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
