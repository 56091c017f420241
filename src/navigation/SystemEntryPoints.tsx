import { useLinkTo } from "@react-navigation/native";

import { getLinkPath } from "../domain/system/links";
import { useSystemLinks } from "../hooks/system/useSystemLinks";

/** Opens the screen for a Spotlight result, a control, an icon shortcut or a share that was never saved. */
export function SystemEntryPoints(): null {
  const linkTo = useLinkTo();
  useSystemLinks((link) => linkTo(getLinkPath(link)));
  return null;
}
