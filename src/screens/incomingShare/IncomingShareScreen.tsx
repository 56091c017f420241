import type { ReactElement } from "react";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";

export function IncomingShareScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="IncomingShare" />
    </Screen>
  );
}
