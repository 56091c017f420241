import { useGetOpenQuestionCountQuery } from "../../store/queries/content/questions";
import { selectData } from "../resultSelectors";

/** Returns the number of unanswered questions; 0 while it loads. */
export function useOpenQuestionCount(): number {
  return useGetOpenQuestionCountQuery(undefined, { selectFromResult: selectData }).data ?? 0;
}
