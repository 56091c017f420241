import { editTaskSchedule, EMPTY_TASK_SCHEDULE } from "./taskSchedule";

const TODAY = "2027-01-13";
const MONTHLY = {
  dueDate: "2027-02-28",
  dueTime: "08:00",
  repeatRule: { frequency: "monthly", anchorDate: "2027-01-31" },
};

test("a new due date moves the anchor and keeps the time", () => {
  expect(editTaskSchedule(MONTHLY, { dueDate: "2027-03-05" }, TODAY)).toEqual({
    dueDate: "2027-03-05",
    dueTime: "08:00",
    repeatRule: { frequency: "monthly", anchorDate: "2027-03-05" },
  });
});

test("a new time keeps the anchor", () => {
  expect(editTaskSchedule(MONTHLY, { dueTime: "09:00" }, TODAY).repeatRule).toEqual(MONTHLY.repeatRule);
});

test("removing the date removes the time and the repeat", () => {
  expect(editTaskSchedule(MONTHLY, { dueDate: null }, TODAY)).toEqual(EMPTY_TASK_SCHEDULE);
});

test("a repeat makes an undated task due today", () => {
  expect(editTaskSchedule(EMPTY_TASK_SCHEDULE, { frequency: "daily" }, TODAY).dueDate).toBe(TODAY);
});
