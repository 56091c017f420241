import type { ReactElement } from "react";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";

export function WeekScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Week" />
    </Screen>
  );
}
