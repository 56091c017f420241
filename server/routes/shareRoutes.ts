import { randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";

import {
  createShareRequestSchema,
  type InvitePreview,
  previewRequestSchema,
} from "../../src/domain/sharing/protocol";
import {
  assertOwner,
  authorizeMember,
  getTokenHash,
  shareParamsSchema,
  toMembership,
} from "../authorization";
import { assertValidInvite, createInvite } from "../invites";
import type { RouteContext } from "./routeContext";

export function addShareRoutes(app: FastifyInstance, context: RouteContext): void {
  const { repository, getNow, joinRouteOptions } = context;

  app.post("/shares", joinRouteOptions, async (request, reply) => {
    const tokenHash = getTokenHash(request);
    const { listName, ...profile } = createShareRequestSchema.parse(request.body);
    const share = { id: randomUUID(), listName, invite: createInvite(getNow()) };
    const owner = { ...profile, id: randomUUID(), tokenHash, isOwner: true };
    await repository.createShare(share, owner);
    return reply
      .code(201)
      .send(toMembership({ share: { ...share, members: [owner] }, member: owner }, getNow()));
  });

  app.delete("/shares/:sharedId", async (request, reply) => {
    const { share, member } = await authorizeMember(repository, request);
    assertOwner(member);
    await repository.deleteShare(share.id);
    return reply.code(204).send();
  });

  app.post("/shares/:sharedId/invite", async (request) => {
    const { share, member } = await authorizeMember(repository, request);
    assertOwner(member);
    const invite = createInvite(getNow());
    await repository.replaceInvite(share.id, invite);
    return toMembership({ share: { ...share, invite }, member }, getNow());
  });

  // POST keeps the invite code out of the URL, and so out of access logs.
  app.post("/shares/:sharedId/preview", joinRouteOptions, async (request): Promise<InvitePreview> => {
    getTokenHash(request);
    const { inviteCode } = previewRequestSchema.parse(request.body);
    const share = await repository.findShare(shareParamsSchema.parse(request.params).sharedId);
    assertValidInvite(share, inviteCode, getNow());
    return {
      listName: share.listName,
      ownerName: share.members.find((member) => member.isOwner)?.displayName ?? "",
      memberCount: share.members.length,
    };
  });
}
