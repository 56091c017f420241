import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

import { OverviewSections } from "./OverviewSections";
import { IconButton } from "../../components/base/IconButton";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { QueryContent } from "../../components/states/QueryContent";
import { useDateFormatter } from "../../components/useDateFormatter";
import { useCaptureLauncher } from "../../hooks/capture/useCaptureLauncher";
import { useOverview } from "../../hooks/overview/useOverview";
import { useNow } from "../../hooks/useNow";
import { useIsWide } from "../../theme";
import type { TabParamList } from "../../types/navigation";
import { SearchButton } from "../common/SearchButton";

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return "Good morning";
  return hour >= 12 && hour < 18 ? "Good afternoon" : "Good evening";
}

function OverviewHeader(): ReactElement {
  const navigation = useNavigation();
  const { today, formatParts } = useDateFormatter();
  return (
    <ScreenHeader
      overline={formatParts(today, { weekday: "long", month: "long", day: "numeric" })}
      title={getGreeting(useNow().getHours())}
      actions={
        !useIsWide() && (
          <>
            <SearchButton />
            <IconButton
              label="Settings"
              icon="settings-outline"
              onPress={() => navigation.navigate("Settings")}
            />
          </>
        )
      }
    />
  );
}

export function OverviewScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, "Overview">): ReactElement {
  const overview = useOverview(useDateFormatter().today);
  const { openCapture, startDictation } = useCaptureLauncher();
  const linkedCapture = route.params?.capture;

  useEffect(() => {
    if (linkedCapture === undefined) return;
    navigation.setParams({ capture: undefined });
    if (linkedCapture === "dictate") startDictation("tap");
    else openCapture();
  }, [linkedCapture, navigation, openCapture, startDictation]);

  return (
    <Screen>
      <OverviewHeader />
      <QueryContent query={overview}>
        {(data) => <OverviewSections overview={data} onEndReached={overview.loadMore} />}
      </QueryContent>
    </Screen>
  );
}
