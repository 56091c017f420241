import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
} from "@react-navigation/native";
import { useContext } from "react";

/** For code outside any screen that reads the whole stack, with getRootState. */
export function useRootNavigation(): NavigationContainerRef<ParamListBase> {
  const navigation = useContext(NavigationContainerRefContext);
  if (navigation === undefined) throw new Error("useRootNavigation was called outside NavigationContainer.");
  return navigation;
}
