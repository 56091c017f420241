import type { ReactNode } from "react";

import type { RichTextFrameProps } from "./frameProps";

/** On a phone the editor needs no frame: it takes its label and styles as props. */
export function RichTextFrame({ children }: RichTextFrameProps): ReactNode {
  return children;
}
