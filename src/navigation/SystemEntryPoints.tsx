import { useLinkTo } from "@react-navigation/native";
import { useEffect } from "react";
import { Linking } from "react-native";

import { getLinkPath } from "../domain/system/links";
import { useCloseAppSheets } from "../hooks/system/useCloseAppSheets";
import { useSystemLinks } from "../hooks/system/useSystemLinks";

/** Opens the screen for a Spotlight result, a control, an icon shortcut or a share that was never saved. */
export function SystemEntryPoints(): null {
  const linkTo = useLinkTo();
  const closeAppSheets = useCloseAppSheets();

  useSystemLinks((link) => {
    closeAppSheets();
    linkTo(getLinkPath(link));
  });

  // NavigationContainer opens the screen for a link that arrives as a URL, such as a widget's.
  useEffect(() => {
    const subscription = Linking.addEventListener("url", closeAppSheets);
    return () => subscription.remove();
  }, [closeAppSheets]);

  return null;
}
