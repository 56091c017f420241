import type { ReactElement } from "react";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";

export function CalendarSettingsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="CalendarSettings" />
    </Screen>
  );
}
