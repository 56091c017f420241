import type { ReactElement } from "react";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";

export function QuestionsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Questions" />
    </Screen>
  );
}
