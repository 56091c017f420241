import { selectEntity } from "../../../database/entities";
import {
  selectPastEvents,
  selectPeople,
  selectUpcomingEvents,
} from "../../../database/queries/content/events";
import { api, definePagedSqlQuery, defineSqlQuery } from "../../api";

export const {
  useGetUpcomingEventsInfiniteQuery,
  useGetPastEventsInfiniteQuery,
  useGetEventQuery,
  useGetPeopleQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getUpcomingEvents: build.infiniteQuery(definePagedSqlQuery(["event", "list"], selectUpcomingEvents)),
    getPastEvents: build.infiniteQuery(definePagedSqlQuery(["event", "list"], selectPastEvents)),
    getEvent: build.query(
      defineSqlQuery(["event"], (reader, eventId: string) => selectEntity(reader, "event", eventId)),
    ),
    getPeople: build.query<string[], void>(defineSqlQuery(["event"], selectPeople)),
  }),
});
