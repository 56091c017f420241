import { selectListIdsByTitle } from "../../database/queries/planning/earlierTitles";
import { api, defineSqlQuery } from "../api";

export const { useGetListIdsByTitleQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getListIdsByTitle: build.query(defineSqlQuery(["task"], selectListIdsByTitle)),
  }),
});
