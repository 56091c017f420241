import type { ReactElement } from "react";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Search" />
    </Screen>
  );
}
