import type { EntityType } from "../../types/entities";

export const LINK_SCHEME = "offhand";

const LINK_PREFIX = `${LINK_SCHEME}://`;

/** The links that widgets, shortcuts and the assistant open. src/navigation/linking.ts maps them to screens. */
export const LINKS = {
  today: `${LINK_PREFIX}today`,
  type: `${LINK_PREFIX}capture/type`,
  dictate: `${LINK_PREFIX}capture/dictate`,
  search: `${LINK_PREFIX}search`,
  incomingShare: `${LINK_PREFIX}incoming-share`,
} as const;

export function createItemLink(entityType: EntityType, entityId: string): string {
  return `${LINK_PREFIX}${entityType}/${encodeURIComponent(entityId)}`;
}

/** Returns "/today" for "offhand://today". */
export function getLinkPath(link: string): string {
  return link.replace(LINK_PREFIX, "/");
}
