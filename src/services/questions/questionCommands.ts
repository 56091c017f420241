import { selectEntity } from "../../database/entities";
import { createChange } from "../../domain/changes";
import { createEntityChange } from "../../domain/newEntities";
import { answerSchema, getAnswerLines, questionSchema } from "../../domain/questions/answers";
import { createTasksFromLines } from "../../domain/tasks/tasksFromLines";
import { parseText } from "../../domain/text/textFields";
import type { Change } from "../../types/changes";
import type { Question } from "../../types/entities";
import { requireEntity, updateEntity } from "../commands/entityCommands";
import type { Command, CommandContext } from "../core";

export function addTaskQuestion(taskId: string, text: string): Command {
  return async ({ transaction, now, createId }) => {
    const { listId } = await requireEntity(transaction, "task", taskId);
    const fields = { taskId, listId, text: parseText(questionSchema, text) };
    return [createEntityChange("question", createId(), fields, now)];
  };
}

/** The tasks go to the list of the question's task, else to the question's own. */
async function createAnswerTasks(
  context: CommandContext,
  question: Question,
  answer: string,
): Promise<Change[]> {
  const task =
    question.taskId === null ? null : await selectEntity(context.transaction, "task", question.taskId);
  return createTasksFromLines(getAnswerLines(answer), (task ?? question).listId, context);
}

/** Moves an open question to the Archive. Does nothing when it is answered already. */
export function answerQuestion(questionId: string, text: string, { createsTasks = false } = {}): Command {
  return async (context) => {
    const question = await requireEntity(context.transaction, "question", questionId);
    if (question.status === "answered") return [];
    const answer = parseText(answerSchema, text);
    const answeredAt = context.now.toISOString();
    return [
      createChange("question", questionId, { status: "answered", answer, answeredAt }),
      ...(createsTasks ? await createAnswerTasks(context, question, answer) : []),
    ];
  };
}

export function createTasksFromAnswer(questionId: string): Command {
  return async (context) => {
    const question = await requireEntity(context.transaction, "question", questionId);
    return createAnswerTasks(context, question, question.answer ?? "");
  };
}

/** The answer stays, as the draft of the next one. */
export function reopenQuestion(questionId: string): Command {
  return updateEntity("question", questionId, { status: "open", answeredAt: null });
}
