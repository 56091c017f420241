import type { NavigationState, Route } from "@react-navigation/native";
import { nanoid } from "@reduxjs/toolkit";

import type { EntityReference, EntityType } from "../../types/entities";
import type { RootParamList } from "../../types/navigation";

export type StackRoute = NavigationState["routes"][number];

const SECTION_KEY_PREFIX = "section-";

/** The screens that open in the side pane, each with the type of the entity that it shows. */
const DETAIL_ENTITY_TYPES: Partial<Record<string, EntityType | null>> = {
  Task: "task",
  Event: "event",
  Note: "note",
  Question: "question",
  NewEvent: null,
  Share: null,
  IncomingShare: null,
} satisfies Partial<Record<keyof RootParamList, EntityType | null>>;

export function isDetailRoute({ name }: Route<string>): boolean {
  return name in DETAIL_ENTITY_TYPES;
}

export function getRouteEntity({ name, params }: StackRoute): EntityReference | null {
  const entityType = DETAIL_ENTITY_TYPES[name];
  const entityId = (params as Record<string, string> | undefined)?.[`${entityType}Id`];
  return entityType && entityId ? { entityType, entityId } : null;
}

/** Returns a key for a route that the sidebar or a Go command opens. */
export function createSectionKey(): string {
  return SECTION_KEY_PREFIX + nanoid();
}

/** Returns the routes from the latest section on. Earlier ones stay in the stack, unmounted, as history. */
export function getMountedRoutes(routes: StackRoute[]): StackRoute[] {
  const sectionIndex = routes.findLastIndex((route) => route.key.startsWith(SECTION_KEY_PREFIX));
  return routes.slice(Math.max(sectionIndex, 0));
}

/** Returns the detail routes at the top of the stack, lowest first. */
export function getOpenDetailRoutes(routes: StackRoute[]): StackRoute[] {
  return routes.slice(routes.findLastIndex((route) => !isDetailRoute(route)) + 1);
}
