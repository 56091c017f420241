import { type CSSProperties, type KeyboardEvent, type ReactNode, useEffect, useRef } from "react";

import "./richText.css";
import type { RichTextFrameProps } from "./frameProps";
import { fontFamilies, useTheme } from "../../theme";

const Z_KEY_CODE = 90;

/** Gives the browser's editor what it takes no prop for: its label, fonts and the look of its lists. */
export function RichTextFrame({ label, onUndoToEmpty, children }: RichTextFrameProps): ReactNode {
  const { colors } = useTheme();
  const frameRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const textbox = frameRef.current?.querySelector("[contenteditable=true]");
    textbox?.setAttribute("role", "textbox");
    textbox?.setAttribute("aria-multiline", "true");
    textbox?.setAttribute("aria-label", label);
  });

  // The editor has handled the key by the time that it bubbles here.
  function detectUndoToEmpty({ keyCode, ctrlKey, metaKey, shiftKey, target }: KeyboardEvent): void {
    // Unlike key, keyCode is also that of Z on a layout without Latin letters.
    const isUndo = keyCode === Z_KEY_CODE && (ctrlKey || metaKey) && !shiftKey;
    if (isUndo && target instanceof HTMLElement && target.textContent === "") onUndoToEmpty();
  }

  const variables = {
    "--heading-font": fontFamilies.serifSemiBold,
    "--bold-font": fontFamilies.semiBold,
    "--primary": colors.primary,
    "--surface": colors.surface,
    "--control-border": colors.controlBorder,
    "--text-secondary": colors.textSecondary,
  };
  return (
    <div
      ref={frameRef}
      className="rich-text"
      onKeyDown={detectUndoToEmpty}
      style={variables as CSSProperties}
    >
      {children}
    </div>
  );
}
