import { useGetDaySummaryQuery } from "../../store/queries/planning/overview";
import type { CalendarDate } from "../../types/entities";
import { selectData } from "../resultSelectors";

/** Returns the number of due tasks and of open questions; neither while they load. */
export function useSidebarCounts(today: CalendarDate): { Overview?: number; Questions?: number } {
  const { data } = useGetDaySummaryQuery(today, { selectFromResult: selectData });
  return { Overview: data?.dueTaskCount, Questions: data?.openQuestionCount };
}
