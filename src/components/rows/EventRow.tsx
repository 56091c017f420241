import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ItemRow, itemRowLayout, type ItemRowProps } from "./ItemRow";
import { type RowDetail, RowDetails } from "./RowDetails";
import { countDaysBetween } from "../../domain/calendarDates";
import type { DateFormatter } from "../../domain/dateFormatter";
import { useHasLargeText } from "../../theme";
import type { ExternalEvent } from "../../types/calendar";
import type { CalendarDate, EventSchedule } from "../../types/entities";
import type { EventSummary } from "../../types/summaries";
import { IconBadge } from "../base/IconBadge";
import { Text } from "../base/Text";
import { EVENT_KIND_BADGES } from "../entityIcons";
import { useDateFormatter } from "../useDateFormatter";

const MAX_COUNTDOWN_DAYS = 14;
/** The date keeps to its column, so that the titles stay aligned. */
const MAX_DATE_FONT_SCALE = 1.6;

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

function DateBlock({ date }: { date: CalendarDate }): ReactElement {
  const { formatParts } = useDateFormatter();
  return (
    <View style={[styles.date, useHasLargeText() && styles.largeDate]}>
      <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE} style={styles.weekday}>
        {formatParts(date, { weekday: "short" })}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE} style={styles.day}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

type Props = Pick<ItemRowProps, "onPress" | "actions" | "titleContent" | "children"> & {
  event: EventSummary;
  showsList?: boolean;
  /** For a row with no month or week heading above it. */
  showsDate?: boolean;
};

export function EventRow({ event, showsList = true, showsDate = false, ...rowProps }: Props): ReactElement {
  const formatter = useDateFormatter();
  const { title, kind, person, schedule, listName, listColor } = event;
  const details: (RowDetail | false)[] = [
    showsDate ? { text: formatter.formatSchedule(schedule) } : describeSchedule(schedule, formatter),
    kind === "birthday" && { text: "Yearly", icon: "repeat" },
    person !== null &&
      !title.toLowerCase().includes(person.toLowerCase()) && { text: person, icon: "person-outline" },
    showsList && listName !== null && listColor !== null && { text: listName, dotColor: listColor },
  ];
  return (
    <ItemRow
      {...rowProps}
      entity={{ entityType: "event", entityId: event.id }}
      title={title}
      details={details.filter((detail) => detail !== false)}
      leading={<DateBlock date={schedule.startDate} />}
      trailing={<IconBadge {...EVENT_KIND_BADGES[kind]} />}
    />
  );
}

/** An event of one of the user's other calendars. It is read-only, so the row cannot be pressed. */
export function ExternalEventRow({ event }: { event: ExternalEvent }): ReactElement {
  const schedule = describeSchedule(event.schedule, useDateFormatter());
  return (
    <View accessible style={itemRowLayout.body}>
      <DateBlock date={event.schedule.startDate} />
      <View style={itemRowLayout.texts}>
        <Text color="textSecondary" numberOfLines={3}>
          {event.title}
        </Text>
        <RowDetails details={[schedule, { text: event.calendarName, icon: "calendar-clear-outline" }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 32, marginLeft: -5, marginRight: -5, alignItems: "center" },
  largeDate: { minWidth: 46, marginRight: 0 },
  weekday: { fontSize: 10.5, lineHeight: 14, letterSpacing: 0.4 },
  day: { fontSize: 22, marginBottom: -3 },
});
