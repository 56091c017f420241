import fc from "fast-check";

import { INBOX_ID } from "../../../src/domain/newEntities";
import { createEntity, deleteEntity, updateEntity } from "../../../src/services/commands/entityCommands";
import { completeTask } from "../../../src/services/commands/taskCompletion";
import { moveTask } from "../../../src/services/commands/taskEdits";
import { undoCommand } from "../../../src/services/commands/undoCommand";
import { createSharingDevice, startSharingServer } from "../../sharing/sharingDevices";

const SEED = 20270113;
const RUN_COUNT = 40;
// Each run starts a server and three devices.
jest.setTimeout(RUN_COUNT * 20_000);

const MINUTES_PER_YEAR = 365 * 24 * 60;

const pick = (items, index) => items[index % items.length];

/** Each edit returns a command, or nothing when the device has no task that it applies to. */
const EDITS = {
  add: ({ newId, text, listId }) => createEntity("task", newId, { title: text, listId }),
  rename: ({ task, text }) => task && updateEntity("task", task.id, { title: text }),
  annotate: ({ task, text }) => task && updateEntity("task", task.id, { notes: text }),
  complete: ({ task }) => task && completeTask(task.id),
};
const STRUCTURAL_EDITS = {
  ...EDITS,
  addSubtask: ({ task, newId, text, listId }) =>
    task?.parentTaskId === null &&
    createEntity("task", newId, { title: text, listId, parentTaskId: task.id }),
  repeat: ({ task }) =>
    task?.parentTaskId === null &&
    updateEntity("task", task.id, {
      dueDate: "2027-01-13",
      repeatRule: { frequency: "daily", anchorDate: "2027-01-13" },
    }),
  delete: ({ task }) => task && deleteEntity("task", task.id),
  moveOut: ({ task }) => task && moveTask(task.id, INBOX_ID),
  moveIn: ({ privateTask, listId }) => privateTask && moveTask(privateTask.id, listId),
  undo: ({ undoChanges }) => undoCommand(undoChanges),
};

function createScenarios(edits) {
  const fault = fc.constantFrom("none", "none", "dropRequest", "dropResponse", "repeat", "delay");
  const step = fc.record({
    deviceIndex: fc.nat(2),
    action: fc.constantFrom(...Object.keys(edits), "sync", "toggleOffline", "tick"),
    taskIndex: fc.nat(3),
  });
  return fc.record({
    skewMinutes: fc.array(fc.integer({ min: -MINUTES_PER_YEAR, max: MINUTES_PER_YEAR }), {
      minLength: 3,
      maxLength: 3,
    }),
    faults: fc.array(fault, { maxLength: 80, size: "max" }),
    steps: fc.array(step, { minLength: 1, maxLength: 60, size: "max" }),
  });
}

/** Gives each request the next of `faults`. A delayed request times out, and arrives after everything else. */
function createFaultyNetwork(faults) {
  const remainingFaults = [...faults];
  const delayedDeliveries = [];
  const acknowledgedChanges = [];
  async function intercept(request, deliver) {
    const fault = remainingFaults.shift();
    if (fault === "delay") delayedDeliveries.unshift(() => deliver(request));
    if (fault === "delay" || fault === "dropRequest") throw new Error("No response.");
    if (fault === "repeat") await deliver(request);
    const response = await deliver(request);
    if (fault === "dropResponse") throw new Error("No response.");
    if (response.status === 204) acknowledgedChanges.push(...request.body.changes);
    return response;
  }
  async function recover() {
    remainingFaults.length = 0;
    for (const deliver of delayedDeliveries) await deliver();
  }
  return { intercept, recover, acknowledgedChanges };
}

async function createDevices(server) {
  const devices = await Promise.all([0, 1, 2].map(() => createSharingDevice(server)));
  const [owner, ...members] = devices;
  owner.listId = await owner.add("list", { name: "Groceries", sortIndex: 0 });
  for (const title of ["Milk", "Eggs"]) await owner.add("task", { title, listId: owner.listId });
  const invite = await owner.share(owner.listId);
  for (const member of members) member.listId = await member.join(invite);
  return devices;
}

const getTasks = async (device, listId = device.listId) =>
  (await device.getAll("task")).filter((task) => task.listId === listId);

async function runStep(device, { action, taskIndex }, text) {
  if (action === "toggleOffline") device.link.isOffline = !device.link.isOffline;
  else if (action === "tick") device.adapters.clock.advanceMinutes(1);
  else if (action === "sync") await device.sync();
  else {
    const command = STRUCTURAL_EDITS[action]({
      text,
      listId: device.listId,
      newId: device.adapters.createId(),
      task: pick(await getTasks(device), taskIndex),
      privateTask: pick(await getTasks(device, INBOX_ID), taskIndex),
      undoChanges: device.undoChanges ?? [],
    });
    if (command) device.undoChanges = await device.run(command);
    await device.runtime.reconcile();
  }
}

/** Returns each device's tasks once the network has recovered, and the changes that the server acknowledged. */
async function runScenario({ skewMinutes, faults, steps }) {
  const devices = await createDevices(await startSharingServer());
  const network = createFaultyNetwork(faults);
  devices.forEach((device, index) => {
    device.adapters.clock.advanceMinutes(skewMinutes[index]);
    device.link.intercept = network.intercept;
  });
  for (const [index, step] of steps.entries())
    await runStep(devices[step.deviceIndex], step, `Edit ${index}`);

  await network.recover();
  for (const device of [...devices, ...devices]) {
    device.link.isOffline = false;
    await device.sync();
  }
  for (const device of devices) {
    expect(await device.getSummary()).toMatchObject({ status: "upToDate", rejectedTitles: [] });
    expect(device.adapters.loggedErrors).toEqual([]);
    device.runtime.stop();
  }
  return { taskLists: await Promise.all(devices.map((device) => getTasks(device))), ...network };
}

/** Leaves out ids, which may differ between devices. */
function describeTasks(tasks) {
  const describeTask = ({ title, notes, status, dueDate, createdAt, parentTaskId }) => [
    ...[title, notes, status, dueDate, createdAt],
    parentTaskId && tasks.find(({ id }) => id === parentTaskId).title,
  ];
  return tasks.map((task) => JSON.stringify(describeTask(task))).sort();
}

function getLatestValues(changes) {
  const writes = changes.flatMap(({ entityId, fields, timestamps }) =>
    Object.keys(fields).map((name) => ({ entityId, name, value: fields[name], timestamp: timestamps[name] })),
  );
  writes.sort((left, right) => (left.timestamp < right.timestamp ? -1 : 1));
  return [...new Map(writes.map((write) => [`${write.entityId}/${write.name}`, write])).values()];
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] }));
afterEach(() => jest.useRealTimers());

test("three devices hold the latest acknowledged value of every field", async () => {
  const property = fc.asyncProperty(createScenarios(EDITS), async (scenario) => {
    const { taskLists, acknowledgedChanges } = await runScenario(scenario);
    const addCount = scenario.steps.filter(({ action }) => action === "add").length;
    for (const tasks of taskLists) {
      expect(tasks).toHaveLength(2 + addCount);
      for (const { entityId, name, value } of getLatestValues(acknowledgedChanges)) {
        expect(tasks.find(({ id }) => id === entityId)[name]).toEqual(value);
      }
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});

test("three devices converge through subtasks, repeats, deletions, moves and undo", async () => {
  const property = fc.asyncProperty(createScenarios(STRUCTURAL_EDITS), async (scenario) => {
    const [first, ...others] = (await runScenario(scenario)).taskLists.map(describeTasks);
    expect(others).toEqual([first, first]);
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
