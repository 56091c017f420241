import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { addEntity, openApp } from "../support/browser";
import { saveScreenshots, tapButton, test } from "../support/screenshots";

const LONG_TEXT =
  "Meet the letting agent and the landlord’s surveyor about the damp in the back bedroom before the inventory";

test("events, empty and new", async ({ page }) => {
  await openApp(page, { path: "events" });
  await page.getByText("Nothing coming up").waitFor();
  await saveScreenshots(page, "events-empty");

  await tapButton(page, "Past events");
  await page.getByText("No past events").waitFor();
  await saveScreenshots(page, "events-past-empty");

  await tapButton(page, "New event");
  await tapButton(page, "Save");
  await page.getByText("Add a title.").waitFor();
  await saveScreenshots(page, "event-new-invalid");

  await page.getByRole("radio", { name: "Birthday" }).tap();
  await tapButton(page, "Back");
  await page.getByText("Discard this event?").waitFor();
  await saveScreenshots(page, "event-new-discard");
});

test("events, filled", async ({ page }) => {
  await openApp(page, { path: "events", profile: "sample" });
  const schedule = createAllDaySchedule("2027-01-10", "2027-01-24");
  await addEntity(page, "event", { title: "Goa", kind: "vacation", person: "Priya", schedule });
  await addEntity(page, "event", { title: LONG_TEXT, schedule: createAllDaySchedule("2026-12-18") });
  await page.getByText("Priya").waitFor();
  await saveScreenshots(page, "events-filled");

  await tapButton(page, /^Parents’ evening/);
  await page.getByRole("textbox", { name: "Event title" }).waitFor();
  await saveScreenshots(page, "event-timed");

  await tapButton(page, "Back");
  await tapButton(page, "Past events");
  await page.getByText(LONG_TEXT).waitFor();
  await saveScreenshots(page, "events-past");
});

test("notes, empty and new", async ({ page }) => {
  await openApp(page, { path: "notes" });
  await page.getByText("A blank page").waitFor();
  await saveScreenshots(page, "notes-empty");

  await tapButton(page, "New note");
  await page.getByRole("textbox", { name: "Title" }).blur();
  await saveScreenshots(page, "note-new");

  await tapButton(page, "Convert");
  await page.getByText("Nothing to convert yet").waitFor();
  await saveScreenshots(page, "note-convert-nothing");
});

test("notes, filled", async ({ page }) => {
  await openApp(page, { path: "notes", profile: "sample" });
  await addEntity(page, "note", { title: LONG_TEXT });
  await page.getByText(LONG_TEXT).waitFor();
  await saveScreenshots(page, "notes-filled");

  await tapButton(page, /^Lisbon ideas/);
  await page.getByRole("heading", { name: "To see" }).waitFor();
  await saveScreenshots(page, "note-filled", [390, 320, 1440]);

  await tapButton(page, "Convert");
  await page.getByText("Convert note").waitFor();
  await saveScreenshots(page, "note-convert");
});

test("questions, empty", async ({ page }) => {
  await openApp(page, { path: "questions" });
  await page.getByText("No open questions").waitFor();
  await saveScreenshots(page, "questions-empty");

  await page.getByRole("tab", { name: "Archive" }).tap();
  await page.getByText("No answers yet").waitFor();
  await saveScreenshots(page, "archive-empty");
});

test("questions, filled", async ({ page }) => {
  await openApp(page, { path: "questions", profile: "sample" });
  await page.getByText("Does the lease allow pets?").waitFor();
  await saveScreenshots(page, "questions-filled");

  await tapButton(page, /^Does the lease allow pets/);
  await page.getByRole("textbox", { name: "Answer" }).fill("Ask for it in writing\nPay the pet deposit");
  await page.getByRole("switch", { name: "Create tasks from answer" }).tap();
  await saveScreenshots(page, "question-open");

  await tapButton(page, "Back");
  await page.getByRole("tab", { name: "Archive" }).tap();
  await page.getByText("How much notice do we give?").waitFor();
  await saveScreenshots(page, "archive-filled");

  await tapButton(page, /^How much notice/);
  await page.getByText("Reopen question").waitFor();
  await saveScreenshots(page, "question-answered");
});

test("search", async ({ page }) => {
  await openApp(page, { path: "search", profile: "sample" });
  await page.getByText("Find anything").waitFor();
  await saveScreenshots(page, "search-empty");

  await page.getByRole("searchbox").fill("lease");
  await page.getByRole("heading", { name: "Answers" }).waitFor();
  await saveScreenshots(page, "search-results", [390, 320, 1440]);

  await page.getByRole("searchbox").fill("zebra");
  await page.getByText("Nothing found").waitFor();
  await saveScreenshots(page, "search-nothing-found");
});
