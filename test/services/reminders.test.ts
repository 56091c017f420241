import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import { createEntityChange } from "../../src/domain/newEntities";
import { deleteEntity, updateEntity, writeChanges } from "../../src/services/commands/entityCommands";
import { completeTask } from "../../src/services/commands/taskCompletion";
import { rescheduleTask } from "../../src/services/commands/taskEdits";
import { createRuntime } from "../../src/services/createRuntime";
import { createTestAdapters, TODAY } from "../support/createTestAdapters";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";

const TOMORROW = "2027-01-14";

function createPermittedDevice() {
  const adapters = createTestAdapters();
  adapters.notifications.setState({ permission: "granted" });
  return createTestDevice(adapters);
}

async function getScheduled({ runtime, adapters }: TestDevice) {
  await runtime.reconcile();
  return adapters.notifications.getState().scheduled;
}

async function getFireTimes(device: TestDevice) {
  return (await getScheduled(device)).map(({ fireAt }) => fireAt);
}

/** Adds a task due at 11:00, advances to that time, and returns its response for `action`. */
async function fireReminder(device: TestDevice, action, fields = {}) {
  const taskId = await device.add("task", {
    title: "Call the bank",
    dueDate: TODAY,
    dueTime: "11:00",
    ...fields,
  });
  const [{ id, target }] = await getScheduled(device);
  device.adapters.clock.advanceMinutes(60);
  device.adapters.notifications.deliverDue();
  return { taskId, response: { notificationId: id, target, action } };
}

describe("scheduling", () => {
  test.each([
    ["a timed task reminds at its time", { dueDate: TOMORROW, dueTime: "15:30" }, [`${TOMORROW}T15:30`]],
    ["an untimed task reminds at 09:00", { dueDate: TOMORROW }, [`${TOMORROW}T09:00`]],
    ["an undated task has no reminder", {}, []],
    ["a time already past schedules nothing", { dueDate: TODAY, dueTime: "08:00" }, []],
  ])("%s", async (_name, fields, expectedTimes) => {
    const device = await createPermittedDevice();
    await device.add("task", { title: "Call the bank", ...fields });

    expect(await getFireTimes(device)).toEqual(expectedTimes.map((time) => new Date(time)));
  });

  test("a timed event reminds 30 minutes ahead", async () => {
    const device = await createPermittedDevice();
    await device.add("event", {
      title: "Dentist",
      schedule: { ...createAllDaySchedule(TOMORROW), startTime: "15:00" },
    });

    expect(await getFireTimes(device)).toEqual([new Date(`${TOMORROW}T14:30`)]);
  });

  test("an all-day event has no reminder", async () => {
    const device = await createPermittedDevice();
    await device.add("event", { title: "Trip", schedule: createAllDaySchedule(TOMORROW) });

    expect(await getScheduled(device)).toEqual([]);
  });

  test.each([
    ["completing", completeTask],
    ["deleting", (taskId) => deleteEntity("task", taskId)],
  ])("%s a task cancels its reminder", async (_name, createCommand) => {
    const device = await createPermittedDevice();
    const taskId = await device.add("task", { title: "Call the bank", dueDate: TOMORROW });
    await getScheduled(device);

    await device.runtime.executeCommand(createCommand(taskId));

    expect(await getScheduled(device)).toEqual([]);
  });

  test("moving a task moves its reminder", async () => {
    const device = await createPermittedDevice();
    const taskId = await device.add("task", { title: "Call the bank", dueDate: TOMORROW, dueTime: "08:00" });
    await getScheduled(device);

    await device.runtime.executeCommand(rescheduleTask(taskId, { dueDate: "2027-01-20" }));

    expect(await getFireTimes(device)).toEqual([new Date("2027-01-20T08:00")]);
  });

  test("renaming a task renames its reminder", async () => {
    const device = await createPermittedDevice();
    const taskId = await device.add("task", { title: "Call the bank", dueDate: TOMORROW });
    await getScheduled(device);

    await device.runtime.executeCommand(updateEntity("task", taskId, { title: "Visit the bank" }));

    expect(await getScheduled(device)).toMatchObject([{ title: "Visit the bank" }]);
  });

  test("a reminder that is due but not delivered yet is kept", async () => {
    const device = await createPermittedDevice();
    await device.add("task", { title: "Call the bank", dueDate: TODAY, dueTime: "10:05" });
    await getScheduled(device);

    device.adapters.clock.advanceMinutes(6);

    expect(await getScheduled(device)).toHaveLength(1);
  });
});

