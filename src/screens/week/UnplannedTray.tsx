import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BOARD_PADDING, COLUMN_GAP } from "./boardLayout";
import { TaskCard } from "./TaskCard";
import { Button } from "../../components/base/Button";
import { Chip, ChipGroup } from "../../components/base/Chip";
import { Text } from "../../components/base/Text";
import { useDateFormatter } from "../../components/useDateFormatter";
import { useUnplannedTasks } from "../../hooks/week/useWeek";
import { sizes, spacing } from "../../theme";
import type { CalendarDate } from "../../types/entities";

const CARD_WIDTH = 184;

const GROUPS = [
  { name: "overdue", label: "From earlier", emptyMessage: "Nothing is left over from other weeks." },
  { name: "undated", label: "No date", emptyMessage: "Tasks without a date wait here. Drag one onto a day." },
] as const;

/** The overdue and the undated tasks, to drag onto a day. */
export function UnplannedTray({ weekStart }: { weekStart: CalendarDate }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const tasksByGroup = useUnplannedTasks(useDateFormatter().today, weekStart);
  const [chosenGroup, setChosenGroup] = useState<(typeof GROUPS)[number] | null>(null);
  const group = chosenGroup ?? GROUPS[tasksByGroup.overdue.data?.length ? 0 : 1];
  const { data: tasks, isError, refetch, loadMore } = tasksByGroup[group.name];

  return (
    <View role="group" aria-label="To plan" style={{ paddingBottom: bottom }}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          To plan
        </Text>
        <ChipGroup role="radiogroup" aria-label="Tasks to plan">
          {GROUPS.map((option) => (
            <Chip
              key={option.name}
              text={option.label}
              isSelected={option === group}
              onPress={() => setChosenGroup(option)}
            />
          ))}
        </ChipGroup>
        {isError && <Button variant="link" label="Try again" onPress={() => void refetch()} />}
      </View>
      <FlatList
        key={group.name}
        horizontal
        data={tasks}
        renderItem={({ item }) => (
          <View style={styles.card}>
            <TaskCard task={item} variant="tray" weekStart={weekStart} />
          </View>
        )}
        ListEmptyComponent={
          <Text variant="detail" color="textSecondary" style={styles.emptyMessage}>
            {tasks && group.emptyMessage}
          </Text>
        }
        onEndReached={loadMore}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  title: { paddingTop: spacing.xs },
  cards: {
    minHeight: sizes.row + spacing.md,
    gap: COLUMN_GAP,
    paddingHorizontal: BOARD_PADDING,
    paddingBottom: spacing.md,
  },
  card: { width: CARD_WIDTH },
  emptyMessage: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
