import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar, getNameColor } from "../../components/base/Avatar";
import { IconBadge } from "../../components/base/IconBadge";
import { ProgressBar } from "../../components/base/ProgressBar";
import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import { EVENT_KIND_BADGES } from "../../components/entityIcons";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { TileGrid, useTileStyle } from "../../components/rows/ShortcutTile";
import { useDateFormatter } from "../../components/useDateFormatter";
import { countDaysBetween } from "../../domain/calendarDates";
import type { DateFormatter } from "../../domain/dateFormatter";
import { spacing } from "../../theme";
import type { CalendarDate, CalendarEvent } from "../../types/entities";

function describeEnd(endDate: CalendarDate, { today, formatRelativeDay }: DateFormatter): string {
  if (endDate === today) return "Last day today";
  return `Until ${formatRelativeDay(endDate).replace("Tomorrow", "tomorrow")}`;
}

function AwayCard({ event }: { event: CalendarEvent }): ReactElement {
  const navigation = useNavigation();
  const tileStyle = useTileStyle();
  const formatter = useDateFormatter();
  const { person, schedule } = event;
  const name = person ?? event.title;
  const badge = EVENT_KIND_BADGES[event.kind];
  const endText = describeEnd(schedule.endDate, formatter);
  const dayNumber = countDaysBetween(schedule.startDate, formatter.today) + 1;
  const dayCount = countDaysBetween(schedule.startDate, schedule.endDate) + 1;
  return (
    <Touchable
      label={`${name}, ${endText}`}
      onPress={() => navigation.navigate("Event", { eventId: event.id })}
      style={[tileStyle, styles.card]}
    >
      <View style={styles.summary}>
        {person === null ? <IconBadge {...badge} /> : <Avatar name={person} size={34} />}
        <View style={styles.texts}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {endText}
          </Text>
        </View>
      </View>
      <ProgressBar
        label={`Day ${dayNumber} of ${dayCount}`}
        percent={Math.round((100 * dayNumber) / dayCount)}
        color={person === null ? badge.color : getNameColor(person)}
      />
    </Touchable>
  );
}

export function AwayNow({ events }: { events: CalendarEvent[] }): ReactElement {
  return (
    <>
      <SectionHeading title="Away now" />
      <TileGrid>
        {events.map((event) => (
          <AwayCard key={event.id} event={event} />
        ))}
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "space-between", gap: spacing.md },
  summary: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1 },
});
