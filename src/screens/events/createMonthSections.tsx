import type { ReactElement } from "react";

import type { CardSection } from "../../components/layout/CardList";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { ExternalEventRow } from "../../components/rows/EventRow";
import type { DateFormatter } from "../../domain/dateFormatter";
import type { EventMonth } from "../../domain/events/eventMonths";
import type { AgendaEvent } from "../../hooks/events/useEvents";
import type { CalendarDate } from "../../types/entities";
import { EventItem } from "../common/EventItem";

function formatMonth(date: CalendarDate, { today, formatParts }: DateFormatter): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatParts(date, isThisYear ? { month: "long" } : { month: "long", year: "numeric" });
}

function renderEvent(event: AgendaEvent): ReactElement {
  if ("calendarName" in event) return <ExternalEventRow key={event.id} event={event} />;
  return <EventItem key={event.id} event={event} />;
}

/** Returns one section per month, with `firstAction` beside the first heading. */
export function createMonthSections(
  months: EventMonth<AgendaEvent>[],
  formatter: DateFormatter,
  firstAction: ReactElement,
): CardSection[] {
  return months.map(({ firstDate, events }, index) => ({
    key: firstDate,
    header: (
      <SectionHeading
        title={formatMonth(firstDate, formatter)}
        trailing={index === 0 ? firstAction : undefined}
      />
    ),
    rows: events.map(renderEvent),
  }));
}
