import { selectLists } from "../../../database/queries/planning/lists";
import type { ListSummary } from "../../../types/summaries";
import { api, defineSqlQuery } from "../../api";

export const { useGetListsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getLists: build.query<ListSummary[], void>(defineSqlQuery(["list", "task"], selectLists)),
  }),
});
