import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { createDeleteAction } from "./createDeleteAction";
import { EventRow } from "../../components/rows/EventRow";
import { useDeleteItem } from "../../hooks/deletion/useDeleteItem";
import type { EventSummary } from "../../types/summaries";

type Props = { event: EventSummary; showsList?: boolean };

export function EventItem({ event, showsList }: Props): ReactElement {
  const navigation = useNavigation();
  const deleteEvent = useDeleteItem("event");
  return (
    <EventRow
      event={event}
      showsList={showsList}
      actions={[createDeleteAction(() => deleteEvent(event.id, event.title))]}
      onPress={() => navigation.navigate("Event", { eventId: event.id })}
    />
  );
}
