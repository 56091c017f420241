import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { findButton, makeDatabaseReadOnly, pickDate } from "./screenTestSupport";
import { INBOX_ID } from "../../src/domain/newEntities";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

const SENTENCE = "Buy milk tomorrow, Dad away Dec 3 to 5";

const findRow = async (title) => within(await screen.findByLabelText(title));

async function typeInCapture(device, text) {
  const user = await renderApp(device);
  await user.press(await findButton("Add"));
  fireEvent.changeText(await screen.findByLabelText("What to add"), text);
  return user;
}

/** Holds the add button, and returns the function that releases it. */
async function holdAddButton() {
  const addButton = await findButton("Add");
  fireEvent(addButton, "longPress");
  return () => fireEvent(addButton, "pressOut");
}

async function expectSentencePreview() {
  const task = await findRow("Buy milk");
  ["Type, Task", "Date, Tomorrow", "List, Inbox"].forEach((name) =>
    expect(task.getByRole("button", { name })).toBeOnTheScreen(),
  );
  const trip = await findRow("Dad away");
  ["Type, Trip · Dad", "Date, Dec 3 – 5"].forEach((name) =>
    expect(trip.getByRole("button", { name })).toBeOnTheScreen(),
  );
}

test("acceptance check 1: a held dictation previews a task and a trip", async () => {
  await renderApp(await createTestDevice());

  const release = await holdAddButton();
  await screen.findByText(SENTENCE);
  release();

  await screen.findByText("Here’s what I heard");
  await expectSentencePreview();
});

test("acceptance check 1: typed text previews a task and a trip", async () => {
  await typeInCapture(await createTestDevice(), SENTENCE);

  await expectSentencePreview();
});

describe("saving", () => {
  test("stores every row", async () => {
    const device = await createTestDevice();
    const user = await typeInCapture(device, SENTENCE);

    await user.press(await findButton("Save 2 items"));

    await findButton("Undo");
    expect(await device.getAll("task")).toMatchObject([
      { title: "Buy milk", dueDate: "2027-01-14", listId: INBOX_ID },
    ]);
    expect(await device.getAll("event")).toMatchObject([
      { kind: "trip", person: "Dad", schedule: { startDate: "2027-12-03", endDate: "2027-12-05" } },
    ]);
  });

  test("says where the rows went", async () => {
    const user = await typeInCapture(await createTestDevice(), SENTENCE);

    await user.press(await findButton("Save 2 items"));

    expect(await screen.findByText("Saved 2 items to Inbox")).toBeOnTheScreen();
  });

  test("can be undone", async () => {
    const device = await createTestDevice();
    const user = await typeInCapture(device, SENTENCE);
    await user.press(await findButton("Save 2 items"));

    await user.press(await findButton("Undo"));

    await waitFor(async () =>
      expect([...(await device.getAll("task")), ...(await device.getAll("event"))]).toEqual([]),
    );
  });

  test("happens once on a double tap", async () => {
    const device = await createTestDevice();
    await typeInCapture(device, "Call Sam");
    const saveButton = await findButton("Save task");

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await findButton("Undo");
    expect(await device.getAll("task")).toHaveLength(1);
  });

  test("that fails shows an error and keeps the text", async () => {
    const device = await createTestDevice();
    const user = await typeInCapture(device, "Call Sam");
    await makeDatabaseReadOnly(device);

    await user.press(await findButton("Save task"));

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Call Sam")).toBeOnTheScreen();
  });

  test("a note keeps its lines", async () => {
    const device = await createTestDevice();
    const user = await typeInCapture(device, "Gift ideas\n- Scarf");

    await user.press(screen.getByRole("radio", { name: "Note" }));
    await user.press(await findButton("Save note"));

    await findButton("Undo");
    expect(await device.getAll("note")).toMatchObject([
      { title: "Gift ideas", blocks: [{ type: "bullet", text: "Scarf" }] },
    ]);
  });
});

