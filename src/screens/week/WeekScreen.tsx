import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AddTaskSheet } from "./AddTaskSheet";
import { getColumnWidth } from "./boardLayout";
import { DragLayer } from "./drag/DragLayer";
import { UnplannedTray } from "./UnplannedTray";
import { WeekBoard } from "./WeekBoard";
import { Button } from "../../components/base/Button";
import { IconButton } from "../../components/base/IconButton";
import { Text } from "../../components/base/Text";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { QueryContent } from "../../components/states/QueryContent";
import { useDateFormatter } from "../../components/useDateFormatter";
import { addDays } from "../../domain/calendarDates";
import { DAYS_PER_WEEK, resolveWeekStart } from "../../domain/events/weekLayout";
import { useWeekEvents } from "../../hooks/week/useWeek";
import type { CalendarDate } from "../../types/entities";
import type { ScreenProps } from "../../types/navigation";

/** Below this the header has no room for the words "This week". */
const MIN_FULL_HEADER_WIDTH = 560;

export function WeekScreen({ route, navigation }: ScreenProps<"Week">): ReactElement {
  const { today, formatRange } = useDateFormatter();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [addDate, setAddDate] = useState<CalendarDate | null>(null);
  const weekStart = resolveWeekStart(route.params?.date, today);
  const events = useWeekEvents(weekStart);
  const columnWidth = getColumnWidth(width, fontScale);
  const title = formatRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
  const isCompact = width < MIN_FULL_HEADER_WIDTH;

  function showWeek(date: CalendarDate | undefined): void {
    navigation.setParams({ date });
  }

  const actions = (
    <>
      <IconButton
        label="Previous week"
        icon="chevron-back"
        onPress={() => showWeek(addDays(weekStart, -DAYS_PER_WEEK))}
      />
      {isCompact ? (
        <IconButton label="This week" icon="today-outline" onPress={() => showWeek(undefined)} />
      ) : (
        <Button label="This week" variant="pill" onPress={() => showWeek(undefined)} />
      )}
      <IconButton
        label="Next week"
        icon="chevron-forward"
        onPress={() => showWeek(addDays(weekStart, DAYS_PER_WEEK))}
      />
    </>
  );
  return (
    <Screen isFullWidth>
      <ScreenHeader
        title={
          isCompact ? (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          ) : (
            title
          )
        }
        actions={actions}
      />
      <View
        style={styles.planner}
        // A hidden screen reports a width of zero.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <QueryContent query={events}>
          {(eventLayout) => (
            <DragLayer weekStart={weekStart} columnWidth={columnWidth}>
              <WeekBoard
                weekStart={weekStart}
                width={width}
                columnWidth={columnWidth}
                eventLayout={eventLayout}
                onAdd={setAddDate}
              />
              <UnplannedTray weekStart={weekStart} />
            </DragLayer>
          )}
        </QueryContent>
      </View>
      <AddTaskSheet date={addDate} onClose={() => setAddDate(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  planner: { flex: 1 },
});
