import { useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

/** Returns the Banner action that opens the app's page in the system's settings, or null where there is none. */
export function useOpenSystemSettings(): { label: string; onPress: () => void } | null {
  const { openSystemSettings } = useRuntime().adapters;
  const { showError } = useFeedback();
  if (openSystemSettings === null) return null;
  return {
    label: "Open Settings",
    onPress: () =>
      void openSystemSettings().catch((error) => showError(error, "Settings couldn’t be opened.")),
  };
}
