import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "../../components/base/IconButton";
import { useIsWide } from "../../theme";

/** For the header of a tab's page. On a large screen the sidebar has Search. */
export function SearchButton(): ReactElement | null {
  const navigation = useNavigation();
  if (useIsWide()) return null;
  return <IconButton label="Search" icon="search-outline" onPress={() => navigation.navigate("Search")} />;
}
