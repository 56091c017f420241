import { screen } from "@testing-library/react-native";

import { findButton } from "./screenTestSupport";
import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

const THIS_WEEK = createAllDaySchedule("2027-01-11", "2027-01-15");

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
