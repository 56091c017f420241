import { MAX_BODY_BYTES } from "../../src/domain/sharing/limits";
import { ApiClient, connectStream, createSharedPair, createTitleChange } from "../../test/sharing/apiClient";
import { createTestServer } from "../../test/sharing/testServer";
import { createLogger } from "../logger";
import { readSettings } from "../settings";

let server;

async function startServer(options) {
  server = await createTestServer(options);
  return server.app.listen({ host: "127.0.0.1", port: 0 });
}

afterEach(() => server.app.close());

describe("limits", () => {
  test("a body past the limit is refused with the limit", async () => {
    await startServer();
    const payload = { listName: "a".repeat(MAX_BODY_BYTES) };
    const response = await server.app.inject({ method: "POST", url: "/shares", payload });
    expect(response.statusCode).toBe(413);
    expect(response.json().message).toContain(`${MAX_BODY_BYTES} bytes`);
  });

  test("malformed JSON is refused", async () => {
    await startServer();
    const headers = { "content-type": "application/json" };
    const response = await server.app.inject({ method: "POST", url: "/shares", headers, payload: "{" });
    expect(response.json().code).toBe("invalid_request");
  });

  test("requests past the rate are refused with the limit and Retry-After", async () => {
    await startServer({ settings: readSettings({ REQUESTS_PER_MINUTE: "2" }) });
    await server.app.inject("/health");
    await server.app.inject("/health");
    const response = await server.app.inject("/health");
    expect(response.statusCode).toBe(429);
    expect(response.json().message).toContain("2 requests per minute");
    expect(response.headers).toHaveProperty("retry-after");
  });

  test("joining has a tighter rate than pulling", async () => {
    const url = await startServer({ settings: readSettings({}) });
    const { owner, member } = await createSharedPair(url);
    for (let joinCount = 1; joinCount < 10; joinCount++) await member.join(owner);
    expect((await member.join(owner)).status).toBe(429);
    expect(await member.pullAll()).toEqual([]);
  });

  test.each([
    [undefined, 429],
    ["127.0.0.1", 200],
  ])("with TRUSTED_PROXIES=%s a second forwarded address gets %d", async (proxies, status) => {
    await startServer({ settings: readSettings({ REQUESTS_PER_MINUTE: "1", TRUSTED_PROXIES: proxies }) });
    const sendFrom = (address) =>
      server.app.inject({ url: "/health", headers: { "x-forwarded-for": address } });
    await sendFrom("192.0.2.1");
    expect((await sendFrom("192.0.2.2")).statusCode).toBe(status);
  });

  test("a stream that sends no token is closed", async () => {
    const url = await startServer();
    const { owner } = await createSharedPair(url);
    expect(await (await connectStream(url, owner.sharedId)).closeCode).toBe(4401);
  });
});

test("the log has JSON lines with no token, invite code, address or list content", async () => {
  const lines = [];
  const url = await startServer({ logger: createLogger("debug", { write: (line) => lines.push(line) }) });
  const { owner, member } = await createSharedPair(url);
  await member.openStream();
  await owner.push([createTitleChange("Milk")]);
  expect(JSON.parse(lines.at(-1))).toMatchObject({ res: { statusCode: 204 } });
  for (const secret of [owner.token, member.token, owner.inviteCode, "remoteAddress", "Milk"]) {
    expect(lines.join()).not.toContain(secret);
  }
});

test("a failing PushSender does not fail the push", async () => {
  const url = await startServer({ pushSender: { notifyMembers: () => Promise.reject(new Error("failed")) } });
  const { owner } = await createSharedPair(url);
  expect((await owner.push([createTitleChange("Milk")])).status).toBe(204);
});

test("the invite page links to the app", async () => {
  await startServer();
  expect((await server.app.inject("/invite")).body).toContain("offhand://join");
});

describe("the stand-in's fault switch", () => {
  test("fails requests until it is reset", async () => {
    const client = new ApiClient(await startServer());
    server.faults.failureStatus = 503;
    expect((await client.createShare()).status).toBe(503);
    server.faults.failureStatus = null;
    expect((await client.createShare()).status).toBe(201);
  });

  test("delays requests", async () => {
    await startServer();
    server.faults.delayMs = 100;
    const startTime = performance.now();
    await server.app.inject("/health");
    expect(performance.now() - startTime).toBeGreaterThan(90);
  });
});
