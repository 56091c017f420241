import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { z } from "zod";

import { type EventDetails, EventForm } from "./EventForm";
import { Text } from "../../components/base/Text";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { DiscardSheet } from "../../components/overlays/DiscardSheet";
import { useDateFormatter } from "../../components/useDateFormatter";
import { createAllDaySchedule } from "../../domain/events/eventSchedule";
import { findTextError, personSchema, titleSchema } from "../../domain/text/textFields";
import { useAddEvent } from "../../hooks/events/useEventEditor";
import { useLists } from "../../hooks/lists/useLists";
import type { ScreenProps } from "../../types/navigation";
import { SaveButton } from "../common/SaveButton";

export function NewEventScreen({ route, navigation }: ScreenProps<"NewEvent">): ReactElement {
  const { today } = useDateFormatter();
  const lists = useLists();
  const addEvent = useAddEvent();
  const [title, setTitle] = useState("");
  const [person, setPerson] = useState("");
  // The parameters can come from a link, so the date and the list may not exist.
  const [initialDetails] = useState<EventDetails>(() => ({
    kind: "other",
    schedule: createAllDaySchedule(z.iso.date().catch(today).parse(route.params?.date)),
    listId: route.params?.listId ?? null,
  }));
  const [details, setDetails] = useState(initialDetails);
  const [status, setStatus] = useState<"editing" | "rejected" | "saving" | "saved">("editing");
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const titleError = findTextError(titleSchema, title);
  const personError = findTextError(personSchema, person);
  const hasEdits = `${title}${person}`.trim() !== "" || details !== initialDetails;

  usePreventRemove(status !== "saved" && hasEdits, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (status === "saved") navigation.goBack();
  }, [status, navigation]);

  async function save(): Promise<void> {
    if (titleError !== null || personError !== null) return setStatus("rejected");
    setStatus("saving");
    const isSaved = await addEvent({
      ...details,
      listId: lists.find(({ id }) => id === details.listId)?.id ?? null,
      title: titleSchema.parse(title),
      person: personSchema.parse(person) || null,
    });
    setStatus(isSaved ? "saved" : "rejected");
  }

  const saveButton = (
    <SaveButton isBusy={status === "saving" || status === "saved"} onPress={() => void save()} />
  );
  return (
    <Screen>
      <ScreenHeader actions={saveButton} />
      <ScreenScrollView>
        <Text role="heading" variant="label" color="accent">
          New event
        </Text>
        <EventForm
          title={{
            inputProps: { value: title, onChangeText: setTitle, autoFocus: true },
            error: status === "rejected" || title.trim() !== "" ? titleError : null,
          }}
          person={{ inputProps: { value: person, onChangeText: setPerson }, error: personError }}
          details={details}
          onChange={(changedDetails) => setDetails((current) => ({ ...current, ...changedDetails }))}
        />
      </ScreenScrollView>
      {blockedAction && (
        <DiscardSheet
          noun="event"
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
