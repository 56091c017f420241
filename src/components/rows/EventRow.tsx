import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { countDaysBetween } from "../../domain/calendarDates";
import type { DateFormatter } from "../../domain/dateFormatter";
import type { EventSchedule } from "../../types/entities";
import type { EventSummary } from "../../types/summaries";
import { IconBadge } from "../base/IconBadge";
import { Text } from "../base/Text";
import { EVENT_KIND_BADGES } from "../entityIcons";
import { useDateFormatter } from "../useDateFormatter";
import { ItemRow, type ItemRowProps } from "./ItemRow";
import type { RowDetail } from "./RowDetails";

const MAX_COUNTDOWN_DAYS = 14;

function describeSchedule(schedule: EventSchedule, formatter: DateFormatter): RowDetail {
  const { startDate, endDate, startTime, endTime } = schedule;
  if (startDate !== endDate) return { text: formatter.formatRange(startDate, endDate) };
  if (startTime !== null) {
    const text = [startTime, endTime]
      .filter((time) => time !== null)
      .map(formatter.formatTime)
      .join(" – ");
    return { text, label: `${formatter.formatRelativeDay(startDate)}, ${text}` };
  }
  const dayCount = countDaysBetween(formatter.today, startDate);
  const isCountdown = dayCount > 1 && dayCount <= MAX_COUNTDOWN_DAYS;
  return { text: isCountdown ? `In ${dayCount} days` : formatter.formatRelativeDay(startDate) };
}

type Props = Pick<ItemRowProps, "onPress" | "actions" | "titleContent" | "children"> & {
  event: EventSummary;
  showsList?: boolean;
};

export function EventRow({ event, showsList = true, ...rowProps }: Props): ReactElement {
  const formatter = useDateFormatter();
  const { title, kind, person, schedule, listName, listColor } = event;
  const details: (RowDetail | false)[] = [
    describeSchedule(schedule, formatter),
    kind === "birthday" && { text: "Yearly", icon: "repeat" },
    person !== null &&
      !title.toLowerCase().includes(person.toLowerCase()) && { text: person, icon: "person-outline" },
    showsList && listName !== null && listColor !== null && { text: listName, dotColor: listColor },
  ];
  const dateBlock = (
    <View style={styles.date}>
      <Text variant="label" color="accent" style={styles.weekday}>
        {formatter.formatParts(schedule.startDate, { weekday: "short" })}
      </Text>
      <Text variant="heading" style={styles.day}>
        {Number(schedule.startDate.slice(8))}
      </Text>
    </View>
  );
  return (
    <ItemRow
      {...rowProps}
      title={title}
      details={details.filter((detail) => detail !== false)}
      leading={dateBlock}
      trailing={<IconBadge {...EVENT_KIND_BADGES[kind]} />}
    />
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 32, marginLeft: -5, marginRight: -5, alignItems: "center" },
  weekday: { fontSize: 10.5, lineHeight: 14, letterSpacing: 0.4 },
  day: { fontSize: 22, marginBottom: -3 },
});
