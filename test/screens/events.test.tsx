import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { TODAY } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

const THIS_WEEK = createAllDaySchedule("2027-01-11", "2027-01-15");

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

function pickDate(localDateTime: string) {
  act(() => screen.UNSAFE_getByType("DateTimePicker").props.onValueChange({}, new Date(localDateTime)));
}

test("Away now shows who is on a trip today", async () => {
  const device = await createTestDevice();
  await device.add("event", { title: "Berlin", kind: "trip", person: "Dad", schedule: THIS_WEEK });
  await renderApp(device, { path: "events" });

  expect(await findButton("Dad, Until Fri")).toBeOnTheScreen();
});

test("an away event with no person shows its title in Away now", async () => {
  const device = await createTestDevice();
  await device.add("event", { title: "Ski week", kind: "vacation", schedule: THIS_WEEK });
  await renderApp(device, { path: "events" });

  expect(await findButton("Ski week, Until Fri")).toBeOnTheScreen();
});

test("Away now leaves out an event that is no trip or vacation", async () => {
  const device = await createTestDevice();
  await device.add("event", { title: "Exams", person: "Mia", schedule: THIS_WEEK });
  await renderApp(device, { path: "events" });

  await screen.findByText("Exams");
  expect(screen.queryByText("Away now")).toBeNull();
});

test("upcoming events are grouped by month", async () => {
  const device = await createTestDevice();
  await device.add("event", { title: "Wedding", schedule: createAllDaySchedule("2028-02-05") });
  await device.add("event", { title: "Recital", schedule: createAllDaySchedule("2027-01-30") });
  await renderApp(device, { path: "events" });

  await screen.findByText("Wedding");
  expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
    "Events",
    "January",
    "February 2028",
  ]);
});

test("past events show on request", async () => {
  const device = await createTestDevice();
  await device.add("event", { title: "Carols", schedule: createAllDaySchedule("2026-12-20") });
  const user = await renderApp(device, { path: "events" });
  await screen.findByText("Nothing coming up");

  await user.press(await findButton("Past events"));

  expect(await screen.findByText("Carols")).toBeOnTheScreen();
});

test("an event of another calendar shows read-only", async () => {
  const device = await createTestDevice();
  const store = device.adapters.calendar.calendarStore;
  store.setState({ permission: "granted" });
  const calendarId = await store.createCalendar("Work");
  const timing = { isAllDay: true, startDate: "2027-01-20", endDate: "2027-01-20" } as const;
  await store.createEntry(calendarId, { title: "Offsite", recurrence: "none", timing }, "");
  await device.runtime.calendar.setShownCalendars([calendarId]);
  await renderApp(device, { path: "events" });

  await screen.findByText("Offsite");
  expect(screen.queryByRole("button", { name: /Offsite/ })).toBeNull();
});

test("a new event is saved with its kind, person, dates and list", async () => {
  const device = await createTestDevice();
  const listId = await device.add("list", { name: "Family", sortIndex: 0 });
  const user = await renderApp(device, { path: "events" });
  await user.press(await findButton("New event"));

  fireEvent.changeText(await screen.findByLabelText("Event title"), "Berlin");
  await user.press(screen.getByRole("radio", { name: "Trip" }));
  fireEvent.changeText(screen.getByLabelText("Person"), "Dad");
  await user.press(await findButton(/^Ends/));
  pickDate("2027-01-15T12:00");
  await user.press(await findButton("List, None"));
  await user.press(await screen.findByRole("radio", { name: "Family" }));
  await user.press(await findButton("Save"));

  await findButton("Dad, Until Fri");
  expect(await device.getAll("event")).toMatchObject([
    { title: "Berlin", kind: "trip", listId, schedule: createAllDaySchedule(TODAY, "2027-01-15") },
  ]);
});

test("a new event needs a title", async () => {
  const user = await renderApp(await createTestDevice(), { path: "new-event" });

  await user.press(await findButton("Save"));

  expect(await screen.findByText("Add a title.")).toBeOnTheScreen();
});

test("leaving a new event asks before discarding what was typed", async () => {
  const user = await renderApp(await createTestDevice(), { path: "new-event" });
  fireEvent.changeText(await screen.findByLabelText("Event title"), "Berlin");

  await user.press(await findButton("Back"));

  expect(await screen.findByText("Discard this event?")).toBeOnTheScreen();
});

test("a link with an impossible date opens a new event on today", async () => {
  await renderApp(await createTestDevice(), { path: "new-event?date=2027-02-31" });

  expect(await findButton("Starts, Wed, Jan 13")).toBeOnTheScreen();
});

test("the person field suggests an earlier name", async () => {
  const device = await createTestDevice();
  await device.add("event", { title: "Goa", person: "Zoë", schedule: THIS_WEEK });
  const user = await renderApp(device, { path: "new-event" });
  fireEvent.changeText(await screen.findByLabelText("Person"), "zoe");

  await user.press(await findButton("Zoë"));

  expect(screen.getByLabelText("Person")).toHaveDisplayValue("Zoë");
});

test("an end time before the start is refused", async () => {
  const device = await createTestDevice();
  const schedule = { ...createAllDaySchedule(TODAY), startTime: "15:00", endTime: "16:00" };
  const eventId = await device.add("event", { title: "Dentist", schedule });
  const user = await renderApp(device, { path: `event/${eventId}` });

  await user.press(await findButton(/^End time/));
  pickDate("2027-01-13T14:00");

  expect(await screen.findByText("The end can’t be before the start.")).toBeOnTheScreen();
  expect(await device.get("event", eventId)).toMatchObject({ schedule });
});

test("moving the start past the end moves the end too", async () => {
  const device = await createTestDevice();
  const eventId = await device.add("event", { title: "Berlin", schedule: THIS_WEEK });
  const user = await renderApp(device, { path: `event/${eventId}` });

  await user.press(await findButton(/^Starts/));
  pickDate("2027-02-01T12:00");

  expect(await findButton("Ends, Fri, Feb 5")).toBeOnTheScreen();
});

test("an edited title is saved as it is typed", async () => {
  const device = await createTestDevice();
  const eventId = await device.add("event", { title: "Berlin", schedule: THIS_WEEK });
  await renderApp(device, { path: `event/${eventId}` });

  fireEvent.changeText(await screen.findByLabelText("Event title"), "Hamburg");

  await waitFor(async () => expect(await device.get("event", eventId)).toMatchObject({ title: "Hamburg" }));
});

test("deleting an event closes it and offers Undo", async () => {
  const device = await createTestDevice();
  const eventId = await device.add("event", { title: "Berlin", schedule: THIS_WEEK });
  const user = await renderApp(device, { path: `event/${eventId}` });

  await user.press(await findButton("Event options"));
  await user.press(await screen.findByLabelText("Delete event"));

  await findButton("Undo");
  expect(await device.getAll("event")).toEqual([]);
});
