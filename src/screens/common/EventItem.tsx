import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EventRow } from "../../components/rows/EventRow";
import type { EventSummary } from "../../types/summaries";

type Props = { event: EventSummary; showsList?: boolean };

export function EventItem({ event, showsList }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <EventRow
      event={event}
      showsList={showsList}
      onPress={() => navigation.navigate("Event", { eventId: event.id })}
    />
  );
}
