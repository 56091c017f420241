import { type ComponentProps, type ReactElement, useState } from "react";

import { MenuBar } from "./MenuBar.web";
import { ShortcutsSheet } from "./ShortcutsSheet.web";
import { useCommandContext } from "./useCommandContext.web";
import { useKeyboardShortcuts } from "./useKeyboardShortcuts.web";
import { MoveTaskSheet } from "../../screens/week/MoveTaskSheet";
import { useIsWide, useTheme } from "../../theme";

type MoveRequest = Omit<ComponentProps<typeof MoveTaskSheet>, "onClose">;

/** Gives the theme to what the browser draws: focus rings, scroll bars and the installed app's title bar. */
function BrowserTheme(): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <>
      <meta name="theme-color" content={colors.surface} />
      <style>{`
        :root { color-scheme: ${scheme}; }
        * { scrollbar-width: thin; scrollbar-color: ${colors.controlBorder}66 transparent; }
        :where(button, a, [tabindex]):not([contenteditable]):focus-visible { outline: 2px solid ${colors.primary}; }
      `}</style>
    </>
  );
}

/** The menu bar, the keyboard shortcuts and the dialogs that they open. */
export function DesktopChrome(): ReactElement {
  const isWide = useIsWide();
  const [showsShortcuts, setShowsShortcuts] = useState(false);
  const [moveRequest, setMoveRequest] = useState<MoveRequest | null>(null);
  const getContext = useCommandContext({
    showShortcuts: () => setShowsShortcuts(true),
    showMoveSheet: (task, firstDate) => setMoveRequest({ task, firstDate }),
  });
  useKeyboardShortcuts(getContext);
  return (
    <>
      <BrowserTheme />
      {isWide && <MenuBar getContext={getContext} />}
      {showsShortcuts && <ShortcutsSheet onClose={() => setShowsShortcuts(false)} />}
      {moveRequest && <MoveTaskSheet {...moveRequest} onClose={() => setMoveRequest(null)} />}
    </>
  );
}
