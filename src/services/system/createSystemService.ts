import { type AgendaPublisher, createAgendaPublisher } from "./createAgendaPublisher";
import { updateSystemSearch } from "./updateSystemSearch";
import { coalesceCalls } from "../coalesceCalls";
import type { Core, Service } from "../core";

export type SystemService = Service &
  Pick<AgendaPublisher, "handleWidgetToggles"> & { updateSearch: () => Promise<void> };

/** Keeps the widgets, the assistant's answer and the system's search in step with the database. */
export function createSystemService(core: Core): SystemService {
  const { publishAgenda, handleWidgetToggles } = createAgendaPublisher(core);
  const updateSearch = coalesceCalls(() => updateSystemSearch(core));

  async function reconcile(): Promise<void> {
    try {
      await publishAgenda();
    } finally {
      await updateSearch();
    }
  }

  return { reconcile, handleWidgetToggles, updateSearch };
}
