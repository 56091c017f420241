import { readFileSync } from "node:fs";
import path from "node:path";

import type { FastifyInstance } from "fastify";

/**
 * Messaging apps make only http(s) links tappable, so an invite points at this page, which opens the
 * app. The invite is in the URL's fragment and never reaches the server.
 */
export function addInvitePageRoute(app: FastifyInstance): void {
  const html = readFileSync(path.join(__dirname, "invitePage.html"), "utf8");
  app.get("/invite", (_request, reply) => reply.type("text/html; charset=utf-8").send(html));
}
