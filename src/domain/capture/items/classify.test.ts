import { parseItem } from "../../../../test/fixtures/capture/parseText";

test.each([
  ["Blue or green?", "question"],
  ["when does school start", "question"],
  ["should we paint the hall", "question"],
  ["do the kids need lunch", "question"],
  ["I wonder if it will snow", "question"],
  ["question: parking at the venue", "question"],
  ["Can you remind me to pay rent?", "task"],
  ["Can I get a reminder to pay rent?", "task"],
  ["Can I get a refund?", "question"],
  ["Do the laundry", "task"],
  ["Have the car washed", "task"],
  ["Ask Sam whether it snowed", "task"],
  ["Book the dentist Friday", "task"],
  ["Buy a birthday present Friday", "task"],
  ["Field trip money due Thursday", "task"],
  ["Team meeting every Monday", "task"],
  ["Dentist", "task"],
  ["Dentist Friday", "event"],
  ["Book club Thursday 7pm", "event"],
  ["Coffee with Ana at 3", "event"],
  ["Eli has a recital on Sunday", "event"],
  ["Paint the hall March 3 to 5", "event"],
])("%s has type %s", (text, type) => {
  expect(parseItem(text).type).toBe(type);
});

test.each([
  ["Dad away Friday", "trip", "Dad"],
  ["Priya is in Berlin next week", "trip", "Priya"],
  ["Alex's work trip March 3-5", "trip", "Alex"],
  ["my sister is out of town this weekend", "trip", "Sister"],
  ["Mom and Dad abroad March 3-5", "trip", "Mom and Dad"],
  ["Will is away Friday", "trip", "Will"],
  ["I'm on leave March 3-5", "vacation", "Me"],
  ["we're on holiday March 3-5", "vacation", null],
  ["Mark off Friday", "vacation", "Mark"],
  ["Family vacation March 3-10", "vacation", null],
  ["Mom's birthday is August 9", "birthday", "Mom"],
  ["Noor turns 7 on May 2", "birthday", "Noor"],
  ["Conference in Berlin March 3-5", "other", null],
])("%s has kind %s and person %s", (text, eventKind, person) => {
  expect(parseItem(text)).toMatchObject({ type: "event", eventKind, person });
});

test("a birthday recurs by its kind, so it has no repeat", () => {
  expect(parseItem("Mom's birthday every August 9")).toMatchObject({
    eventKind: "birthday",
    date: "2027-08-09",
    repeat: null,
  });
});

test.each([
  ["Fix the leak asap", "high"],
  ["urgent: fix the leak", "high"],
  ["Fix the leak !!!", "high"],
  ["Fix the leak. It's urgent.", "high"],
  ["Fix the leak p2", "medium"],
  ["Fix the leak!!", "medium"],
  ["Fix the leak, low priority", "low"],
])("%s has priority %s", (text, priority) => {
  expect(parseItem(text)).toMatchObject({ title: "Fix the leak", priority });
});

test("a priority word inside the title's own phrase sets nothing", () => {
  expect(parseItem("Call urgent care")).toMatchObject({ title: "Call urgent care", priority: "none" });
});
