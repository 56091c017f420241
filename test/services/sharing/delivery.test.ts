import {
  HEARTBEAT_INTERVAL_MS,
  POLL_INTERVAL_MS,
  REQUEST_TIMEOUT_MS,
} from "../../../src/domain/sharing/limits";
import { updateEntity } from "../../../src/services/commands/entityCommands";
import { completeTask } from "../../../src/services/commands/taskCompletion";
import { BURST_INTERVAL_MS } from "../../../src/services/sharing/activityNotifier";
import { createHousehold, createSharingDevice, waitUntil } from "../../sharing/sharingDevices";

let alex, jo, milkId, sharedId, server, syncAll;

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ["nextTick", "setImmediate", "queueMicrotask", "setInterval", "clearInterval"],
  }),
);
afterEach(() => jest.useRealTimers());

async function setUp(options) {
  ({ alex, jo, milkId, sharedId, server, syncAll } = await createHousehold(options));
  if (options?.allowsStreams)
    await waitUntil(() => alex.link.openStreams.size + jo.link.openStreams.size === 2);
  await syncAll();
}

const addTask = (device, title) => device.add("task", { title, listId: device.listId });
const waitForTask = (device, title) =>
  waitUntil(async () => (await device.getTitles(device.listId)).includes(title));

describe("the outbox", () => {
  beforeEach(() => setUp());

  test("survives a restart", async () => {
    alex.link.isOffline = true;
    await addTask(alex, "Eggs");
    await alex.sync();
    expect(await alex.getSummary()).toMatchObject({ status: "offline", queuedCount: 1 });
    alex.runtime.stop();

    alex.link.isOffline = false;
    const restarted = await createSharingDevice(server, { adapters: alex.adapters });
    await restarted.runtime.reconcile();
    await jo.sync();
    expect(await jo.getTitles(jo.listId)).toEqual(["Eggs", "Milk"]);
  });

  test("keeps a change that a Wi-Fi login page answered", async () => {
    alex.link.intercept = async () => ({ status: 200, body: "<html>", retryAfterMs: 0 });
    await addTask(alex, "Eggs");
    await alex.sync();
    expect(await alex.getSummary()).toMatchObject({ status: "offline", queuedCount: 1 });
  });

  test("sets a rejected change aside, sends those behind it, and says which", async () => {
    alex.link.isOffline = true;
    await alex.run(updateEntity("task", milkId, { notes: "a".repeat(20_001) }));
    await addTask(alex, "Eggs");
    await syncAll();
    expect(await jo.getTitles(jo.listId)).toEqual(["Eggs", "Milk"]);
    expect(await alex.getSummary()).toMatchObject({ queuedCount: 0, rejectedTitles: ["Milk"] });
    expect((await alex.get("task", milkId)).notes).toHaveLength(20_001);
  });

  test("sends a rejected task once an edit has removed the cause", async () => {
    const taskId = await alex.add("task", { title: "Eggs", notes: "a".repeat(20_001), listId: alex.listId });
    await alex.sync();
    await alex.run(updateEntity("task", taskId, { notes: "A dozen" }));
    await syncAll();
    expect(await jo.get("task", taskId)).toMatchObject({ title: "Eggs", notes: "A dozen" });
    expect((await alex.getSummary()).rejectedTitles).toEqual([]);
  });

  test("splits a batch that a proxy finds too large", async () => {
    alex.link.isOffline = true;
    for (const title of ["Eggs", "Jam", "Tea"]) await addTask(alex, title);
    alex.link.intercept = async (request, deliver) =>
      request.body?.changes.length > 1 ? { status: 413, body: "", retryAfterMs: 0 } : deliver(request);
    await syncAll();
    expect(await jo.getTitles(jo.listId)).toEqual(["Eggs", "Jam", "Milk", "Tea"]);
  });
});

