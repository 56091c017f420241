import { writeHasCharacterShortcuts } from "../../services/preferences";
import { useGetHasCharacterShortcutsQuery } from "../../store/queries/preferences";
import { SETTING_FAILED_MESSAGE, useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

/** Whether a letter, digit or symbol on its own runs a command. Voice control can type these by accident. */
export function useCharacterShortcuts(): { isOn: boolean; setIsOn: (isOn: boolean) => void } {
  const runtime = useRuntime();
  const { showError } = useFeedback();
  const { data: isOn = true } = useGetHasCharacterShortcutsQuery();

  function setIsOn(nextValue: boolean): void {
    writeHasCharacterShortcuts(runtime, nextValue).catch((error) => showError(error, SETTING_FAILED_MESSAGE));
  }

  return { isOn, setIsOn };
}
