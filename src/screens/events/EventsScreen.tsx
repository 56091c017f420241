import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { AwayNow } from "./AwayNow";
import { createMonthSections } from "./createMonthSections";
import { Button } from "../../components/base/Button";
import { IconButton } from "../../components/base/IconButton";
import { CardList } from "../../components/layout/CardList";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { QueryContent } from "../../components/states/QueryContent";
import { useDateFormatter } from "../../components/useDateFormatter";
import { groupByMonth } from "../../domain/events/eventMonths";
import { isAwayOn } from "../../domain/events/occurrences";
import { type AgendaEvent, usePastEvents, useUpcomingEvents } from "../../hooks/events/useEvents";
import type { EventSummary } from "../../types/summaries";
import { SearchButton } from "../common/SearchButton";

type Props = { onSwitch: () => void };

function UpcomingEvents({ onSwitch }: Props): ReactElement {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const query = useUpcomingEvents(formatter.today);
  const switchButton = <Button variant="link" label="Past events" onPress={onSwitch} />;
  const emptyMessage = (
    <>
      <EmptyMessage
        illustration="event"
        title="Nothing coming up"
        message="Trips, birthdays and appointments go here, and you’ll see who’s away."
        action={{ label: "Add an event", onPress: () => navigation.navigate("NewEvent") }}
      />
      {switchButton}
    </>
  );

  function isAwayNow(event: AgendaEvent): event is EventSummary {
    return "kind" in event && isAwayOn(event, formatter.today);
  }

  function renderEvents(events: AgendaEvent[]): ReactElement {
    const awayEvents = events
      .filter(isAwayNow)
      .sort((first, second) => first.schedule.endDate.localeCompare(second.schedule.endDate));
    const months = groupByMonth(
      events.filter((event) => !isAwayNow(event)),
      formatter.today,
    );
    return (
      <CardList
        onEndReached={query.loadMore}
        sections={[
          awayEvents.length > 0 && { key: "away", header: <AwayNow events={awayEvents} /> },
          months.length === 0 && { key: "empty", header: emptyMessage },
          ...createMonthSections(months, formatter, switchButton),
        ]}
      />
    );
  }

  return <QueryContent query={query}>{renderEvents}</QueryContent>;
}

function PastEvents({ onSwitch }: Props): ReactElement {
  const formatter = useDateFormatter();
  const query = usePastEvents(formatter.today);
  const switchButton = <Button variant="link" label="Upcoming events" onPress={onSwitch} />;
  const emptyMessage = (
    <>
      <EmptyMessage
        illustration="event"
        title="No past events"
        message="Events move here once they’re over."
      />
      {switchButton}
    </>
  );
  return (
    <QueryContent query={query}>
      {(events) => (
        <CardList
          onEndReached={query.loadMore}
          sections={[
            events.length === 0 && { key: "empty", header: emptyMessage },
            ...createMonthSections(groupByMonth(events), formatter, switchButton),
          ]}
        />
      )}
    </QueryContent>
  );
}

export function EventsScreen(): ReactElement {
  const navigation = useNavigation();
  const [showsPast, setShowsPast] = useState(false);
  const Events = showsPast ? PastEvents : UpcomingEvents;

  function addEvent(): void {
    setShowsPast(false);
    navigation.navigate("NewEvent");
  }

  return (
    <Screen>
      <ScreenHeader
        title={showsPast ? "Past events" : "Events"}
        actions={
          <>
            <SearchButton />
            <IconButton label="New event" icon="add" onPress={addEvent} />
          </>
        }
      />
      <Events onSwitch={() => setShowsPast(!showsPast)} />
    </Screen>
  );
}
