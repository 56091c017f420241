import type { PropsWithChildren } from "react";

export type RichTextFrameProps = PropsWithChildren<{
  label: string;
  /** The browser's editor records the loading of its text as an edit, so one undo too many empties it. */
  onUndoToEmpty: () => void;
}>;
