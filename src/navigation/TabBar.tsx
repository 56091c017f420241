import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "../components/base/Icon";
import { Text } from "../components/base/Text";
import { Touchable } from "../components/base/Touchable";
import { ADD_BUTTON_SIZE, AddButton } from "../screens/capture/AddButton";
import { createThemedStyles, spacing } from "../theme";
import type { TabParamList } from "../types/navigation";

const BAR_HEIGHT = 58;
const ADD_BUTTON_RISE = 18;

/** The height of the bar with its raised button, above the safe area. */
export const TAB_BAR_CLEARANCE = BAR_HEIGHT + ADD_BUTTON_RISE;

type Tab = { name: keyof TabParamList; icon: IconName; selectedIcon: IconName };

const LEADING_TABS: Tab[] = [
  { name: "Overview", icon: "sunny-outline", selectedIcon: "sunny" },
  { name: "Lists", icon: "albums-outline", selectedIcon: "albums" },
];
const TRAILING_TABS: Tab[] = [
  { name: "Events", icon: "calendar-outline", selectedIcon: "calendar" },
  { name: "Notes", icon: "document-text-outline", selectedIcon: "document-text" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const routeName = state.routes[state.index]?.name;
  const selectedName = routeName === "Projects" ? "Lists" : routeName;

  function renderTab({ name, icon, selectedIcon }: Tab): ReactElement {
    const isSelected = name === selectedName;
    const color = isSelected ? "primary" : "textSecondary";
    return (
      <Touchable
        key={name}
        role="tab"
        label={name}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
        <Text variant="detailMedium" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
          {name}
        </Text>
      </Touchable>
    );
  }

  // The container includes the button's raised part, because Android delivers no touch outside a parent.
  return (
    <View style={styles.container}>
      <View
        role="tablist"
        style={[styles.bar, { height: BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }]}
      >
        {LEADING_TABS.map(renderTab)}
        <View style={styles.gap} />
        {TRAILING_TABS.map(renderTab)}
      </View>
      <View style={styles.addButton}>
        <AddButton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginTop: -ADD_BUTTON_RISE, paddingTop: ADD_BUTTON_RISE, pointerEvents: "box-none" },
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 1 },
  label: { fontSize: 11, lineHeight: 15 },
  gap: { width: ADD_BUTTON_SIZE + spacing.md },
  addButton: { position: "absolute", top: 0, alignSelf: "center" },
}));
