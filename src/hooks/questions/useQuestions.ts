import { getAnswerLines } from "../../domain/questions/answers";
import { formatCount } from "../../domain/text/formatCount";
import { updateEntity } from "../../services/commands/entityCommands";
import {
  addTaskQuestion,
  answerQuestion,
  createTasksFromAnswer,
  reopenQuestion,
} from "../../services/questions/questionCommands";
import {
  useGetAnsweredQuestionsInfiniteQuery,
  useGetOpenQuestionsInfiniteQuery,
} from "../../store/queries/content/questions";
import type { Question } from "../../types/entities";
import type { QuestionSummary } from "../../types/summaries";
import { selectPages } from "../resultSelectors";
import { type PagedRows, usePagedRows } from "../usePagedRows";
import { useRunCommand } from "../useRunCommand";

export { useGetQuestionQuery, useGetTaskQuestionsQuery } from "../../store/queries/content/questions";

export function useOpenQuestions(): PagedRows<QuestionSummary> {
  return usePagedRows(useGetOpenQuestionsInfiniteQuery(undefined, { selectFromResult: selectPages }));
}

export function useAnsweredQuestions(): PagedRows<QuestionSummary> {
  return usePagedRows(useGetAnsweredQuestionsInfiniteQuery(undefined, { selectFromResult: selectPages }));
}

export function useAddTaskQuestion(taskId: string): (text: string) => Promise<boolean> {
  const runCommand = useRunCommand();
  return (text) => runCommand(addTaskQuestion(taskId, text));
}

/** Each action resolves to whether it was saved. */
type QuestionEditor = {
  updateFields: (
    fields: Partial<Pick<Question, "text" | "answer" | "dueDate" | "listId">>,
  ) => Promise<boolean>;
  saveAnswer: (answer: string, createsTasks: boolean) => Promise<boolean>;
  createTasks: (answer: string) => Promise<boolean>;
  reopen: () => Promise<boolean>;
};

export function useQuestionEditor({ id, listName }: QuestionSummary): QuestionEditor {
  const runCommand = useRunCommand();

  function describeTasks(answer: string): string {
    return `${formatCount(getAnswerLines(answer).length, "task")} added to ${listName}`;
  }

  return {
    updateFields: (fields) => runCommand(updateEntity("question", id, fields)),
    saveAnswer: (answer, createsTasks) =>
      runCommand(
        answerQuestion(id, answer, { createsTasks }),
        createsTasks ? `Archived, and ${describeTasks(answer)}` : "Moved to the Archive",
      ),
    createTasks: (answer) => runCommand(createTasksFromAnswer(id), describeTasks(answer)),
    reopen: () => runCommand(reopenQuestion(id), "Question reopened"),
  };
}
