import type { ListColor } from "../types/entities";

export const LIGHT_COLORS = {
  background: "#F7F3EC",
  surface: "#FFFDF9",
  surfaceVariant: "#EEE8DD",
  border: "#E6DFD2",
  text: "#17223B",
  textSecondary: "#5A6475",
  controlBorder: "#838A96",
  primary: "#2B6291",
  primaryContainer: "#E0ECF7",
  accent: "#855F16",
  accentContainer: "#F6EBD0",
  question: "#6A4C9C",
  questionContainer: "#ECE5F6",
  success: "#356C4E",
  successContainer: "#E0EEE3",
  danger: "#A23F45",
  dangerContainer: "#F7E3E1",
  favorite: "#C99A36",
  addButtonBackground: "#A8CBEA",
  addButtonForeground: "#17223B",
  buttonBackground: "#17223B",
  buttonForeground: "#FFFDF9",
  toastBackground: "#17223B",
  toastText: "#FFFDF9",
  toastAction: "#A8CBEA",
  switchTrack: "#2B6291",
  switchThumb: "#FFFDF9",
  selectedSegment: "#FFFDF9",
  scrim: "#10162A",
  hover: "#17223B0A",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: "#10162A",
  surface: "#1A2238",
  surfaceVariant: "#252E47",
  border: "#2A3450",
  text: "#F3EFE7",
  textSecondary: "#A5AEC0",
  controlBorder: "#7C869C",
  primary: "#9CC6EC",
  primaryContainer: "#213753",
  accent: "#E0BC6E",
  accentContainer: "#3A3324",
  question: "#C4AEF0",
  questionContainer: "#322B52",
  success: "#94CFAC",
  successContainer: "#1F3A33",
  danger: "#F0A0A0",
  dangerContainer: "#43262F",
  favorite: "#E0BC6E",
  addButtonBackground: "#A8CBEA",
  addButtonForeground: "#17223B",
  buttonBackground: "#A8CBEA",
  buttonForeground: "#17223B",
  toastBackground: "#33405F",
  toastText: "#F3EFE7",
  toastAction: "#A8CBEA",
  switchTrack: "#4A8FCB",
  switchThumb: "#F3EFE7",
  selectedSegment: "#3A4768",
  scrim: "#03050D",
  hover: "#F3EFE70D",
};

export const LIGHT_LIST_COLORS: Record<ListColor, string> = {
  blue: "#4A83B4",
  green: "#4F8A68",
  gold: "#C2932F",
  rose: "#BC6068",
  violet: "#8668B8",
  teal: "#3E8F94",
  slate: "#6F7A8C",
};

export const DARK_LIST_COLORS: Record<ListColor, string> = {
  blue: "#7FB0DB",
  green: "#7DBB98",
  gold: "#DDB55E",
  rose: "#E08F96",
  violet: "#B198DE",
  teal: "#6BBDC2",
  slate: "#9DA7B9",
};

/** A text color and the background that it is readable on. */
export const TONES = {
  neutral: { foreground: "textSecondary", background: "surfaceVariant" },
  primary: { foreground: "primary", background: "primaryContainer" },
  accent: { foreground: "accent", background: "accentContainer" },
  question: { foreground: "question", background: "questionContainer" },
  success: { foreground: "success", background: "successContainer" },
  danger: { foreground: "danger", background: "dangerContainer" },
  selected: { foreground: "buttonForeground", background: "buttonBackground" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/** Returns a faint background for an icon in `color`, a six-digit hex value. */
export function getTint(color: string): string {
  return `${color}26`;
}
