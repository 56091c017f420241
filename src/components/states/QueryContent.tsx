import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { EmptyMessage } from "./EmptyMessage";
import { createThemedStyles, radii, spacing } from "../../theme";
import { Card } from "../layout/Card";

/** Most queries finish sooner, and a skeleton that flashes is worse than none. */
const SKELETON_DELAY_MS = 200;
const SKELETON_WIDTHS = ["70%", "45%", "60%"] as const;

export function LoadingRows(): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(SKELETON_DELAY_MS)}
      style={styles.skeleton}
    >
      <Card>
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.block, styles.checkbox]} />
            <View style={[styles.block, { width }]} />
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}

type Props<Data> = {
  query: { data?: Data; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Shows the loading or error state of `query`, or else its data. */
export function QueryContent<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.isError) {
    return (
      <EmptyMessage
        illustration="problem"
        title="This didn’t load"
        message="Nothing has been lost. Give it another go."
        action={{ label: "Try again", onPress: () => void query.refetch() }}
      />
    );
  }
  return query.data === undefined ? <LoadingRows /> : children(query.data);
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { paddingHorizontal: spacing.screen },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.lg },
  block: { height: 14, borderRadius: radii.checkbox, backgroundColor: colors.surfaceVariant },
  checkbox: { width: 22, height: 22 },
}));
