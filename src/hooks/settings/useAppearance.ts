import { type Appearance, writeAppearance } from "../../services/preferences";
import { useGetAppearanceQuery } from "../../store/queries/preferences";
import { SETTING_FAILED_MESSAGE, useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

export type { Appearance };

type AppearanceState = {
  appearance: Appearance;
  isLoading: boolean;
  setAppearance: (appearance: Appearance) => void;
};

export function useAppearance(): AppearanceState {
  const runtime = useRuntime();
  const { showError } = useFeedback();
  const { data: appearance = "system", isLoading } = useGetAppearanceQuery();

  function setAppearance(nextAppearance: Appearance): void {
    writeAppearance(runtime, nextAppearance).catch((error) => showError(error, SETTING_FAILED_MESSAGE));
  }

  return { appearance, isLoading, setAppearance };
}