describe("retrying", () => {
  beforeEach(() => setUp());

  async function recordRetryTimes(response, durationMs) {
    const startTime = Date.now();
    const times = [];
    jo.link.intercept = async () => {
      times.push(Date.now() - startTime);
      return response;
    };
    await jo.actions.syncShare(sharedId);
    await jest.advanceTimersByTimeAsync(durationMs);
    return times;
  }

  test("backs off from 1 s to the poll interval", async () => {
    const times = await recordRetryTimes({ status: 503, body: "", retryAfterMs: 0 }, 60_000);
    [1_000, 2_000, 4_000, 8_000, 15_000, 15_000].forEach((maxDelayMs, index) => {
      expect(times[index + 1] - times[index]).toBeLessThanOrEqual(maxDelayMs);
      expect(times[index + 1] - times[index]).toBeGreaterThanOrEqual(maxDelayMs * 0.74);
    });
  });

  test("waits for Retry-After", async () => {
    expect(await recordRetryTimes({ status: 429, body: "", retryAfterMs: 40_000 }, 60_000)).toEqual([
      0, 40_000,
    ]);
  });
});

describe("with a stream", () => {
  beforeEach(() => setUp({ allowsStreams: true }));

  const getPresented = (device) => device.adapters.notifications.getState().presented;

  async function finishBurst() {
    await syncAll();
    await jest.advanceTimersByTimeAsync(BURST_INTERVAL_MS);
  }

  test("a change arrives with no timer running", async () => {
    await addTask(alex, "Eggs");
    await waitForTask(jo, "Eggs");
    expect(await jo.getTitles(jo.listId)).toEqual(["Eggs", "Milk"]);
  });

  test("nothing is polled", async () => {
    jo.link.requests.length = 0;
    await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);
    expect(jo.link.requests).toEqual([]);
  });

  test("after it drops, changes arrive by polling every 15 s", async () => {
    jo.link.allowsStreams = false;
    jo.link.dropStreams();
    await jo.sync();
    await addTask(alex, "Eggs");
    await alex.sync();
    jo.link.requests.length = 0;
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS - 1);
    expect(jo.link.requests).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    await waitForTask(jo, "Eggs");
  });

  test("a stream with no heartbeat counts as dropped", async () => {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS);
    expect(jo.link.openStreams.size).toBe(0);
  });

  test("a removed member learns of it within a second", async () => {
    await alex.actions.removeMember(sharedId, (await jo.getSummary()).membership.memberId);
    await waitUntil(() => jo.link.openStreams.size === 0);
    await jest.advanceTimersByTimeAsync(1_000);
    await waitUntil(async () => (await jo.getSummary()).status === "revoked");
    expect(await jo.getTitles(jo.listId)).toEqual(["Milk"]);
  });

  test("a change notifies the other member and not its author", async () => {
    await alex.run(completeTask(milkId));
    await finishBurst();
    expect(getPresented(jo)).toMatchObject([
      {
        title: "Groceries",
        body: "Alex ticked off “Milk”",
        target: { entityType: "list", entityId: jo.listId },
      },
    ]);
    expect(getPresented(alex)).toEqual([]);
  });

  test("a burst of changes makes one notification", async () => {
    const present = jest.spyOn(jo.adapters.notifications, "present");
    for (const title of ["Eggs", "Jam", "Tea"]) {
      await addTask(alex, title);
      await syncAll();
      await jest.advanceTimersByTimeAsync(BURST_INTERVAL_MS / 2);
    }
    await finishBurst();
    expect(present.mock.calls).toMatchObject([[{ body: "Alex added “Eggs”, “Jam” and “Tea”" }]]);
  });

  test("joining notifies of nothing that was already on the list", async () => {
    await finishBurst();
    expect(getPresented(jo)).toEqual([]);
  });

  test("with the toggle off, the server has the flag and nothing is shown", async () => {
    await jo.actions.setNotify(false);
    await syncAll();
    await addTask(alex, "Eggs");
    await finishBurst();
    await syncAll();
    expect((await jo.getSummary()).membership.notify).toBe(false);
    expect(getPresented(jo)).toEqual([]);
  });

  test("a closed app catches up and notifies from the background task", async () => {
    expect(jo.adapters.sharing.isBackgroundSyncEnabled).toBe(true);
    jo.runtime.stop();
    await addTask(alex, "Eggs");
    await alex.sync();
    await (await createSharingDevice(server, { adapters: jo.adapters })).runtime.sharing.catchUp();
    expect(getPresented(jo)).toMatchObject([{ body: "Alex added “Eggs”" }]);
  });
});
