import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { EventForm } from "./EventForm";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { MissingItem } from "../../components/states/MissingItem";
import { QueryContent } from "../../components/states/QueryContent";
import { personSchema, titleSchema } from "../../domain/text/textFields";
import { useDeleteItem } from "../../hooks/deletion/useDeleteItem";
import { useGetEventQuery, useUpdateEvent } from "../../hooks/events/useEventEditor";
import { useAutosavedText } from "../../hooks/useAutosavedText";
import type { CalendarEvent } from "../../types/entities";
import type { ScreenProps } from "../../types/navigation";
import { createDeleteAction } from "../common/createDeleteAction";
import { OptionsButton } from "../common/OptionsButton";

type Props = { event: CalendarEvent };

function EventOptions({ event }: Props): ReactElement {
  const navigation = useNavigation();
  const deleteEvent = useDeleteItem("event");
  const deleteAction = createDeleteAction(() => {
    navigation.goBack();
    deleteEvent(event.id, event.title);
  }, "Delete event");
  return <OptionsButton label="Event options" title={event.title} actions={[deleteAction]} />;
}

function EventBody({ event }: Props): ReactElement {
  const updateEvent = useUpdateEvent(event.id);
  const title = useAutosavedText(event.title, titleSchema, (text) => updateEvent({ title: text }));
  const person = useAutosavedText(event.person ?? "", personSchema, (text) =>
    updateEvent({ person: text || null }),
  );
  return (
    <ScreenScrollView>
      <EventForm title={title} person={person} details={event} onChange={updateEvent} />
    </ScreenScrollView>
  );
}

export function EventScreen({ route }: ScreenProps<"Event">): ReactElement {
  const query = useGetEventQuery(route.params.eventId);
  return (
    <Screen>
      <ScreenHeader actions={query.data && <EventOptions event={query.data} />} />
      <QueryContent query={query}>
        {(event) => (event ? <EventBody key={event.id} event={event} /> : <MissingItem noun="event" />)}
      </QueryContent>
    </Screen>
  );
}
