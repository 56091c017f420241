import { suggestPeople } from "../../domain/events/people";
import { createEntity, updateEntity } from "../../services/commands/entityCommands";
import type { Command } from "../../services/core";
import { useGetPeopleQuery } from "../../store/queries/content/events";
import type { CalendarEvent } from "../../types/entities";
import { useRunCommand } from "../useRunCommand";

export { useGetEventQuery } from "../../store/queries/content/events";

export type EventFields = Pick<CalendarEvent, "title" | "kind" | "person" | "schedule" | "listId">;

export function useAddEvent(): (fields: EventFields) => Promise<boolean> {
  const runCommand = useRunCommand();
  return (fields) => {
    const command: Command = (context) => createEntity("event", context.createId(), fields)(context);
    return runCommand(command, `Added “${fields.title}”`);
  };
}

export function useUpdateEvent(eventId: string): (fields: Partial<EventFields>) => void {
  const runCommand = useRunCommand();
  return (fields) => void runCommand(updateEntity("event", eventId, fields));
}

export function usePersonSuggestions(text: string): string[] {
  return suggestPeople(useGetPeopleQuery().data ?? [], text);
}
