import { LINKS } from "../src/domain/system/links";

type IconShortcut = {
  /** Also names the Android icon, offhand_shortcut_NAME in modules/offhand-system. */
  name: keyof typeof LINKS;
  title: string;
  iosSymbol: string;
  /** What users call it in "Open … in Offhand" on Android. */
  spokenNames: string[];
};

/** What a long press on the app's icon offers. */
export const ICON_SHORTCUTS: IconShortcut[] = [
  { name: "dictate", title: "Dictate", iosSymbol: "mic", spokenNames: ["dictation", "dictate"] },
  { name: "type", title: "Type", iosSymbol: "plus", spokenNames: ["new task", "add a task"] },
  {
    name: "today",
    title: "Today",
    iosSymbol: "sun.max",
    spokenNames: ["today", "what is on today", "overview"],
  },
  { name: "search", title: "Search", iosSymbol: "magnifyingglass", spokenNames: ["search"] },
];

/** For expo-quick-actions. The id of each is its link. */
export const IOS_QUICK_ACTIONS = ICON_SHORTCUTS.map(({ name, title, iosSymbol }) => ({
  id: LINKS[name],
  title,
  icon: `symbol:${iosSymbol}`,
}));
