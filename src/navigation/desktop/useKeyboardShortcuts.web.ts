import { useContext, useEffect, useEffectEvent } from "react";

import { type CommandContext, COMMANDS } from "./commands";
import {
  getFocusedItem,
  getItemEntity,
  IS_APPLE_DEVICE,
  isModalOpen,
  isTextInput,
  moveMenuFocus,
  rememberItemFrame,
} from "./elements.web";
import { isCharacterShortcut, matchesShortcut } from "./shortcuts";
import { SelectionContext } from "../../components/selection/selectionStore";
import { useCharacterShortcuts } from "../../hooks/settings/useCharacterShortcuts";

/** react-native-web presses these with Enter only, where users also expect Space. */
const SPACE_PRESSABLE_SELECTOR = "div:is([role=checkbox], [role=radio], [role=tab], [role=menuitem])";

/** Handles the keys that belong to the focused control, and returns whether `event` was one. */
function handleControlKey({ key, target }: KeyboardEvent): boolean {
  if (key === "ArrowDown" || key === "ArrowUp") return moveMenuFocus(key === "ArrowDown" ? 1 : -1);
  if (key !== " " || !(target instanceof HTMLElement) || !target.matches(SPACE_PRESSABLE_SELECTOR))
    return false;
  target.click();
  return true;
}

export function useKeyboardShortcuts(getContext: () => CommandContext): void {
  const { setSelection } = useContext(SelectionContext);
  const characterShortcuts = useCharacterShortcuts();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const { activeElement } = document;
    if (event.isComposing) return;
    if (isTextInput(activeElement)) {
      if (event.key === "Escape" && !isModalOpen()) (activeElement as HTMLElement).blur();
      return;
    }
    if (handleControlKey(event)) return event.preventDefault();
    // A dialog has its own keys, and Enter presses whatever has focus.
    if (isModalOpen() || (event.key === "Enter" && activeElement !== document.body)) return;

    const command = COMMANDS.find(
      ({ shortcut }) => shortcut && matchesShortcut(event, shortcut, IS_APPLE_DEVICE),
    );
    if (command?.shortcut && isCharacterShortcut(command.shortcut) && !characterShortcuts.isOn) return;
    const action = command?.getAction(getContext());
    if (!action || (event.repeat && !command?.repeats)) return;
    event.preventDefault();
    action();
  });

  const handleFocusIn = useEffectEvent(() => {
    const item = getFocusedItem();
    if (item === null || !item.matches(":focus-visible")) return;
    rememberItemFrame(item);
    setSelection(getItemEntity(item));
  });

  useEffect(() => {
    const controller = new AbortController();
    // Capturing, because react-native-web's inputs and buttons stop key events from bubbling.
    const options = { capture: true, signal: controller.signal };
    window.addEventListener("keydown", (event) => handleKeyDown(event), options);
    window.addEventListener("focusin", () => handleFocusIn(), options);
    return () => controller.abort();
  }, []);
}
