import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import websocket from "@fastify/websocket";
import fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";

import { ApiError, sendError } from "./errors";
import type { PushSender } from "./pushSender";
import { addChangeRoutes } from "./routes/changeRoutes";
import { addInvitePageRoute } from "./routes/invitePageRoute";
import { addMemberRoutes } from "./routes/memberRoutes";
import { addShareRoutes } from "./routes/shareRoutes";
import { addStreamRoute } from "./routes/streamRoute";
import type { Settings } from "./settings";
import type { ShareRepository } from "./shareRepository";
import { StreamHub } from "./streamHub";
import { MAX_BODY_BYTES } from "../src/domain/sharing/limits";

const MAX_STREAM_MESSAGE_BYTES = 1024;
const RECEIVE_TIMEOUT_MS = 30_000;
const PREFLIGHT_CACHE_SECONDS = 7200;
/** The number of client addresses that the rate limiter tracks. */
const RATE_LIMIT_CACHE_SIZE = 100_000;

export type AppOptions = {
  repository: ShareRepository;
  pushSender: PushSender;
  logger: FastifyBaseLogger;
  settings: Pick<Settings, "requestsPerMinute" | "joinsPerMinute" | "trustedProxies">;
  getNow?: () => Date;
};

async function registerPlugins(app: FastifyInstance, requestsPerMinute: number): Promise<void> {
  // Any origin is safe: the only credential is a bearer token, which a browser never adds by itself.
  await app.register(cors, { methods: ["GET", "POST", "PUT", "DELETE"], maxAge: PREFLIGHT_CACHE_SECONDS });
  await app.register(rateLimit, {
    max: requestsPerMinute,
    cache: RATE_LIMIT_CACHE_SIZE,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError("rate_limited", `The limit of ${max} requests per minute is exceeded`),
  });
  await app.register(websocket, { options: { maxPayload: MAX_STREAM_MESSAGE_BYTES } });
}

/** Creates the sharing API. Closing it also closes `repository`. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { repository, pushSender, logger, settings, getNow = () => new Date() } = options;
  const app = fastify({
    loggerInstance: logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: settings.trustedProxies ?? false,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found", "No route matches the method and path");
  });
  app.addHook("onSend", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
  await registerPlugins(app, settings.requestsPerMinute);

  const hub = new StreamHub(repository, logger);
  app.addHook("onReady", () => hub.start());
  app.addHook("onClose", async () => {
    hub.stop();
    await repository.close();
  });

  const joinRouteOptions = { config: { rateLimit: { max: settings.joinsPerMinute } } };
  const context = { repository, pushSender, getNow, joinRouteOptions };
  addShareRoutes(app, context);
  addMemberRoutes(app, context);
  addChangeRoutes(app, context);
  addStreamRoute(app, hub);
  addInvitePageRoute(app);

  app.get("/health", async (request, reply) => {
    try {
      await repository.checkHealth();
      return { status: "ok" };
    } catch (error) {
      request.log.error({ err: error }, "health check failed");
      return reply.code(503).send({ status: "unavailable" });
    }
  });
  return app;
}
