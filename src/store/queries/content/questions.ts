import {
  selectAnsweredQuestions,
  selectOpenQuestionCount,
  selectOpenQuestions,
  selectQuestion,
  selectTaskQuestions,
} from "../../../database/queries/content/questions";
import type { Topic } from "../../../services/core";
import { api, definePagedSqlQuery, defineSqlQuery } from "../../api";

const SUMMARY_TOPICS: Topic[] = ["question", "task", "list"];

export const {
  useGetOpenQuestionCountQuery,
  useGetOpenQuestionsInfiniteQuery,
  useGetAnsweredQuestionsInfiniteQuery,
  useGetTaskQuestionsQuery,
  useGetQuestionQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getOpenQuestionCount: build.query<number, void>(defineSqlQuery(["question"], selectOpenQuestionCount)),
    getOpenQuestions: build.infiniteQuery(definePagedSqlQuery(SUMMARY_TOPICS, selectOpenQuestions)),
    getAnsweredQuestions: build.infiniteQuery(definePagedSqlQuery(SUMMARY_TOPICS, selectAnsweredQuestions)),
    getTaskQuestions: build.query(defineSqlQuery(SUMMARY_TOPICS, selectTaskQuestions)),
    getQuestion: build.query(defineSqlQuery(SUMMARY_TOPICS, selectQuestion)),
  }),
});
