import { LINKS } from "../../src/domain/system/links";
import { createEmitter } from "../../src/services/createEmitter";
import type {
  AssistantAdapter,
  AssistantAnswers,
  IncomingShareAdapter,
  SharedContent,
  SystemAdapters,
  SystemSearchAdapter,
  SystemSearchItem,
  WidgetAdapter,
  WidgetDay,
  WidgetToggle,
} from "../../src/types/adapters/system";
import { createObservableState, type ObservableState } from "../standIns/observableState";

const NO_CONTENT: SharedContent = { texts: [], files: [] };

type State = {
  widgetDays: WidgetDay[];
  pendingToggles: WidgetToggle[];
  answers: AssistantAnswers;
  indexedRevision: number;
  sharedContent: SharedContent;
};

export type SimulatedSystem = SystemAdapters &
  ObservableState<State> & {
    widgets: WidgetAdapter;
    assistant: AssistantAdapter;
    search: SystemSearchAdapter;
    incomingShares: IncomingShareAdapter;
    /** Returns the indexed items whose title or text contains `query`. */
    findItems: (query: string) => SystemSearchItem[];
    openLink: (link: string) => void;
    /** Shares `content` from another app, which opens this one. */
    share: (content: Partial<SharedContent>) => void;
  };

/** Stands in for the widgets, the assistant, the search and the share sheet of a phone. */
export function createSimulatedSystem(): SimulatedSystem {
  const state = createObservableState<State>({
    widgetDays: [],
    pendingToggles: [],
    answers: {},
    indexedRevision: 0,
    sharedContent: NO_CONTENT,
  });
  const { getState, setState } = state;
  const itemsByLink = new Map<string, SystemSearchItem>();
  const shares = createEmitter<void>();
  let linkListener: ((link: string) => void) | null = null;
  let pendingLink: string | null = null;

  /** As on a phone, a link that arrives before the app listens is kept for it. */
  function openLink(link: string): void {
    if (linkListener) linkListener(link);
    else pendingLink = link;
  }

  return {
    ...state,
    widgets: {
      readPendingToggles: async () => getState().pendingToggles,
      showDays: async (widgetDays) => setState({ widgetDays, pendingToggles: [] }),
    },
    assistant: { setAnswers: async (answers) => setState({ answers }) },
    search: {
      getIndexedRevision: async () => getState().indexedRevision,
      applyUpdate: async ({ items, removedLinks, revision }) => {
        removedLinks.forEach((link) => itemsByLink.delete(link));
        items.forEach((item) => itemsByLink.set(item.link, item));
        setState({ indexedRevision: revision });
      },
    },
    incomingShares: {
      readContent: () => getState().sharedContent,
      clearContent: () => setState({ sharedContent: NO_CONTENT }),
      subscribeToShares: shares.subscribe,
    },
    subscribeToLinks: (listener) => {
      linkListener = listener;
      if (pendingLink !== null) listener(pendingLink);
      pendingLink = null;
      return () => (linkListener = null);
    },
    findItems: (query) =>
      [...itemsByLink.values()].filter(({ title, text }) =>
        `${title} ${text}`.toLowerCase().includes(query.toLowerCase()),
      ),
    openLink,
    share: (content) => {
      setState({ sharedContent: { ...NO_CONTENT, ...content } });
      shares.emit();
      openLink(LINKS.incomingShare);
    },
  };
}
