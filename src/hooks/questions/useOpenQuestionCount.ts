import { useGetOpenQuestionCountQuery } from "../../store/queries/content/questions";

/** Returns the number of unanswered questions; 0 while it loads. */
export function useOpenQuestionCount(): number {
  return useGetOpenQuestionCountQuery().data ?? 0;
}
