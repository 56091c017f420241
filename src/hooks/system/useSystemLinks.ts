import { useEffect, useEffectEvent } from "react";

import { LINKS } from "../../domain/system/links";
import { useRuntime } from "../useRuntime";

/** Calls `openLink` for each link that does not arrive as a URL, and at launch for a share that is waiting. */
export function useSystemLinks(openLink: (link: string) => void): void {
  const { subscribeToLinks, incomingShares } = useRuntime().adapters.system;
  const handleLink = useEffectEvent(openLink);

  useEffect(() => {
    const content = incomingShares?.readContent();
    if (content && content.texts.length + content.files.length > 0) handleLink(LINKS.incomingShare);
    return subscribeToLinks((link) => handleLink(link));
  }, [subscribeToLinks, incomingShares]);
}
