import {
  createNavigatorFactory,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from "@react-navigation/native";
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
  NativeStackTypeBag,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { createSplitRouter } from "./createSplitRouter";
import { SplitView } from "./SplitView";
import type { RootParamList } from "../../types/navigation";

function SplitNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, navigation, describe, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(createSplitRouter, props);
  return render(
    <SplitView state={state} descriptors={descriptors} navigation={navigation} describe={describe} />,
  );
}

/** A native stack that, on a large screen, has a sidebar and shows details in a side pane. */
export function createSplitNavigator(): TypedNavigator<NativeStackTypeBag<RootParamList>, undefined> {
  return createNavigatorFactory(SplitNavigator)() as ReturnType<typeof createSplitNavigator>;
}
