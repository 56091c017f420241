import { StackRouter } from "@react-navigation/native";

import { getOpenDetailRoutes } from "./routeLayout";

/**
 * A stack router for a screen that stays usable beside its details. When that screen opens something,
 * the open details are replaced; when it goes back, they close with it.
 */
export const createSplitRouter: typeof StackRouter = (options) => {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, actionOptions) {
      const detailKeys = getOpenDetailRoutes(state.routes).map((route) => route.key);
      const isFromMainScreen = action.source !== undefined && !detailKeys.includes(action.source);
      if (!isFromMainScreen || detailKeys.length === 0) {
        return router.getStateForAction(state, action, actionOptions);
      }
      const mainRoutes = state.routes.slice(0, -detailKeys.length);
      const mainState = { ...state, routes: mainRoutes, index: mainRoutes.length - 1 };
      switch (action.type) {
        case "NAVIGATE":
        case "PUSH":
        case "GO_BACK":
        case "REPLACE":
          return router.getStateForAction(mainState, action, actionOptions);
        default:
          return router.getStateForAction(state, action, actionOptions);
      }
    },
  };
};
