import { ENTITY_TYPES } from "../../../database/entityTables";
import { selectSearchGroups } from "../../../database/search/selectSearchGroups";
import { api, defineSqlQuery } from "../../api";

export const { useSearchQuery } = api.injectEndpoints({
  endpoints: (build) => ({ search: build.query(defineSqlQuery(ENTITY_TYPES, selectSearchGroups)) }),
});
