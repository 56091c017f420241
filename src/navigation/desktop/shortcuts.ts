export type Shortcut = {
  /** A KeyboardEvent.key, with letters in lower case. */
  key: string;
  /** "primary" is Command on Apple devices and Control elsewhere. */
  modifier?: "primary" | "shift";
};

export type KeyPress = Pick<KeyboardEvent, "key" | "metaKey" | "ctrlKey" | "altKey" | "shiftKey">;

const KEY_NAMES: Partial<Record<string, string>> = {
  ArrowUp: "↑",
  ArrowDown: "↓",
  ArrowLeft: "←",
  ArrowRight: "→",
  Escape: "Esc",
  Delete: "Del",
};

/** Whether "/", "?" or a digit needs Shift depends on the keyboard layout. */
function isSymbol(key: string): boolean {
  return key.length === 1 && key.toLowerCase() === key.toUpperCase();
}

/** Returns whether typing one character is enough to fire `shortcut`. */
export function isCharacterShortcut({ key, modifier }: Shortcut): boolean {
  return key.length === 1 && modifier !== "primary";
}

/** Any modifier that `shortcut` does not name leaves the key press to the browser. */
export function matchesShortcut(press: KeyPress, shortcut: Shortcut, isApple: boolean): boolean {
  const key = press.key === "Backspace" ? "Delete" : press.key;
  const [hasPrimary, hasOther] = isApple ? [press.metaKey, press.ctrlKey] : [press.ctrlKey, press.metaKey];
  return (
    key.toLowerCase() === shortcut.key.toLowerCase() &&
    !hasOther &&
    !press.altKey &&
    hasPrimary === (shortcut.modifier === "primary") &&
    (isSymbol(key) || press.shiftKey === (shortcut.modifier === "shift"))
  );
}

/** Returns "⌘Z" on Apple devices and "Ctrl+Z" elsewhere. */
export function formatShortcut({ key, modifier }: Shortcut, isApple: boolean): string {
  const prefixes = isApple ? { primary: "⌘", shift: "⇧" } : { primary: "Ctrl+", shift: "Shift+" };
  return (
    (modifier ? prefixes[modifier] : "") + (KEY_NAMES[key] ?? (key.length === 1 ? key.toUpperCase() : key))
  );
}
