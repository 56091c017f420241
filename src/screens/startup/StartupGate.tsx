import { preventAutoHideAsync } from "expo-splash-screen";
import type { PropsWithChildren, ReactNode } from "react";

import { FullScreenMessage } from "./FullScreenMessage";
import { Screen } from "../../components/layout/Screen";
import type { Startup } from "../../hooks/useStartup";

// The splash screen stays until the navigator or a FullScreenMessage hides it.
void preventAutoHideAsync();

/** Renders its children once the database is open. */
export function StartupGate({ startup, children }: PropsWithChildren<{ startup: Startup }>): ReactNode {
  switch (startup.status) {
    case "ready":
      return children;
    case "starting":
      return <Screen />;
    case "inUse":
      return (
        <FullScreenMessage
          illustration="capture"
          title="Offhand is open in another tab"
          message="Your items can be open in one tab at a time. Close the other tab, then continue here."
          action={{ label: "Continue here", onPress: startup.retry }}
        />
      );
    case "failed":
      return (
        <FullScreenMessage
          illustration="problem"
          title="Offhand couldn’t open your items"
          message={
            startup.message ?? "Nothing has been changed or deleted. Check your free storage, then try again."
          }
          action={{ label: "Try again", onPress: startup.retry }}
        />
      );
  }
}
