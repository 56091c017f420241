import type { ReactElement } from "react";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";

export function NoteScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Note" />
    </Screen>
  );
}
