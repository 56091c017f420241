import { useEffect, useEffectEvent } from "react";

import { LINKS } from "../../domain/system/links";
import { hasSharedContent } from "../../domain/system/shareDraft";
import { useRuntime } from "../useRuntime";

/** Calls `openLink` for each link that does not arrive as a URL, and at launch for a share that is waiting. */
export function useSystemLinks(openLink: (link: string) => void): void {
  const { subscribeToLinks, incomingShares } = useRuntime().adapters.system;
  const handleLink = useEffectEvent(openLink);

  useEffect(() => {
    const content = incomingShares?.readContent();
    if (content && hasSharedContent(content)) handleLink(LINKS.incomingShare);
    return subscribeToLinks((link) => handleLink(link));
  }, [subscribeToLinks, incomingShares]);
}
