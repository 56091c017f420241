import { ApiClient, createSharedPair, createTitleChange, waitForMessage } from "../../test/sharing/apiClient";
import { startServerProcess } from "../../test/sharing/serverProcess";
import { createTestDatabase, runQuery } from "../../test/sharing/testDatabase";

let database;
let servers;

async function startServer() {
  const server = await startServerProcess(database.url);
  servers.push(server);
  return server;
}

async function waitForHealthStatus(server, status) {
  const client = new ApiClient(server.url);
  while ((await client.send("GET", "/health")).status !== status) await new Promise(setImmediate);
}

beforeEach(async () => {
  database = await createTestDatabase();
  servers = [];
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop("SIGKILL")));
  await database.drop();
});

test("the server exits with a message when DATABASE_URL is unset", async () => {
  await expect(startServerProcess("")).rejects.toThrow(/code 1: .*DATABASE_URL is not set/);
});

test("the database holds a token's hash and never the token", async () => {
  const { owner } = await createSharedPair((await startServer()).url);
  const members = await runQuery(database.url, "SELECT * FROM members");
  expect(members[0].token_hash).toMatch(/^[0-9a-f]{64}$/);
  expect(JSON.stringify(members)).not.toContain(owner.token);
});

test("SIGTERM closes the streams and exits with code 0", async () => {
  const server = await startServer();
  const stream = await (await createSharedPair(server.url)).member.openStream();
  expect(await server.stop("SIGTERM")).toBe(0);
  expect(await stream.closeCode).not.toBe(1006);
});

test("killing the server during pushes and restarting it loses and repeats nothing", async () => {
  const server = await startServer();
  const { owner } = await createSharedPair(server.url);
  const changes = Array.from({ length: 300 }, (_, index) => createTitleChange(`Item ${index}`));
  const acknowledged = new Set();
  const pushUnacknowledged = (onAcknowledged) =>
    Promise.allSettled(
      changes
        .filter((change) => !acknowledged.has(change))
        .map(async (change) => {
          if ((await owner.push([change])).status === 204) acknowledged.add(change);
          onAcknowledged?.();
        }),
    );

  await pushUnacknowledged(() => acknowledged.size === 20 && void server.stop("SIGKILL"));
  expect(acknowledged.size).toBeLessThan(changes.length);

  owner.serverUrl = (await startServer()).url;
  expect(await owner.pullAll()).toEqual(expect.arrayContaining([...acknowledged]));

  await pushUnacknowledged();
  const stored = await owner.pullAll();
  expect(stored).toHaveLength(changes.length);
  expect(stored).toEqual(expect.arrayContaining(changes));
});

describe("two processes that start together on one database", () => {
  let owner;
  let member;
  let stream;

  beforeEach(async () => {
    const [first, second] = await Promise.all([startServer(), startServer()]);
    ({ owner, member } = await createSharedPair(first.url, second.url));
    stream = await member.openStream();
  });

  async function interruptDatabase() {
    await database.refuseConnections();
    await Promise.all(servers.map((server) => waitForHealthStatus(server, 503)));
    await database.allowConnections();
    await Promise.all(servers.map((server) => waitForHealthStatus(server, 200)));
  }

  test("deliver each other's changes", async () => {
    const change = createTitleChange("Milk");
    await owner.push([change]);
    await waitForMessage(stream, "notification");
    expect(await member.pullAll()).toEqual([change]);
  });

  test("close the stream of a member whom the other removed", async () => {
    await owner.send("DELETE", `/shares/${owner.sharedId}/members/${member.memberId}`);
    expect(await stream.closeCode).toBe(4403);
  });

  test("deliver each other's changes after the database connection drops and returns", async () => {
    await interruptDatabase();
    const change = createTitleChange("Milk");
    await owner.push([change]);
    await waitForMessage(stream, "notification");
    expect(await member.pullAll()).toEqual([change]);
  });

  test("tell their streams to pull after the database returns", async () => {
    stream.messages.length = 0;
    await interruptDatabase();
    await waitForMessage(stream, "changed");
    expect(stream.socket.readyState).toBe(stream.socket.OPEN);
  });

  test("answer 500, never 401 to 404, while the database is down", async () => {
    await database.refuseConnections();
    expect((await owner.push([createTitleChange("Milk")])).status).toBe(500);
  });
});
