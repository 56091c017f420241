import { createAllDaySchedule } from "../../../src/domain/events/eventSchedule";
import { TODAY } from "../../support/createTestAdapters";
import { createTestDevice } from "../../support/createTestDevice";

async function getAnswer({ runtime, adapters }, date = TODAY) {
  await runtime.reconcile();
  return adapters.system.getState().answers[date].replace(/\s/g, " ");
}

test("an empty day has nothing due", async () => {
  expect(await getAnswer(await createTestDevice())).toBe("Nothing is due today.");
});

test("the answer names the tasks and events with their times", async () => {
  const device = await createTestDevice();
  await device.add("task", { title: "Send the lease", dueDate: "2027-01-12", dueTime: "09:00" });
  await device.add("task", { title: "Call the dentist", dueDate: TODAY, dueTime: "15:00" });
  await device.add("event", {
    title: "Recital",
    schedule: { ...createAllDaySchedule(TODAY), startTime: "18:30" },
  });

  expect(await getAnswer(device)).toBe(
    "You have 2 tasks today: Send the lease and Call the dentist at 3:00 PM. You have 1 event: Recital at 6:30 PM.",
  );
});

test("past five tasks the rest are counted", async () => {
  const device = await createTestDevice();
  for (const title of "ABCDEFG") await device.add("task", { title, dueDate: TODAY });

  expect(await getAnswer(device)).toBe("You have 7 tasks today: A, B, C, D, E and 2 more.");
});

test("a later day's answer is ready, with a birthday from an earlier year", async () => {
  const device = await createTestDevice();
  await device.runtime.reconcile();

  await device.add("event", {
    title: "Mia’s birthday",
    kind: "birthday",
    schedule: createAllDaySchedule("2019-01-16"),
  });

  expect(await getAnswer(device, "2027-01-16")).toBe(
    "No tasks are due today. You have 1 event: Mia’s birthday.",
  );
});
