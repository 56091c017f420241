import { type AgendaPublisher, createAgendaPublisher } from "./createAgendaPublisher";
import { updateSystemSearch } from "./updateSystemSearch";
import type { Core, Service } from "../core";

export type SystemService = Service & Pick<AgendaPublisher, "handleWidgetToggles">;

/** Keeps the widgets, the assistant's answer and the system's search in step with the database. */
export function createSystemService(core: Core): SystemService {
  const { publishAgenda, handleWidgetToggles } = createAgendaPublisher(core);

  async function reconcile(): Promise<void> {
    try {
      await publishAgenda();
    } finally {
      await updateSystemSearch(core);
    }
  }

  return { reconcile, handleWidgetToggles };
}
