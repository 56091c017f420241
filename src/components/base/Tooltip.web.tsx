import type { ReactElement } from "react";

import type { TooltipProps } from "./Tooltip";

export function Tooltip({ text, children }: TooltipProps): ReactElement {
  return (
    <div title={text} style={{ display: "contents" }}>
      {children}
    </div>
  );
}
