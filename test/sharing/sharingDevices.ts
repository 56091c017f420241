import { TestLink } from "./testLink";
import { createTestServer, type TestServer } from "./testServer";
import { parseInvite } from "../../src/domain/sharing/invite";
import { createTestAdapters } from "../support/createTestAdapters";
import { createTestDevice } from "../support/createTestDevice";

const WAIT_TIMEOUT_SECONDS = 20;

const servers: TestServer[] = [];

afterEach(() => Promise.all(servers.splice(0).map(({ app }) => app.close())));

export async function startSharingServer(options = {}) {
  const server = await createTestServer(options);
  servers.push(server);
  await server.app.listen({ host: "127.0.0.1", port: 0 });
  return server;
}

/** Pass an earlier device's adapters to restart it. Without streams, it pulls only after a push or `sync`. */
export async function createSharingDevice(
  server: TestServer,
  { adapters = createTestAdapters(), allowsStreams = false } = {},
) {
  const link = (adapters.sharing.server ??= new TestLink(server.app.listeningOrigin)) as TestLink;
  link.allowsStreams = allowsStreams;
  const device = await createTestDevice(adapters);
  const { sharing, executeCommand } = device.runtime;

  const getSummaries = sharing.getSummaries;
  const getSummary = async (listId?: string) =>
    (await getSummaries()).find((summary) => !listId || summary.listId === listId);

  async function sync() {
    for (const { membership } of await getSummaries()) await sharing.actions.syncShare(membership.sharedId);
    await device.runtime.reconcile();
  }

  return {
    ...device,
    link,
    actions: sharing.actions,
    run: executeCommand,
    getSummary,
    sync,
    async getTitles(listId: string) {
      const tasks = await device.getAll("task");
      return tasks
        .filter((task) => task.listId === listId)
        .map(({ title }) => title)
        .sort();
    },
    /** Returns the invite. */
    async share(listId: string, displayName = "Alex") {
      await sharing.actions.shareList(listId, displayName);
      await sync();
      return parseInvite((await getSummary(listId)).inviteLink);
    },
    /** Returns the list's id on this device. */
    async join(invite, displayName = "Jo") {
      const listId = await sharing.actions.joinShare(invite, displayName);
      await sync();
      return listId;
    },
  };
}

/** Alex shares Groceries, which holds the task Milk, and Jo has joined it. */
export async function createHousehold({ allowsStreams = false, ...serverOptions } = {}) {
  const server = await startSharingServer(serverOptions);
  const alex = await createSharingDevice(server, { allowsStreams });
  const jo = await createSharingDevice(server, { allowsStreams });
  const alexListId = await alex.add("list", { name: "Groceries", color: "green", sortIndex: 0 });
  const milkId = await alex.add("task", { title: "Milk", listId: alexListId });
  const invite = await alex.share(alexListId);
  const joListId = await jo.join(invite);
  await alex.sync();
  return {
    server,
    invite,
    sharedId: invite.sharedId,
    milkId,
    alex: { ...alex, listId: alexListId },
    jo: { ...jo, listId: joListId },
    /** Brings both devices online and up to date. */
    async syncAll() {
      alex.link.isOffline = jo.link.isOffline = false;
      for (const device of [alex, jo, alex]) await device.sync();
    },
  };
}

/** Uses no timer, so that it works while timers are fake. */
export async function waitUntil(isSatisfied: () => unknown) {
  const deadline = process.uptime() + WAIT_TIMEOUT_SECONDS;
  while (!(await isSatisfied())) {
    if (process.uptime() > deadline)
      throw new Error(`The condition is false after ${WAIT_TIMEOUT_SECONDS} s.`);
    await new Promise((resolve) => setImmediate(resolve));
  }
}
