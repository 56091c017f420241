import { deleteEntity } from "../../../src/services/commands/entityCommands";
import { reopenTask } from "../../../src/services/commands/taskCompletion";
import { TODAY } from "../../support/createTestAdapters";
import { createTestDevice } from "../../support/createTestDevice";
import { createToggle, getWidgetDays } from "../../system/widgetSupport";

const DAY_MINUTES = 24 * 60;

const getTitles = (day) => day.tasks.map((task) => task.title);

async function createDeviceWithTask(fields = {}) {
  const device = await createTestDevice();
  const taskId = await device.add("task", { title: "Water the plants", dueDate: TODAY, ...fields });
  return { device, taskId };
}

describe("content", () => {
  test("today has the overdue and due tasks, oldest first", async () => {
    const device = await createTestDevice();
    await device.add("task", { title: "Call the dentist", dueDate: TODAY, dueTime: "15:00" });
    await device.add("task", { title: "Send the lease", dueDate: "2027-01-12" });
    await device.add("task", { title: "Book the van", dueDate: "2027-01-14" });
    await device.add("task", { title: "Learn Portuguese" });

    const [today] = await getWidgetDays(device);

    expect(today.tasks).toMatchObject([
      { title: "Send the lease", dueLabel: "From yesterday", isOverdue: true },
      { title: "Call the dentist", dueLabel: expect.stringMatching(/^3:00\sPM$/), isOverdue: false },
    ]);
  });

  test("the next day is prepared, and starts at local midnight", async () => {
    const { device } = await createDeviceWithTask();
    await device.add("task", { title: "Book the van", dueDate: "2027-01-14" });

    const [, tomorrow] = await getWidgetDays(device);

    expect(tomorrow).toMatchObject({
      startsAtMs: new Date("2027-01-14T00:00").getTime(),
      dateLabel: "Thu, Jan 14",
      tasks: [{ title: "Water the plants", dueLabel: "From yesterday" }, { title: "Book the van" }],
    });
  });

  test("after midnight the first day is the new one", async () => {
    const { device } = await createDeviceWithTask();
    await getWidgetDays(device);

    device.adapters.clock.advanceMinutes(DAY_MINUTES);

    expect((await getWidgetDays(device))[0].dateLabel).toBe("Thu, Jan 14");
  });

  test("a completed task stays until midnight", async () => {
    const { device } = await createDeviceWithTask();
    await device.runtime.system.handleWidgetToggles([await createToggle(device, "Water the plants")]);

    const [today, tomorrow] = await getWidgetDays(device);

    expect(today).toMatchObject({ openTaskCount: 0, tasks: [{ isDone: true }] });
    expect(tomorrow.tasks).toEqual([]);
  });

  test("a deleted task leaves the widget", async () => {
    const { device, taskId } = await createDeviceWithTask();
    await getWidgetDays(device);

    await device.runtime.executeCommand(deleteEntity("task", taskId));

    expect(getTitles((await getWidgetDays(device))[0])).toEqual([]);
  });

  test("the count stops at 99", async () => {
    const device = await createTestDevice();
    for (let index = 0; index < 100; index += 1)
      await device.add("task", { title: `Task ${index}`, dueDate: TODAY });

    expect((await getWidgetDays(device))[0]).toMatchObject({ openTaskCount: 99, isCountCapped: true });
  });
});

describe("redrawing", () => {
  test("an edit that the widget does not show redraws nothing", async () => {
    const { device } = await createDeviceWithTask();
    const days = await getWidgetDays(device);

    await device.add("task", { title: "Learn Portuguese" });

    expect(await getWidgetDays(device)).toBe(days);
  });

  test("a widget that was just added is drawn although nothing changed", async () => {
    const { device } = await createDeviceWithTask();
    const days = await getWidgetDays(device);

    await device.runtime.system.handleWidgetToggles([]);

    expect(await getWidgetDays(device)).not.toBe(days);
  });

  test("a failed redraw is tried again", async () => {
    const device = await createTestDevice();
    await device.runtime.reconcile();
    jest
      .spyOn(device.adapters.system.widgets, "showDays")
      .mockRejectedValueOnce(new Error("No widget host."));

    await device.add("task", { title: "Water the plants", dueDate: TODAY });
    await device.runtime.reconcile();

    expect(getTitles((await getWidgetDays(device))[0])).toEqual(["Water the plants"]);
  });
});

describe("checking off", () => {
  test("a tap that the widget recorded while the app was closed applies at launch", async () => {
    const { device, taskId } = await createDeviceWithTask();
    const toggle = await createToggle(device, "Water the plants");
    device.runtime.stop();
    device.adapters.system.setState({ pendingToggles: [toggle] });

    const restartedDevice = await createTestDevice(device.adapters);
    await restartedDevice.runtime.reconcile();

    expect((await restartedDevice.get("task", taskId)).status).toBe("done");
  });

  test("a tap that is delivered again does not undo a reopening", async () => {
    const { device, taskId } = await createDeviceWithTask();
    const toggle = await createToggle(device, "Water the plants");
    await device.runtime.system.handleWidgetToggles([toggle]);
    await device.runtime.executeCommand(reopenTask(taskId));

    await device.runtime.system.handleWidgetToggles([toggle]);

    expect((await device.get("task", taskId)).status).toBe("open");
  });

  test("each new tap reverses the one before", async () => {
    const { device, taskId } = await createDeviceWithTask();
    const statuses = [];

    for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
      await device.runtime.system.handleWidgetToggles([await createToggle(device, "Water the plants")]);
      statuses.push((await device.get("task", taskId)).status);
    }

    expect(statuses).toEqual(["done", "open", "done"]);
  });

  test("a repeat continues from the day of the tap, not the day that it is applied", async () => {
    const { device } = await createDeviceWithTask({ repeatRule: { frequency: "daily", anchorDate: TODAY } });
    const toggle = await createToggle(device, "Water the plants");
    device.adapters.clock.advanceMinutes(2 * DAY_MINUTES);

    await device.runtime.system.handleWidgetToggles([toggle]);

    expect(await device.getAll("task")).toMatchObject([
      { status: "done" },
      { status: "open", dueDate: "2027-01-14" },
    ]);
  });

  test("a task that has gained an open subtask is not completed", async () => {
    const { device, taskId } = await createDeviceWithTask();
    const toggle = await createToggle(device, "Water the plants");
    await device.add("task", { title: "The ferns", parentTaskId: taskId });

    await device.runtime.system.handleWidgetToggles([toggle]);

    expect((await getWidgetDays(device))[0].tasks).toMatchObject([{ isDone: false, hasOpenSubtasks: true }]);
  });

  test("a tap stays pending while it cannot be saved", async () => {
    const { device } = await createDeviceWithTask();
    const toggle = await createToggle(device, "Water the plants");
    device.adapters.system.setState({ pendingToggles: [toggle] });
    await device.adapters.connection.runScript("PRAGMA query_only = ON");

    await device.runtime.reconcile();

    expect(device.adapters.system.getState().pendingToggles).toEqual([toggle]);
  });
});
