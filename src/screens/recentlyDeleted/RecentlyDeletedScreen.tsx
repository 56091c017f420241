import type { ReactElement } from "react";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";

export function RecentlyDeletedScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="RecentlyDeleted" />
    </Screen>
  );
}
