import { type Appearance, readAppearance, readHasCharacterShortcuts } from "../../services/preferences";
import { api, defineRuntimeQuery } from "../api";

export const { useGetAppearanceQuery, useGetHasCharacterShortcutsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getAppearance: build.query<Appearance, void>(defineRuntimeQuery(["preferences"], readAppearance)),
    getHasCharacterShortcuts: build.query<boolean, void>(
      defineRuntimeQuery(["preferences"], readHasCharacterShortcuts),
    ),
  }),
});
