import type { ReactElement } from "react";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";

export function QuestionScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Question" />
    </Screen>
  );
}
