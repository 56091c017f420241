import type { FastifyInstance } from "fastify";

import type { Settings } from "./settings";

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Listens until SIGINT or SIGTERM, then closes the streams and finishes the requests in progress. */
export async function serveUntilSignal(app: FastifyInstance, { host, port }: Settings): Promise<void> {
  const signalReceived = new Promise<string>((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  await app.listen({ host, port });
  app.log.info({ signal: await signalReceived }, "shutting down");

  // A peer that has vanished never answers the WebSocket closing handshake.
  const shutdownTimer = setTimeout(() => {
    for (const socket of app.websocketServer.clients) socket.terminate();
    app.server.closeAllConnections();
  }, SHUTDOWN_TIMEOUT_MS);
  await app.close();
  clearTimeout(shutdownTimer);
}

export function exitWithError(error: unknown): never {
  // A refused connection to a dual-stack host is an AggregateError with an empty message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  console.error(`The sharing server failed: ${cause instanceof Error ? cause.message : String(cause)}`);
  process.exit(1);
}
