import type { ReactElement } from "react";

import { SystemEntryPoints } from "./SystemEntryPoints";
import { ToastHost } from "./ToastHost";
import { CaptureSheet } from "../screens/capture/CaptureSheet";
import { CompleteAllPrompt } from "../screens/common/CompleteAllPrompt";
import { NotificationRouter } from "../screens/common/NotificationRouter";

/** What can appear over any screen, and what can open one from outside the app. */
export function AppOverlays(): ReactElement {
  return (
    <>
      <ToastHost />
      <CaptureSheet />
      <CompleteAllPrompt />
      <NotificationRouter />
      <SystemEntryPoints />
    </>
  );
}
