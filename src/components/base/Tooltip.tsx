import type { PropsWithChildren, ReactNode } from "react";

export type TooltipProps = PropsWithChildren<{ text: string | undefined }>;

/** Names an icon under the pointer. Only the desktop build shows it. */
export function Tooltip({ children }: TooltipProps): ReactNode {
  return children;
}
