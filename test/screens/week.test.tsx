import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { findButton } from "./screenTestSupport";
import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp, TABLET_SIZE } from "../support/renderApp";

const TITLE = "Return library books";
const TUESDAY = "2027-01-12";
const THURSDAY = "2027-01-14";
const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

/** Jest has no layout, so the board is as wide as the window. */
const BOARD = { x: 0, y: 100, width: TABLET_SIZE.width, height: 500 };
const OUTSIDE_BOARD = { absoluteX: 600, absoluteY: 50 };

beforeEach(() => {
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    measureInWindow: (callback) => callback(BOARD.x, BOARD.y, BOARD.width, BOARD.height),
  });
});

function getColumnCenter(weekday) {
  return { absoluteX: (BOARD.width * (WEEKDAYS.indexOf(weekday) + 0.5)) / 7, absoluteY: 300 };
}

function findCard(title = TITLE, container = screen) {
  return container.findByRole("button", { name: new RegExp(`^${title},`) });
}

function findCardIn(groupLabel, title = TITLE) {
  return findCard(title, within(screen.getByLabelText(groupLabel)));
}

async function renderWeekWithTask(fields = {}, otherTasks = []) {
  const device = await createTestDevice();
  device.adapters.notifications.setState({ permission: "granted" });
  for (const otherTask of otherTasks) await device.add("task", otherTask);
  const taskId = await device.add("task", { title: TITLE, dueDate: TUESDAY, ...fields });
  const user = await renderApp(device, { path: "week", size: TABLET_SIZE });
  await findCard();
  return { device, taskId, user };
}

/** Lifts the task's card on Tuesday, moves it through `points` and ends the gesture with `endState`. */
async function dragCard(taskId, points, endState = State.END) {
  const start = getColumnCenter("Tuesday");
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`touch-drag-${taskId}`), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      ...points,
      { state: endState, ...points.at(-1), translationX: 100 },
    ]),
  );
}

describe("dragging", () => {
  test("acceptance check 10: a Tuesday task dragged to Thursday is due on Thursday", async () => {
    const { device, taskId } = await renderWeekWithTask();

    await dragCard(taskId, [getColumnCenter("Thursday")]);

    expect(await findCardIn("Thursday")).toBeOnTheScreen();
    expect(await device.get("task", taskId)).toMatchObject({ dueDate: THURSDAY });
  });

  test("a drop moves the reminder and keeps its time", async () => {
    const { device, taskId } = await renderWeekWithTask({ dueDate: THURSDAY, dueTime: "15:00" });
    const { notifications } = device.adapters;

    await dragCard(taskId, [getColumnCenter("Saturday")]);

    await waitFor(() =>
      expect(notifications.getState().scheduled).toMatchObject([{ fireAt: new Date("2027-01-16T15:00") }]),
    );
  });

  test("Undo returns a dropped task to its day", async () => {
    const { taskId, user } = await renderWeekWithTask();
    await dragCard(taskId, [getColumnCenter("Thursday")]);
    await findCardIn("Thursday");

    await user.press(await findButton("Undo"));

    expect(await findCardIn("Tuesday")).toBeOnTheScreen();
  });

  test.each([
    ["a drop outside the columns", OUTSIDE_BOARD, State.END],
    ["a canceled drag", getColumnCenter("Thursday"), State.CANCELLED],
  ])("%s changes nothing", async (_name, point, endState) => {
    const { device, taskId } = await renderWeekWithTask();

    await dragCard(taskId, [point], endState);

    expect(await device.get("task", taskId)).toMatchObject({ dueDate: TUESDAY });
  });

  test("a drag across every column renders no card again", async () => {
    const otherTasks = [TUESDAY, THURSDAY, null].map((dueDate) => ({ title: "Other", dueDate }));
    const { device, taskId } = await renderWeekWithTask({}, otherTasks);
    await waitFor(() => expect(screen.getAllByText("Other")).toHaveLength(3));
    await act(() => device.runtime.reconcile());
    // A host element has a new props object after each render of its owner.
    const listTexts = () => screen.UNSAFE_root.findAll((node) => node.type === "Text");
    const propsBefore = new Set(listTexts().map((node) => node.props));

    await dragCard(taskId, [...WEEKDAYS.map(getColumnCenter), OUTSIDE_BOARD]);

    const renderedTexts = listTexts()
      .filter((node) => !propsBefore.has(node.props))
      .map((node) => node.props.children);
    expect(renderedTexts).toEqual([]);
  });
});

describe("the planner", () => {
  test("a screen reader moves a task with Move to…", async () => {
    const { user } = await renderWeekWithTask();

    fireEvent(await findCard(), "accessibilityAction", { nativeEvent: { actionName: "Move to…" } });
    await user.press(await screen.findByRole("radio", { name: "Friday" }));

    expect(await findCardIn("Friday")).toBeOnTheScreen();
  });

  test("a column adds a task for its day", async () => {
    const { user } = await renderWeekWithTask();

    await user.press(screen.getByRole("button", { name: "Add a task on Saturday" }));
    await user.paste(screen.getByLabelText("New task"), "Wash the car");
    await user.press(screen.getByRole("button", { name: "Add task" }));

    expect(await findCardIn("Saturday", "Wash the car")).toBeOnTheScreen();
  });

  test("an overdue task waits in the tray once its week is no longer shown", async () => {
    const { user } = await renderWeekWithTask();

    await user.press(screen.getByRole("button", { name: "Next week" }));

    expect(screen.getByText("Jan 18 – 24")).toBeOnTheScreen();
    expect(await findCardIn("To plan")).toHaveAccessibleName(`${TITLE}, From Jan 12`);
  });

  test("a multi-day event appears once", async () => {
    const device = await createTestDevice();
    await device.add("event", { title: "Dad away", schedule: createAllDaySchedule(TUESDAY, THURSDAY) });

    await renderApp(device, { path: "week", size: TABLET_SIZE });

    expect(await screen.findAllByRole("button", { name: "Dad away, Jan 12 – 14" })).toHaveLength(1);
  });

  test("an event of another calendar is shown but cannot be opened", async () => {
    const device = await createTestDevice();
    const { calendarStore } = device.adapters.calendar;
    calendarStore.setState({ permission: "granted" });
    const calendarId = await calendarStore.createCalendar("Work");
    const timing = { isAllDay: true, startDate: THURSDAY, endDate: THURSDAY };
    await calendarStore.createEntry(calendarId, { title: "Offsite", recurrence: "none", timing }, "");
    await device.runtime.calendar.setShownCalendars([calendarId]);

    await renderApp(device, { path: "week", size: TABLET_SIZE });

    expect(await screen.findByLabelText("Offsite, Tomorrow, from Work")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Offsite/ })).toBeNull();
  });
});
