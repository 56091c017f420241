import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { findButton, pickDate } from "./screenTestSupport";
import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { TODAY } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";

const THIS_WEEK = createAllDaySchedule("2027-01-11", "2027-01-15");

describe("a new event", () => {
  test("is saved with its kind, person, dates and list", async () => {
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

  test("needs a title", async () => {
    const user = await renderApp(await createTestDevice(), { path: "new-event" });

    await user.press(await findButton("Save"));

    expect(await screen.findByText("Add a title.")).toBeOnTheScreen();
  });

  test("asks before Back discards what was typed", async () => {
    const user = await renderApp(await createTestDevice(), { path: "new-event" });
    fireEvent.changeText(await screen.findByLabelText("Event title"), "Berlin");

    await user.press(await findButton("Back"));

    expect(await screen.findByText("Discard this event?")).toBeOnTheScreen();
  });

  test("asks before Back discards a choice made without a title", async () => {
    const user = await renderApp(await createTestDevice(), { path: "new-event" });
    await user.press(await screen.findByRole("radio", { name: "Birthday" }));

    await user.press(await findButton("Back"));

    expect(await screen.findByText("Discard this event?")).toBeOnTheScreen();
  });

  test("starts today when its link has an impossible date", async () => {
    await renderApp(await createTestDevice(), { path: "new-event?date=2027-02-31" });

    expect(await findButton("Starts, Wed, Jan 13")).toBeOnTheScreen();
  });

  test("suggests an earlier name in the person field", async () => {
    const device = await createTestDevice();
    await device.add("event", { title: "Goa", person: "Zoë", schedule: THIS_WEEK });
    const user = await renderApp(device, { path: "new-event" });
    fireEvent.changeText(await screen.findByLabelText("Person"), "zoe");

    await user.press(await findButton("Zoë"));

    expect(screen.getByLabelText("Person")).toHaveDisplayValue("Zoë");
  });
});

describe("a stored event", () => {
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

  test("its menu deletes it", async () => {
    const device = await createTestDevice();
    const eventId = await device.add("event", { title: "Berlin", schedule: THIS_WEEK });
    const user = await renderApp(device, { path: `event/${eventId}` });

    await user.press(await findButton("Event options"));
    await user.press(await screen.findByLabelText("Delete event"));

    await findButton("Undo");
    expect(await device.getAll("event")).toEqual([]);
  });
});
