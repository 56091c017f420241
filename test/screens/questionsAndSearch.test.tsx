import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestDevice, type TestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

function addAnswer(device: TestDevice, text: string, answer: string) {
  return device.add("question", { text, answer, status: "answered", answeredAt: "2027-01-10T12:00:00.000Z" });
}

async function searchFor(device: TestDevice, query: string) {
  const user = await renderApp(device, { path: "search" });
  fireEvent.changeText(await screen.findByLabelText("Search everything"), query);
  return user;
}

describe("questions", () => {
  test("acceptance check 7: a two-line answer goes to the Archive and makes two tasks", async () => {
    const device = await createTestDevice();
    const listId = await device.add("list", { name: "Move", sortIndex: 0 });
    const taskId = await device.add("task", { title: "Sign the lease", listId });
    await device.add("question", { text: "Are pets allowed?", listId, taskId });
    const user = await renderApp(device, { path: "questions" });

    await user.press(await findButton("Are pets allowed?, Sign the lease, Move"));
    fireEvent.changeText(await screen.findByLabelText("Answer"), "Ask in writing\nPay the deposit");
    fireEvent(screen.getByLabelText("Create tasks from answer"), "valueChange", true);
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
});

describe("search", () => {
  test("results are grouped by type", async () => {
    const device = await createTestDevice();
    await device.add("task", { title: "Sign the lease" });
    await device.add("note", { title: "Lease terms" });
    await searchFor(device, "lease");

    await screen.findByText("Notes");
    expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
      "Tasks",
      "Notes",
    ]);
  });

  test("the match is highlighted", async () => {
    const device = await createTestDevice();
    await device.add("task", { title: "Meet at the Café" });
    await searchFor(device, "cafe");

    expect(await screen.findByText("Café")).toHaveStyle({ backgroundColor: "#F6EBD0" });
  });

  test("results follow the last keystroke", async () => {
    const device = await createTestDevice();
    await device.add("task", { title: "Sign the lease" });
    const user = await searchFor(device, "lease");
    await findButton(/^Sign the lease/);

    await user.type(screen.getByLabelText("Search everything"), "hold");

    expect(await screen.findByText("Nothing found")).toBeOnTheScreen();
  });

  test("a result opens its item", async () => {
    const device = await createTestDevice();
    await addAnswer(device, "Notice?", "It is in the lease");
    const user = await searchFor(device, "lease");

    await user.press(await findButton(/^Notice/));

    expect(await screen.findByLabelText("Answer")).toHaveDisplayValue("It is in the lease");
  });

  test("a long group shows the rest on request", async () => {
    const device = await createTestDevice();
    for (let number = 1; number <= 10; number += 1) await device.add("task", { title: `Box ${number}` });
    const user = await searchFor(device, "box");

    await user.press(await findButton("More tasks"));

    await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(10));
  });
});
