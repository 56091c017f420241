import { ENTITY_TYPES } from "../../database/entityTables";
import { selectDeletedItems } from "../../database/queries/deletedItems";
import { api, definePagedSqlQuery } from "../api";

export type { DeletedItem } from "../../database/queries/deletedItems";

export const { useGetDeletedItemsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getDeletedItems: build.infiniteQuery(definePagedSqlQuery(ENTITY_TYPES, selectDeletedItems)),
  }),
});
