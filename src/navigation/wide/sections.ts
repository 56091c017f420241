import { getFocusedRouteNameFromRoute } from "@react-navigation/native";

import { createSectionKey, isDetailRoute, type StackRoute } from "./routeLayout";
import { SECTION_ICONS, type SectionName, TAB_SECTION_ICONS } from "./sectionIcons";
import { useRootNavigation } from "../useRootNavigation";

export type Section = SectionName | { listId: string };

export function isSectionRoute({ name }: StackRoute): boolean {
  return name === "Tabs" || name === "List" || name in SECTION_ICONS;
}

function getTabName(tabsRoute: StackRoute): string {
  return getFocusedRouteNameFromRoute(tabsRoute) ?? "Overview";
}

/** Returns the SectionName, or the id of the list, that the top of `routes` belongs to. */
export function getSectionId(routes: StackRoute[]): string | undefined {
  const route = routes.findLast(isSectionRoute);
  if (route?.name === "Tabs") return getTabName(route);
  return route?.name === "List" ? (route.params as { listId: string }).listId : route?.name;
}

function createSectionRoute(section: Section): StackRoute {
  const key = createSectionKey();
  if (typeof section !== "string") return { key, name: "List", params: section };
  return section in TAB_SECTION_ICONS
    ? { key, name: "Tabs", params: { screen: section } }
    : { key, name: section };
}

/** An unmounted tab navigator loses its state, so its page is kept in its params. */
function preserveTab(route: StackRoute): StackRoute {
  return route.name === "Tabs"
    ? { key: route.key, name: route.name, params: { screen: getTabName(route) } }
    : route;
}

/** Returns a function that opens a section as a new history entry, so that back and forward retrace each visit. */
export function useOpenSection(): (section: Section) => void {
  const navigation = useRootNavigation();
  return (section) => {
    const state = navigation.getRootState();
    if (state === undefined) return;
    const sectionId = typeof section === "string" ? section : section.listId;
    // Removing the details, unlike unmounting them, lets one with an unsaved draft ask first.
    const mainRoutes = state.routes.filter((route) => !isDetailRoute(route));
    const isShown = getSectionId(mainRoutes.slice(-1)) === sectionId;
    const routes = isShown ? mainRoutes : [...mainRoutes.map(preserveTab), createSectionRoute(section)];
    navigation.resetRoot({ ...state, routes, index: routes.length - 1 });
  };
}
