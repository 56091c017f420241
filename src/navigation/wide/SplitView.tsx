import { NativeStackView } from "@react-navigation/native-stack";
import { type ComponentProps, type ReactElement, useContext, useEffect, useLayoutEffect } from "react";
import { Keyboard, Platform, useWindowDimensions, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { HideableView } from "./HideableView";
import { getRouteEntity, type StackRoute } from "./routeLayout";
import { getSectionId, isSectionRoute } from "./sections";
import { Sidebar, SIDEBAR_WIDTH } from "./Sidebar";
import { useRouteAreas } from "./useRouteAreas";
import { type ScreenPlacement, ScreenPlacementContext } from "../../components/layout/ScreenHeader";
import { IsBesidePaneContext } from "../../components/overlays/Sheet";
import { SelectionContext } from "../../components/selection/selectionStore";
import { COMFORTABLE_BOARD_WIDTH } from "../../screens/week/boardLayout";
import { createThemedStyles, sizes, useIsWide } from "../../theme";

const PANE_WIDTH = 372;
const MIN_MAIN_WIDTH = 420;

/** A note's pane also takes the width that the main screen can spare. */
function getPaneWidth(route: StackRoute | undefined, spareWidth: number): number {
  if (route === undefined) return 0;
  return route.name === "Note" ? Math.max(PANE_WIDTH, Math.min(sizes.readableWidth, spareWidth)) : PANE_WIDTH;
}

type Props = ComponentProps<typeof NativeStackView>;

/** The sidebar, the main stack and the side pane. The tree is the same at every width, so resizing remounts no screen. */
export function SplitView({ state, descriptors, ...stackProps }: Props): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const { mainRoutes, paneRoutes, visiblePaneRoute } = useRouteAreas(state.routes);
  const mainRoute = mainRoutes.at(-1);
  const isPaneOpen = visiblePaneRoute !== undefined;
  const requiredWidth = mainRoute?.name === "Week" ? COMFORTABLE_BOARD_WIDTH : MIN_MAIN_WIDTH;
  const widthBesideSidebar = useWindowDimensions().width - SIDEBAR_WIDTH;
  const paneWidth = getPaneWidth(visiblePaneRoute, widthBesideSidebar - requiredWidth);
  const isSidebarCollapsed = widthBesideSidebar - paneWidth < requiredWidth;
  const { setSelection } = useContext(SelectionContext);

  useEffect(() => {
    setSelection(isWide && visiblePaneRoute ? getRouteEntity(visiblePaneRoute) : null);
  }, [setSelection, isWide, visiblePaneRoute, mainRoute]);

  useLayoutEffect(() => {
    // An input in a hidden pane would keep the focus.
    if (Platform.OS !== "web") return () => Keyboard.dismiss();
  }, [visiblePaneRoute?.key]);

  function getPlacement(route: StackRoute): ScreenPlacement {
    if (!isWide) return "stack";
    const previousRoute = state.routes[state.routes.indexOf(route) - 1];
    if (paneRoutes.includes(route))
      return previousRoute && paneRoutes.includes(previousRoute) ? "stack" : "pane";
    const isFirst = route === mainRoutes[0] || previousRoute?.name === "Tabs";
    return isFirst && isSectionRoute(route) ? "root" : "stack";
  }

  function renderScreen(route: StackRoute): ReactElement {
    return (
      <ScreenPlacementContext value={getPlacement(route)}>
        <IsBesidePaneContext value={isWide && isPaneOpen && route === mainRoute}>
          {descriptors[route.key]?.render()}
        </IsBesidePaneContext>
      </ScreenPlacementContext>
    );
  }

  function renderLayers(routes: StackRoute[], visibleRoute: StackRoute | undefined): ReactElement[] {
    return routes.map((route) => (
      <HideableView key={route.key} isHidden={route !== visibleRoute} style={styles.fill}>
        {renderScreen(route)}
      </HideableView>
    ));
  }

  const mainDescriptors = Object.fromEntries(
    mainRoutes.map((route) => [route.key, { ...descriptors[route.key], render: () => renderScreen(route) }]),
  ) as Props["descriptors"];

  return (
    <View style={styles.container}>
      {isWide && <Sidebar activeSectionId={getSectionId(mainRoutes)} isCollapsed={isSidebarCollapsed} />}
      <HideableView role="main" isHidden={!isWide && isPaneOpen} style={styles.fill}>
        <SafeAreaInsetsContext
          value={isWide ? { ...insets, left: 0, right: isPaneOpen ? 0 : insets.right } : insets}
        >
          {/* In a browser, NativeStackView hides a covered screen with display "none". */}
          {Platform.OS === "web" ? (
            renderLayers(mainRoutes, mainRoute)
          ) : (
            <NativeStackView
              {...stackProps}
              state={{ ...state, routes: mainRoutes, index: mainRoutes.length - 1 }}
              descriptors={mainDescriptors}
            />
          )}
        </SafeAreaInsetsContext>
      </HideableView>
      <HideableView
        role="complementary"
        aria-label="Details"
        isHidden={!isPaneOpen}
        style={isWide ? [styles.pane, { width: paneWidth }] : styles.fill}
      >
        <SafeAreaInsetsContext value={isWide ? { ...insets, left: 0 } : insets}>
          {renderLayers(paneRoutes, visiblePaneRoute)}
        </SafeAreaInsetsContext>
      </HideableView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: "row", backgroundColor: colors.background },
  fill: { flex: 1 },
  pane: { borderLeftWidth: 1, borderColor: colors.border },
}));
