import type { Direction } from "./findNeighbor";
import type { Shortcut } from "./shortcuts";
import type { IconName } from "../../components/base/Icon";
import type { CaptureRowType } from "../../domain/captureDraft/draft";
import { type SectionName, SECTION_ICONS } from "../wide/sectionIcons";

export const MENU_NAMES = ["File", "Edit", "View", "Go", "Help"] as const;

export type MenuName = (typeof MENU_NAMES)[number];

type Action = () => void;

/** What commands can do at this moment. An action that does not apply is null. */
export type CommandContext = {
  openCapture: (type?: CaptureRowType) => void;
  startDictation: Action;
  openSection: (name: SectionName) => void;
  openScreen: (name: "Backup" | "Privacy" | "RecentlyDeleted") => void;
  showShortcuts: Action;
  moveSelection: ((direction: Direction) => void) | null;
  undo: Action | null;
  openSelection: Action | null;
  deleteSelection: Action | null;
  selectedTask: { toggle: Action; moveByDays: (dayCount: number) => void; chooseDay: Action } | null;
  details: { focus: Action; close: Action } | null;
  week: { showCurrent: Action; moveByWeeks: (weekCount: number) => void } | null;
};

export type AppCommand = {
  menu: MenuName;
  label: string;
  icon: IconName;
  shortcut?: Shortcut;
  /** Holding the key repeats the command. */
  repeats?: boolean;
  /** Returns null when the command does not apply: its menu item is disabled and its key goes to the browser. */
  getAction: (context: CommandContext) => Action | null;
};

function createCaptureCommand(type: CaptureRowType, icon: IconName): AppCommand {
  return {
    menu: "File",
    label: `New ${type}`,
    icon,
    getAction:
      ({ openCapture }) =>
      () =>
        openCapture(type),
  };
}

function createSelectCommand(direction: Direction, label: string, key: string, icon: IconName): AppCommand {
  return {
    menu: "View",
    label,
    icon,
    shortcut: { key },
    repeats: true,
    getAction: ({ moveSelection }) => moveSelection && (() => moveSelection(direction)),
  };
}

function createGoCommand(name: SectionName, key: string): AppCommand {
  return {
    menu: "Go",
    label: name,
    icon: SECTION_ICONS[name],
    shortcut: { key },
    getAction:
      ({ openSection }) =>
      () =>
        openSection(name),
  };
}

/** The source of the menu bar, the keyboard shortcuts and the shortcut overview. */
export const COMMANDS: AppCommand[] = [
  {
    menu: "File",
    label: "New item",
    icon: "add",
    shortcut: { key: "n" },
    getAction:
      ({ openCapture }) =>
      () =>
        openCapture(),
  },
  {
    menu: "File",
    label: "Dictate",
    icon: "mic-outline",
    shortcut: { key: "d" },
    getAction: ({ startDictation }) => startDictation,
  },
  createCaptureCommand("task", "checkbox-outline"),
  createCaptureCommand("event", "calendar-outline"),
  createCaptureCommand("note", "document-text-outline"),
  createCaptureCommand("question", "help-circle-outline"),
  {
    menu: "File",
    label: "Backup",
    icon: "archive-outline",
    getAction:
      ({ openScreen }) =>
      () =>
        openScreen("Backup"),
  },

  {
    menu: "Edit",
    label: "Undo",
    icon: "arrow-undo-outline",
    shortcut: { key: "z", modifier: "primary" },
    getAction: ({ undo }) => undo,
  },
  {
    menu: "Edit",
    label: "Complete or reopen",
    icon: "checkmark",
    shortcut: { key: "c" },
    getAction: ({ selectedTask }) => selectedTask?.toggle ?? null,
  },
  {
    menu: "Edit",
    label: "Move to…",
    icon: "arrow-redo-outline",
    shortcut: { key: "m" },
    getAction: ({ selectedTask }) => selectedTask?.chooseDay ?? null,
  },
  {
    menu: "Edit",
    label: "A day earlier",
    icon: "play-back-outline",
    shortcut: { key: "ArrowLeft", modifier: "shift" },
    getAction: ({ selectedTask }) => selectedTask && (() => selectedTask.moveByDays(-1)),
  },
  {
    menu: "Edit",
    label: "A day later",
    icon: "play-forward-outline",
    shortcut: { key: "ArrowRight", modifier: "shift" },
    getAction: ({ selectedTask }) => selectedTask && (() => selectedTask.moveByDays(1)),
  },
  {
    menu: "Edit",
    label: "Edit details",
    icon: "create-outline",
    shortcut: { key: "e" },
    getAction: ({ details }) => details?.focus ?? null,
  },
  {
    menu: "Edit",
    label: "Delete",
    icon: "trash-outline",
    shortcut: { key: "Delete" },
    getAction: ({ deleteSelection }) => deleteSelection,
  },

  {
    menu: "View",
    label: "Open details",
    icon: "reader-outline",
    shortcut: { key: "Enter" },
    getAction: ({ openSelection }) => openSelection,
  },
  {
    menu: "View",
    label: "Close details",
    icon: "close",
    shortcut: { key: "Escape" },
    getAction: ({ details }) => details?.close ?? null,
  },
  createSelectCommand("up", "Select above", "ArrowUp", "arrow-up"),
  createSelectCommand("down", "Select below", "ArrowDown", "arrow-down"),
  createSelectCommand("left", "Select left", "ArrowLeft", "arrow-back"),
  createSelectCommand("right", "Select right", "ArrowRight", "arrow-forward"),
  {
    menu: "View",
    label: "Previous week",
    icon: "chevron-back",
    shortcut: { key: "k" },
    getAction: ({ week }) => week && (() => week.moveByWeeks(-1)),
  },
  {
    menu: "View",
    label: "Next week",
    icon: "chevron-forward",
    shortcut: { key: "j" },
    getAction: ({ week }) => week && (() => week.moveByWeeks(1)),
  },
  {
    menu: "View",
    label: "This week",
    icon: "today-outline",
    shortcut: { key: "t" },
    getAction: ({ week }) => week?.showCurrent ?? null,
  },

  createGoCommand("Search", "/"),
  createGoCommand("Overview", "1"),
  createGoCommand("Week", "2"),
  createGoCommand("Events", "3"),
  createGoCommand("Notes", "4"),
  createGoCommand("Questions", "5"),
  createGoCommand("Starred", "6"),
  createGoCommand("Lists", "7"),
  createGoCommand("Projects", "8"),
  createGoCommand("Settings", ","),
  {
    menu: "Go",
    label: "Recently deleted",
    icon: "trash-outline",
    getAction:
      ({ openScreen }) =>
      () =>
        openScreen("RecentlyDeleted"),
  },

  {
    menu: "Help",
    label: "Keyboard shortcuts",
    icon: "keypad-outline",
    shortcut: { key: "?" },
    getAction: ({ showShortcuts }) => showShortcuts,
  },
  {
    menu: "Help",
    label: "Privacy",
    icon: "lock-closed-outline",
    getAction:
      ({ openScreen }) =>
      () =>
        openScreen("Privacy"),
  },
];
