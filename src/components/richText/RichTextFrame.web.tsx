import { type CSSProperties, type PropsWithChildren, type ReactNode, useEffect, useRef } from "react";

import "./richText.css";
import { fontFamilies, useTheme } from "../../theme";

/** Gives the browser's editor what it takes no prop for: its label, fonts and the look of its lists. */
export function RichTextFrame({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const { colors } = useTheme();
  const frameRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const textbox = frameRef.current?.querySelector("[contenteditable=true]");
    textbox?.setAttribute("role", "textbox");
    textbox?.setAttribute("aria-multiline", "true");
    textbox?.setAttribute("aria-label", label);
  });

  const variables = {
    "--heading-font": fontFamilies.serifSemiBold,
    "--bold-font": fontFamilies.semiBold,
    "--primary": colors.primary,
    "--surface": colors.surface,
    "--control-border": colors.controlBorder,
    "--text-secondary": colors.textSecondary,
  };
  return (
    <div ref={frameRef} className="rich-text" style={variables as CSSProperties}>
      {children}
    </div>
  );
}
