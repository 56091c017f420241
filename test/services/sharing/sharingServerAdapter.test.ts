import { createSharingServer } from "../../../src/platform/sharing/createSharingServer";
import { startSharingServer } from "../../sharing/sharingDevices";

const TOKEN = "a".repeat(32);
const TIMEOUT_MS = 10_000;
const CREATE_SHARE = {
  method: "POST",
  path: "/shares",
  token: TOKEN,
  body: { listName: "Groceries", displayName: "Alex", notify: true },
};

let server, adapter;

beforeEach(async () => {
  server = await startSharingServer({ settings: { requestsPerMinute: 10, joinsPerMinute: 1 } });
  adapter = createSharingServer(`${server.app.listeningOrigin}/`);
});

test("a request with no body is accepted", async () => {
  const { body } = await adapter.sendRequest(CREATE_SHARE, TIMEOUT_MS);
  const request = { method: "DELETE", path: `/shares/${body.sharedId}`, token: TOKEN };
  expect((await adapter.sendRequest(request, TIMEOUT_MS)).status).toBe(204);
});

test("an error status resolves, with Retry-After", async () => {
  await adapter.sendRequest(CREATE_SHARE, TIMEOUT_MS);
  const { status, retryAfterMs } = await adapter.sendRequest(CREATE_SHARE, TIMEOUT_MS);
  expect(status).toBe(429);
  expect(retryAfterMs).toBeGreaterThan(0);
});

test("a request that outlasts its timeout rejects", async () => {
  server.faults.delayMs = 500;
  await expect(adapter.sendRequest(CREATE_SHARE, 50)).rejects.toThrow("timeout");
});
