import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { PageSwipe } from "./PageSwipe";
import { TabBar } from "./TabBar";
import { ScreenPlacementContext } from "../components/layout/ScreenHeader";
import { EventsScreen } from "../screens/events/EventsScreen";
import { ListsScreen } from "../screens/lists/ListsScreen";
import { ProjectsScreen } from "../screens/lists/ProjectsScreen";
import { NotesScreen } from "../screens/notes/NotesScreen";
import { OverviewScreen } from "../screens/overview/OverviewScreen";
import { useIsWide } from "../theme";
import type { TabParamList } from "../types/navigation";

const Tabs = createBottomTabNavigator<TabParamList>();

/** The screens are in swipe order. */
export function TabNavigator(): ReactElement {
  const isWide = useIsWide();
  const animation = useReducedMotion() || isWide ? "none" : "shift";
  return (
    <ScreenPlacementContext value="root">
      <Tabs.Navigator
        tabBar={(props) => !isWide && <TabBar {...props} />}
        backBehavior={isWide ? "none" : "firstRoute"}
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ navigation, children }) => (
          <PageSwipe
            isEnabled={!isWide}
            onSwipe={(step) => {
              const { routeNames, index } = navigation.getState();
              const nextName = routeNames[index + step];
              if (nextName) navigation.navigate(nextName);
            }}
          >
            {children}
          </PageSwipe>
        )}
      >
        <Tabs.Screen name="Overview" component={OverviewScreen} />
        <Tabs.Screen name="Lists" component={ListsScreen} />
        <Tabs.Screen name="Projects" component={ProjectsScreen} />
        <Tabs.Screen name="Events" component={EventsScreen} />
        <Tabs.Screen name="Notes" component={NotesScreen} />
      </Tabs.Navigator>
    </ScreenPlacementContext>
  );
}
