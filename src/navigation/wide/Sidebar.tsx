import type { ReactElement } from "react";
import { Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SECTION_ICONS, type SectionName } from "./sectionIcons";
import { useOpenSection } from "./sections";
import { SidebarItem } from "./SidebarItem";
import { ColorDot } from "../../components/base/ColorDot";
import { Icon } from "../../components/base/Icon";
import { Text } from "../../components/base/Text";
import { Tooltip } from "../../components/base/Tooltip";
import { Touchable } from "../../components/base/Touchable";
import { useDateFormatter } from "../../components/useDateFormatter";
import { getProgressPercent } from "../../domain/tasks/progress";
import { useLists } from "../../hooks/lists/useLists";
import { useSidebarCounts } from "../../hooks/overview/useSidebarCounts";
import { useAddButtonProps } from "../../screens/capture/useAddButtonProps";
import { useListMenu } from "../../screens/lists/useListMenu";
import { createThemedStyles, radii, sizes, spacing } from "../../theme";
import type { ListKind } from "../../types/entities";
import type { ListSummary } from "../../types/summaries";

export const SIDEBAR_WIDTH = 224;
const SIDEBAR_PADDING = 10;
const COLLAPSED_WIDTH = sizes.touchTarget + 2 * SIDEBAR_PADDING + 1;

const MAIN_SECTIONS: SectionName[] = [
  "Search",
  "Overview",
  "Week",
  "Events",
  "Notes",
  "Questions",
  "Starred",
];

function formatBadge(count: number | undefined): string | undefined {
  return count ? String(count) : undefined;
}

function getListBadge(list: ListSummary): string | undefined {
  return list.kind === "project" ? `${getProgressPercent(list)}%` : formatBadge(list.openCount);
}

function SidebarAddButton({ isCollapsed }: { isCollapsed: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...useAddButtonProps()} style={styles.addButton}>
      <Icon name="add" color="addButtonForeground" />
      {!isCollapsed && (
        <Text variant="button" color="addButtonForeground" style={styles.addLabel}>
          Add
        </Text>
      )}
      {!isCollapsed && Platform.OS === "web" && (
        <Text variant="detailMedium" color="addButtonForeground">
          N
        </Text>
      )}
    </Touchable>
  );
}

type Props = {
  /** A SectionName, or the id of a list. */
  activeSectionId: string | undefined;
  /** Shows icons only. */
  isCollapsed: boolean;
};

export function Sidebar({ activeSectionId, isCollapsed }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openSection = useOpenSection();
  const lists = useLists();
  const listMenu = useListMenu();
  const counts: Partial<Record<SectionName, number>> = useSidebarCounts(useDateFormatter().today);

  function renderSection(name: SectionName, hasActiveList = false): ReactElement {
    const isActive = name === activeSectionId || hasActiveList;
    return (
      <SidebarItem
        key={name}
        label={name}
        leading={<Icon name={SECTION_ICONS[name]} color={isActive ? "primary" : "text"} />}
        badgeText={formatBadge(counts[name])}
        isActive={isActive}
        isCollapsed={isCollapsed}
        onPress={() => openSection(name)}
      />
    );
  }

  function renderListGroup(name: "Lists" | "Projects", kind: ListKind): ReactElement {
    const groupLists = lists.filter((list) => list.kind === kind);
    const hasActiveList = groupLists.some((list) => list.id === activeSectionId);
    if (isCollapsed) return renderSection(name, hasActiveList);
    return (
      <>
        <Touchable
          label={`All ${name.toLowerCase()}`}
          onPress={() => openSection(name)}
          style={[styles.groupHeading, name === activeSectionId && styles.activeHeading]}
          hoverStyle={name !== activeSectionId && styles.hoveredHeading}
        >
          <Text variant="label" color={name === activeSectionId ? "primary" : "accent"}>
            {name}
          </Text>
          <Icon name="chevron-forward" size={14} color="textSecondary" />
        </Touchable>
        {groupLists.map((list) => (
          <SidebarItem
            key={list.id}
            label={list.name}
            leading={<ColorDot color={list.color} />}
            badgeText={getListBadge(list)}
            isActive={list.id === activeSectionId}
            isCollapsed={false}
            actions={listMenu.getActions(list, [])}
            onPress={() => openSection({ listId: list.id })}
          />
        ))}
      </>
    );
  }

  const frameStyle = {
    width: (isCollapsed ? COLLAPSED_WIDTH : SIDEBAR_WIDTH) + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="navigation" aria-label="Sidebar" style={[styles.sidebar, frameStyle]}>
      <Tooltip text={isCollapsed ? "Add" : undefined}>
        <SidebarAddButton isCollapsed={isCollapsed} />
      </Tooltip>
      <ScrollView showsVerticalScrollIndicator={!isCollapsed} contentContainerStyle={styles.content}>
        {MAIN_SECTIONS.map((name) => renderSection(name))}
        {renderListGroup("Lists", "list")}
        {renderListGroup("Projects", "project")}
      </ScrollView>
      <View style={styles.footer}>{renderSection("Settings")}</View>
      {listMenu.sheet}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: { borderRightWidth: 1, borderColor: colors.border },
  addButton: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md - 2,
    marginHorizontal: SIDEBAR_PADDING,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.addButtonBackground,
    userSelect: "none",
  },
  addLabel: { flex: 1, fontSize: 15 },
  content: { paddingHorizontal: SIDEBAR_PADDING },
  groupHeading: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    outlineOffset: -2,
  },
  activeHeading: { backgroundColor: colors.primaryContainer },
  hoveredHeading: { backgroundColor: colors.hover },
  footer: {
    paddingHorizontal: SIDEBAR_PADDING,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