describe("editing the preview", () => {
  test("a date can be picked with the system's picker", async () => {
    const user = await typeInCapture(await createTestDevice(), "Call Sam");
    await user.press(await findButton("Date, No date"));
    await user.press(await findButton("Date, None"));

    pickDate("2027-03-04T12:00");
    await user.press(await findButton("Done"));

    expect(await findButton("Date, Mar 4")).toBeOnTheScreen();
  });

  test("tapping a highlight puts its words back in the title", async () => {
    await typeInCapture(await createTestDevice(), "Watch Friday");
    const input = screen.getByLabelText("What to add");

    fireEvent(input, "pressIn");
    fireEvent(input, "selectionChange", { nativeEvent: { selection: { start: 9, end: 9 } } });

    expect((await findRow("Watch Friday")).getByRole("button", { name: "Date, No date" })).toBeOnTheScreen();
  });

  test("picking a type overrides the guess", async () => {
    const user = await typeInCapture(await createTestDevice(), "Dentist Friday at 3");

    await user.press(screen.getByRole("radio", { name: "Task" }));

    expect(await findButton("Type, Task")).toBeOnTheScreen();
  });

  test("a hash suggests lists", async () => {
    const device = await createTestDevice();
    await device.add("list", { name: "Work", sortIndex: 0 });
    const user = await typeInCapture(device, "Call Sam #w");

    await user.press(await findButton("Add to Work"));

    expect((await findRow("Call Sam")).getByRole("button", { name: "List, Work" })).toBeOnTheScreen();
  });

  test("a title goes to the list that it was last filed in", async () => {
    const device = await createTestDevice();
    await device.add("task", {
      title: "Call Sam",
      listId: await device.add("list", { name: "Work", sortIndex: 0 }),
    });

    await typeInCapture(device, "call sam");

    expect(await findButton("List, Work")).toBeOnTheScreen();
  });

  test("a row bound for a shared list says so", async () => {
    const device = await createTestDevice();
    await device.add("list", { name: "Groceries", sortIndex: 0, sharedId: "share" });

    await typeInCapture(device, "Buy milk");

    expect(await findButton("List, Groceries, shared")).toBeOnTheScreen();
  });
});

describe("dictation", () => {
  test.each([
    [{ permission: "denied" }, "The microphone is off for Offhand"],
    [{ isAvailable: false }, "Dictation isn’t available here"],
    [{ script: "" }, "I didn’t hear anything"],
  ])("with %j it falls back to the text field", async (speechState, explanation) => {
    const device = await createTestDevice();
    device.adapters.speech.setState(speechState);
    await renderApp(device);

    (await holdAddButton())();

    expect(await screen.findByText(explanation)).toBeOnTheScreen();
    expect(screen.getByLabelText("What to add")).toBeOnTheScreen();
  });

  test("a phone call keeps what was heard", async () => {
    const device = await createTestDevice();
    await renderApp(device);
    await holdAddButton();
    await screen.findByText(SENTENCE);

    act(() => device.adapters.speech.interrupt());

    await screen.findByText("Dictation was interrupted");
    await expectSentencePreview();
  });

  test("after the permission prompt a tap starts and stops it", async () => {
    const device = await createTestDevice();
    device.adapters.speech.setState({ permission: "undetermined" });
    const user = await renderApp(device);
    (await holdAddButton())();

    await user.press(await findButton("Start dictating"));
    await screen.findByText(SENTENCE);
    await user.press(await findButton("Stop dictating"));

    await expectSentencePreview();
  });

  test("a screen reader's action starts it", async () => {
    await renderApp(await createTestDevice());

    fireEvent(await findButton("Add"), "accessibilityAction", { nativeEvent: { actionName: "dictate" } });

    expect(await screen.findByText(SENTENCE)).toBeOnTheScreen();
  });

  test("the recognizer gets the list names as hints", async () => {
    const device = await createTestDevice();
    await device.add("list", { name: "Allotment", sortIndex: 0 });
    await renderApp(device);
    await screen.findByText("Nothing due today");

    await holdAddButton();

    await screen.findByText(SENTENCE);
    expect(device.adapters.speech.getState().hints).toContain("Allotment");
  });
});

test("the draft survives a crash", async () => {
  const device = await createTestDevice();
  await typeInCapture(device, SENTENCE);
  await waitFor(async () =>
    expect(await device.adapters.keyValueStore.getItem("captureDraft")).toContain(SENTENCE),
  );
  screen.unmount();

  const user = await renderApp(await createTestDevice(device.adapters));
  await user.press(await findButton("Add"));

  await expectSentencePreview();
});

test("the Overview's example opens the sheet filled in", async () => {
  const user = await renderApp(await createTestDevice());

  await user.press(await findButton(`Try it: ${SENTENCE}`));

  await expectSentencePreview();
});
