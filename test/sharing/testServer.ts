import { setTimeout as delay } from "node:timers/promises";

import type { FastifyInstance } from "fastify";

import { InMemoryShareRepository } from "./inMemoryShareRepository";
import { type AppOptions, createApp } from "../../server/app";
import { createLogger } from "../../server/logger";
import { createStreamPushSender } from "../../server/pushSender";

const UNREACHABLE_RATE_LIMIT = 1_000_000;

/** Assign to these to make every following request wait, or fail with an HTTP status. */
export type FaultSwitch = { delayMs: number; failureStatus: number | null };

export type TestServer = { app: FastifyInstance; faults: FaultSwitch };

/** Creates the real routes with a fault switch, on the in-memory repository unless another is given. */
export async function createTestServer(options: Partial<AppOptions> = {}): Promise<TestServer> {
  const repository = options.repository ?? new InMemoryShareRepository();
  const app = await createApp({
    repository,
    pushSender: createStreamPushSender(repository),
    logger: createLogger("silent"),
    settings: {
      requestsPerMinute: UNREACHABLE_RATE_LIMIT,
      joinsPerMinute: UNREACHABLE_RATE_LIMIT,
      trustedProxies: undefined,
    },
    ...options,
  });

  const faults: FaultSwitch = { delayMs: 0, failureStatus: null };
  app.addHook("onRequest", async (_request, reply) => {
    if (faults.delayMs > 0) await delay(faults.delayMs);
    if (faults.failureStatus !== null) return reply.code(faults.failureStatus).send();
  });
  await app.ready();
  return { app, faults };
}
