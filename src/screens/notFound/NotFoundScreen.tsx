import type { ReactElement } from "react";

import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import type { ScreenProps } from "../../types/navigation";

export function NotFoundScreen({ navigation }: ScreenProps<"NotFound">): ReactElement {
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyMessage
          illustration="search"
          title="That link leads nowhere"
          message="Part of it may be missing. Check it and try again."
          action={{
            label: "Go to Overview",
            onPress: () => navigation.popTo("Tabs", { screen: "Overview" }),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
