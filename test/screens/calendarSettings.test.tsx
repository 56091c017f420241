import { screen, waitFor } from "@testing-library/react-native";

import { createPhone, findButton, IS_IOS, setSwitch } from "./screenTestSupport";
import { createDeviceCalendar } from "../../dev/calendar/simulatedCalendarStore";
import { createAllDayTiming, getEntries, TRIP } from "../calendar/calendarTestSupport";
import { renderApp } from "../support/renderApp";

// Testing Library does not know the state of Android's switch, so this reads its props.
function isSwitchOn(name: string) {
  return screen.getByLabelText(name).props[IS_IOS ? "value" : "on"];
}

test("turning sync on writes the events to the calendar", async () => {
  const device = await createPhone();
  await device.add("event", TRIP);
  await renderApp(device, { path: "settings/calendar" });

  await setSwitch("Sync with Calendar", true);

  await waitFor(() => expect(getEntries(device)).toMatchObject([{ title: "Dad away" }]));
  await screen.findByText("In a calendar named Offhand");
  expect(isSwitchOn("Sync with Calendar")).toBe(true);
});

test("a denied permission turns the switch off with a message", async () => {
  const device = await createPhone();
  device.adapters.calendar.calendarStore.setState({ permission: "denied" });
  await renderApp(device, { path: "settings/calendar" });

  await setSwitch("Sync with Calendar", true);

  expect(await screen.findByText("Calendar access is off")).toBeOnTheScreen();
  expect(isSwitchOn("Sync with Calendar")).toBe(false);
});

test("a ticked calendar shows in Events", async () => {
  const device = await createPhone();
  const store = device.adapters.calendar.calendarStore;
  store.setState({ calendars: [createDeviceCalendar("work", "Work")] });
  await store.createEntry(
    "work",
    { title: "Offsite", timing: createAllDayTiming("2027-01-20"), recurrence: "none" },
    "",
  );
  const user = await renderApp(device, { path: "settings/calendar" });

  await user.press(await findButton("Choose calendars to show"));
  await user.press(await screen.findByRole("checkbox", { name: "Work, iCloud" }));
  await user.press(screen.getByRole("button", { name: "Back" }));
  await user.press(await screen.findByRole("tab", { name: "Events" }));

  expect(await screen.findByText("Offsite")).toBeOnTheScreen();
});
