import type { PropsWithChildren, ReactNode } from "react";

/** On a phone the editor needs no frame: it takes its label and styles as props. */
export function RichTextFrame({ children }: PropsWithChildren<{ label: string }>): ReactNode {
  return children;
}
