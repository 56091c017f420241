import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { findButton, setSwitch } from "./screenTestSupport";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

function addAnswer(device: TestDevice, text: string, answer: string) {
  return device.add("question", { text, answer, status: "answered", answeredAt: "2027-01-10T12:00:00.000Z" });
}

test("acceptance check 7: a two-line answer goes to the Archive and makes two tasks", async () => {
  const device = await createTestDevice();
  const listId = await device.add("list", { name: "Move", sortIndex: 0 });
  const taskId = await device.add("task", { title: "Sign the lease", listId });
  await device.add("question", { text: "Are pets allowed?", listId, taskId });
  const user = await renderApp(device, { path: "questions" });

  await user.press(await findButton("Are pets allowed?, Sign the lease, Move"));
  fireEvent.changeText(await screen.findByLabelText("Answer"), "Ask in writing\nPay the deposit");
  await setSwitch("Create tasks from answer", true);
  await user.press(await findButton("Save answer"));
  await screen.findByText("No open questions");
  await user.press(screen.getByRole("tab", { name: "Archive" }));

  expect(await findButton(/^Are pets allowed/)).toBeOnTheScreen();
  expect((await device.getAll("task")).slice(1)).toMatchObject([
    { title: "Ask in writing", listId },
    { title: "Pay the deposit", listId },
  ]);
});

test("a question is attached from Task detail", async () => {
  const device = await createTestDevice();
  const taskId = await device.add("task", { title: "Sign the lease" });
  const user = await renderApp(device, { path: `task/${taskId}` });

  await user.type(await screen.findByLabelText("Add a question"), "Pets?", { submitEditing: true });

  expect(await findButton("Open question: Pets?")).toBeOnTheScreen();
});

test("a blank answer is refused", async () => {
  const device = await createTestDevice();
  const questionId = await device.add("question", { text: "Pets?" });
  const user = await renderApp(device, { path: `question/${questionId}` });

  await user.press(await findButton("Save answer"));

  expect(await screen.findByText("Write the answer first.")).toBeOnTheScreen();
});

test("a half-written answer is kept, and the question stays open", async () => {
  const device = await createTestDevice();
  const questionId = await device.add("question", { text: "Pets?" });
  const user = await renderApp(device, { path: `question/${questionId}` });

  fireEvent.changeText(await screen.findByLabelText("Answer"), "Only if");
  await user.press(await findButton("Back"));

  await waitFor(async () =>
    expect(await device.get("question", questionId)).toMatchObject({ answer: "Only if", status: "open" }),
  );
});

test("the Archive is searched by the text of its answers", async () => {
  const device = await createTestDevice();
  await addAnswer(device, "Notice?", "Two months");
  await addAnswer(device, "Pets?", "Cats only");
  const user = await renderApp(device, { path: "questions" });
  await user.press(await screen.findByRole("tab", { name: "Archive" }));

  fireEvent.changeText(await screen.findByLabelText("Search the Archive"), "cats");

  await screen.findByRole("heading", { name: "Answers" });
  expect(screen.getByText("Pets?")).toBeOnTheScreen();
  expect(screen.queryByText("Notice?")).toBeNull();
});

test("an answer can be edited", async () => {
  const device = await createTestDevice();
  const questionId = await addAnswer(device, "Pets?", "No");
  await renderApp(device, { path: `question/${questionId}` });

  fireEvent.changeText(await screen.findByLabelText("Answer"), "Cats only");

  await waitFor(async () =>
    expect(await device.get("question", questionId)).toMatchObject({ answer: "Cats only" }),
  );
});

test("an answered question can be reopened", async () => {
  const device = await createTestDevice();
  const user = await renderApp(device, { path: `question/${await addAnswer(device, "Pets?", "No")}` });

  await user.press(await findButton("Reopen question"));

  expect(await findButton("Save answer")).toBeOnTheScreen();
});