describe("with more reminders than iOS holds", () => {
  async function createDeviceWithTaskPerMinute() {
    const device = await createPermittedDevice();
    const changes = Array.from({ length: 100 }, (_, index) => {
      const dueTime = `${11 + Math.floor(index / 60)}:${String(index % 60).padStart(2, "0")}`;
      return createEntityChange(
        "task",
        `task-${index}`,
        { title: `Task ${index}`, dueDate: TODAY, dueTime },
        new Date(),
      );
    });
    await device.runtime.executeCommand(writeChanges(changes.reverse()));
    return device;
  }

  test("the nearest 60 are scheduled", async () => {
    const titles = (await getScheduled(await createDeviceWithTaskPerMinute())).map(({ title }) => title);

    expect(titles).toEqual(Array.from({ length: 60 }, (_, index) => `Task ${index}`));
  });

  test("delivered ones are replaced by the next", async () => {
    const device = await createDeviceWithTaskPerMinute();
    await getScheduled(device);
    device.adapters.clock.advanceMinutes(69);
    device.adapters.notifications.deliverDue();

    expect((await getScheduled(device)).at(-1)).toMatchObject({ title: "Task 69" });
  });
});

describe("actions", () => {
  test("Done completes the task", async () => {
    const device = await createPermittedDevice();
    const { taskId, response } = await fireReminder(device, "complete");

    await device.runtime.reminders.handleResponse(response);

    expect(await device.get("task", taskId)).toMatchObject({ status: "done" });
  });

  test("a snooze survives a restart", async () => {
    const device = await createPermittedDevice();
    await device.runtime.reminders.handleResponse((await fireReminder(device, "snooze")).response);
    await device.runtime.reconcile();
    device.runtime.stop();
    device.adapters.notifications.setState({ scheduled: [] });

    expect(await getFireTimes(await createTestDevice(device.adapters))).toEqual([new Date(`${TODAY}T12:00`)]);
  });

  test("a response delivered three times applies once", async () => {
    const device = await createPermittedDevice();
    const { response } = await fireReminder(device, "snooze");

    for (let deliveryCount = 0; deliveryCount < 3; deliveryCount += 1) {
      await device.runtime.reminders.handleResponse(response);
      device.adapters.clock.advanceMinutes(10);
    }

    expect(await getFireTimes(device)).toEqual([new Date(`${TODAY}T12:00`)]);
  });

  test("a snooze is scheduled by a runtime that no screen has started", async () => {
    const device = await createPermittedDevice();
    await fireReminder(device, "snooze");
    device.runtime.stop();
    const { notifications } = device.adapters;
    const headlessRuntime = createRuntime(device.adapters);

    await notifications.respond(notifications.getState().presented[0], "snooze");

    expect(notifications.getState().scheduled).toMatchObject([{ fireAt: new Date(`${TODAY}T12:00`) }]);
    headlessRuntime.stop();
  });

  test("moving a task to a later day dismisses its shown reminder", async () => {
    const device = await createPermittedDevice();
    const { taskId } = await fireReminder(device, "open");

    await device.runtime.executeCommand(rescheduleTask(taskId, { dueDate: TOMORROW }));
    await device.runtime.reconcile();

    expect(device.adapters.notifications.getState().presented).toEqual([]);
  });

  test("renaming a task leaves its shown reminder", async () => {
    const device = await createPermittedDevice();
    const { taskId } = await fireReminder(device, "open");

    await device.runtime.executeCommand(updateEntity("task", taskId, { title: "Call the vet" }));
    await device.runtime.reconcile();

    expect(device.adapters.notifications.getState().presented).toHaveLength(1);
  });

  test("completing a task in the app dismisses its shown reminder", async () => {
    const device = await createPermittedDevice();
    const { taskId } = await fireReminder(device, "open");

    await device.runtime.executeCommand(completeTask(taskId));
    await device.runtime.reconcile();

    expect(device.adapters.notifications.getState().presented).toEqual([]);
  });
});

describe("permission", () => {
  test("it is not requested at launch or for an undated task", async () => {
    const device = await createTestDevice();
    await device.add("task", { title: "Call the bank" });
    await device.runtime.reconcile();

    expect(await device.adapters.notifications.getPermission()).toBe("undetermined");
  });

  test("it is requested once, for the first dated task", async () => {
    const device = await createTestDevice();
    const requestPermission = jest.spyOn(device.adapters.notifications, "requestPermission");

    await device.add("task", { title: "Call the bank", dueDate: TOMORROW });
    await device.add("task", { title: "Pay rent", dueDate: TOMORROW });
    await device.runtime.reconcile();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
