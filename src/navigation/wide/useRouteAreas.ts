import { useState } from "react";
import { Platform } from "react-native";

import { getMountedRoutes, isDetailRoute, type StackRoute } from "./routeLayout";
import { useIsWide } from "../../theme";

type RouteAreas = {
  mainRoutes: StackRoute[];
  paneRoutes: StackRoute[];
  /** The top route, when it is one of `paneRoutes`. */
  visiblePaneRoute: StackRoute | undefined;
};

/**
 * Assigns each mounted route to the main stack or to the pane. A route keeps its area until it closes,
 * because moving it would remount its screen and lose its draft. In a narrow window the pane fills the
 * screen, but iOS and Android open details in the main stack there, for the system's back gesture.
 */
export function useRouteAreas(stackRoutes: StackRoute[]): RouteAreas {
  const opensInPane = useIsWide() || Platform.OS === "web";
  const routes = getMountedRoutes(stackRoutes);
  const [isInPaneByKey, setIsInPaneByKey] = useState<Record<string, boolean>>({});
  const isInPane = (route: StackRoute): boolean =>
    isInPaneByKey[route.key] ?? (opensInPane && isDetailRoute(route) && route !== routes[0]);

  if (routes.some((route) => !(route.key in isInPaneByKey))) {
    setIsInPaneByKey(Object.fromEntries(routes.map((route) => [route.key, isInPane(route)])));
  }

  return {
    mainRoutes: routes.filter((route) => !isInPane(route)),
    paneRoutes: routes.filter(isInPane),
    visiblePaneRoute: routes.slice(-1).find(isInPane),
  };
}
