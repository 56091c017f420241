import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";

type Props<Value> = {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedTabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          label={tab.label}
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.selected]}
        >
          <Text variant="bodyMedium" color={tab.value === value ? "text" : "textSecondary"}>
            {tab.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.selectedSegment },
}));
