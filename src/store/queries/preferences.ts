import { type Appearance, readAppearance } from "../../services/preferences";
import { api, defineRuntimeQuery } from "../api";

export const { useGetAppearanceQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getAppearance: build.query<Appearance, void>(defineRuntimeQuery(["preferences"], readAppearance)),
  }),
});
