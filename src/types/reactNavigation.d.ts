import type { RootParamList as OffhandParamList } from "./navigation";

declare global {
  namespace ReactNavigation {
    interface RootParamList extends OffhandParamList {}
  }
}
