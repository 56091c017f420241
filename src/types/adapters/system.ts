import type { CalendarDate } from "../entities";
import type { SourceFile } from "./attachments";
import type { Unsubscribe } from "./device";

/** Widget content has no null values, because iOS stores it in a property list. */
export type WidgetTask = {
  id: string;
  title: string;
  /** "3:00 PM", "From yesterday", or empty. */
  dueLabel: string;
  isOverdue: boolean;
  isDone: boolean;
  /** Its checkbox opens the task, because completing it takes a confirmation. */
  hasOpenSubtasks: boolean;
  /** Identifies a tap on the checkbox of this revision of the task. */
  actionId: string;
  link: string;
};

/** What a widget shows from `startsAtMs` until `endsAtMs`, which are local midnights. */
export type WidgetDay = {
  startsAtMs: number;
  endsAtMs: number;
  dateLabel: string;
  openTaskCount: number;
  /** Whether more tasks are open than `openTaskCount`, which has a maximum. */
  isCountCapped: boolean;
  /** The first open tasks, then those completed on this day. */
  tasks: WidgetTask[];
};

/** A tap on a widget's checkbox. `isDone` is the state that the user asked for. */
export type WidgetToggle = { actionId: string; taskId: string; isDone: boolean; tappedAtMs: number };

export type WidgetAdapter = {
  /** Returns the taps that a widget recorded by itself since the last showDays. */
  readPendingToggles: () => Promise<WidgetToggle[]>;
  /** `days` are consecutive and start with today. Discards the pending toggles. */
  showDays: (days: WidgetDay[]) => Promise<void>;
};

/** Called when the system launches or resumes the app, possibly without a screen, to update a widget. */
export type WidgetTaskHandler = (toggles: WidgetToggle[]) => Promise<void>;

/** The spoken answer to "What's on today?" for each of the coming dates. */
export type AssistantAnswers = Record<CalendarDate, string>;

export type AssistantAdapter = { setAnswers: (answers: AssistantAnswers) => Promise<void> };

/** `link` both identifies the item and opens it. */
export type SystemSearchItem = { link: string; title: string; description: string; text: string };

export type SystemSearchUpdate = {
  /** Oldest edit first. */
  items: SystemSearchItem[];
  removedLinks: string[];
  revision: number;
};

export type SystemSearchAdapter = {
  /** Returns the `revision` of the last update that was applied on this device, or 0. */
  getIndexedRevision: () => Promise<number>;
  applyUpdate: (update: SystemSearchUpdate) => Promise<void>;
};

/** What another app shared. A web page is a text that holds its URL. */
export type SharedContent = { texts: string[]; files: SourceFile[] };

export type IncomingShareAdapter = {
  /** Returns the latest share until it is cleared. Makes no network request. */
  readContent: () => SharedContent;
  /** Also deletes the system's copies of the shared files. */
  clearContent: () => void;
  subscribeToShares: (listener: () => void) => Unsubscribe;
};

/** An adapter is null where the platform lacks the feature. */
export type SystemAdapters = {
  widgets: WidgetAdapter | null;
  assistant: AssistantAdapter | null;
  search: SystemSearchAdapter | null;
  incomingShares: IncomingShareAdapter | null;
  /**
   * Delivers the links that the system does not open as URLs: those of Spotlight results, controls and
   * icon shortcuts on iOS. Includes the one that launched the app.
   */
  subscribeToLinks: (listener: (link: string) => void) => Unsubscribe;
};
