import { selectOpenQuestions } from "../../../src/database/queries/content/questions";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import {
  addTaskQuestion,
  answerQuestion,
  createTasksFromAnswer,
  reopenQuestion,
} from "../../../src/services/questions/questionCommands";
import { createTestDevice, type TestDevice } from "../../support/createTestDevice";

const WITH_TASKS = { createsTasks: true };

let device: TestDevice;
let listId: string;
let questionId: string;

beforeEach(async () => {
  device = await createTestDevice();
  listId = await device.add("list", { name: "Move", sortIndex: 0 });
  questionId = await device.add("question", { text: "Are pets allowed?", listId });
});

test("tasks from an answer skip blank lines and drop bullet marks", async () => {
  const answer = "- Ask\r\n \r\n• Pay\n2. Sign\n[ ] Post\n-5 degrees is too cold";

  await device.runtime.executeCommand(answerQuestion(questionId, answer, WITH_TASKS));

  const titles = (await device.getAll("task")).map((task) => task.title);
  expect(titles).toEqual(["Ask", "Pay", "Sign", "Post", "-5 degrees is too cold"]);
});

test("tasks from an answer go to the task's list", async () => {
  const taskListId = await device.add("list", { name: "Home", sortIndex: 1 });
  const taskId = await device.add("task", { title: "Sign", listId: taskListId });
  const taskQuestionId = await device.add("question", { text: "When?", listId, taskId });

  await device.runtime.executeCommand(answerQuestion(taskQuestionId, "Ask", WITH_TASKS));

  expect((await device.getAll("task"))[1]).toMatchObject({ title: "Ask", listId: taskListId });
});

test("without a task, they go to the question's list", async () => {
  await device.runtime.executeCommand(answerQuestion(questionId, "Ask", WITH_TASKS));

  expect(await device.getAll("task")).toMatchObject([{ listId }]);
});

test("answering makes no task unless asked to", async () => {
  await device.runtime.executeCommand(answerQuestion(questionId, "Yes"));

  expect(await device.getAll("task")).toEqual([]);
});

test("tasks can be made from an answer in the Archive", async () => {
  await device.runtime.executeCommand(answerQuestion(questionId, "Ask\nPay"));

  await device.runtime.executeCommand(createTasksFromAnswer(questionId));

  expect(await device.getAll("task")).toMatchObject([{ title: "Ask" }, { title: "Pay" }]);
});

test("saving an answer twice makes its tasks once", async () => {
  const command = answerQuestion(questionId, "Ask", WITH_TASKS);

  await Promise.all([device.runtime.executeCommand(command), device.runtime.executeCommand(command)]);

  expect(await device.getAll("task")).toHaveLength(1);
});

test("Undo reopens the question and removes its tasks", async () => {
  const undoChanges = await device.runtime.executeCommand(answerQuestion(questionId, "Ask", WITH_TASKS));

  await device.runtime.executeCommand(undoCommand(undoChanges));

  expect(await device.get("question", questionId)).toMatchObject({ status: "open" });
  expect(await device.getAll("task")).toEqual([]);
});

test("reopening keeps the answer's text", async () => {
  await device.runtime.executeCommand(answerQuestion(questionId, "Yes"));

  await device.runtime.executeCommand(reopenQuestion(questionId));

  expect(await device.get("question", questionId)).toMatchObject({ status: "open", answer: "Yes" });
});

test("a question on a task is in that task's list", async () => {
  const taskId = await device.add("task", { title: "Sign", listId });

  await device.runtime.executeCommand(addTaskQuestion(taskId, " When? "));

  expect((await device.getAll("question"))[1]).toMatchObject({ text: "When?", taskId, listId });
});

test("open questions with a date come first", async () => {
  await device.add("question", { text: "Dated?", dueDate: "2027-03-01" });
  await device.add("question", { text: "Newest?" });

  const questions = await device.runtime.database.read((reader) =>
    selectOpenQuestions(reader, undefined, { limit: 10, offset: 0 }),
  );

  expect(questions.map((question) => question.text)).toEqual(["Dated?", "Newest?", "Are pets allowed?"]);
});
