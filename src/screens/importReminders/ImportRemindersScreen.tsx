import type { ReactElement } from "react";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";

export function ImportRemindersScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="ImportReminders" />
    </Screen>
  );
}
