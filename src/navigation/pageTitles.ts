import { getFocusedRouteNameFromRoute, type Route } from "@react-navigation/native";

import type { RootParamList } from "../types/navigation";

const APP_NAME = "Offhand";

/** Every other screen's title is its route name. */
const PAGE_TITLES: Partial<Record<string, string>> = {
  IncomingShare: "New task",
  NewEvent: "New event",
  Share: "Share list",
  Join: "Join a list",
  RecentlyDeleted: "Recently deleted",
  CalendarSettings: "Calendar",
  ImportReminders: "Import",
  NotFound: "Page not found",
  Tabs: "Overview",
} satisfies Partial<Record<keyof RootParamList, string>>;

/** A title never names an item, because browsers keep titles in a history that they may sync to their vendor. */
export function formatPageTitle(route: Route<string> | undefined): string {
  if (route === undefined) return APP_NAME;
  const routeName = getFocusedRouteNameFromRoute(route) ?? route.name;
  return `${PAGE_TITLES[routeName] ?? routeName} · ${APP_NAME}`;
}
