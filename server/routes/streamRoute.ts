import type { FastifyInstance } from "fastify";

import { REQUEST_TIMEOUT_MS } from "../../src/domain/sharing/limits";
import { streamRequestSchema } from "../../src/domain/sharing/protocol";
import { hashToken, shareParamsSchema } from "../authorization";
import { CLOSE_CODES, type StreamHub } from "../streamHub";

function parseToken(message: Buffer): string | null {
  try {
    return streamRequestSchema.parse(JSON.parse(message.toString())).token;
  } catch {
    return null;
  }
}

/** The token is the first message, because a browser cannot set headers on a WebSocket. */
export function addStreamRoute(app: FastifyInstance, hub: StreamHub): void {
  app.get("/shares/:sharedId/stream", { websocket: true }, (socket, request) => {
    const params = shareParamsSchema.safeParse(request.params);
    if (!params.success) return socket.close(CLOSE_CODES.notAMember);

    const tokenTimer = setTimeout(() => socket.close(CLOSE_CODES.unauthorized), REQUEST_TIMEOUT_MS);
    socket.once("close", () => clearTimeout(tokenTimer));
    socket.once("message", (message: Buffer) => {
      clearTimeout(tokenTimer);
      const token = parseToken(message);
      if (token) void hub.addStream(params.data.sharedId, socket, hashToken(token));
      else socket.close(CLOSE_CODES.unauthorized);
    });
  });
}
