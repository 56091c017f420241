import { randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { MAX_MEMBERS } from "../../src/domain/sharing/limits";
import {
  joinRequestSchema,
  serverIdSchema,
  updateMemberRequestSchema,
} from "../../src/domain/sharing/protocol";
import {
  assertOwner,
  authorizeMember,
  findMemberByToken,
  getAccess,
  getTokenHash,
  shareParamsSchema,
  toMembership,
} from "../authorization";
import { ApiError } from "../errors";
import { assertValidInvite, createInvite } from "../invites";
import type { RouteContext } from "./routeContext";

const memberParamsSchema = z.object({ memberId: serverIdSchema });

export function addMemberRoutes(app: FastifyInstance, context: RouteContext): void {
  const { repository, getNow, joinRouteOptions } = context;

  app.get("/shares/:sharedId/members", async (request) => {
    return toMembership(await authorizeMember(repository, request), getNow());
  });

  app.post("/shares/:sharedId/members", joinRouteOptions, async (request) => {
    const tokenHash = getTokenHash(request);
    const { sharedId } = shareParamsSchema.parse(request.params);
    const { inviteCode, ...profile } = joinRequestSchema.parse(request.body);
    assertValidInvite(await repository.findShare(sharedId), inviteCode, getNow());
    await repository.addMember(
      sharedId,
      { ...profile, id: randomUUID(), tokenHash, isOwner: false },
      inviteCode,
    );

    const share = await repository.findShare(sharedId);
    const member = findMemberByToken(share, tokenHash);
    if (share && member) return toMembership({ share, member }, getNow());
    // The member was not added: either the invite was reset in the meantime, or the share is full.
    assertValidInvite(share, inviteCode, getNow());
    throw new ApiError("member_limit", `The share has reached the limit of ${MAX_MEMBERS} members`);
  });

  app.delete("/shares/:sharedId/members/:memberId", async (request, reply) => {
    const { share, member } = await authorizeMember(repository, request);
    const { memberId } = memberParamsSchema.parse(request.params);
    if (memberId === member.id) {
      if (member.isOwner) throw new ApiError("owner_cannot_leave", "The owner must delete the share instead");
    } else {
      assertOwner(member);
      if (!share.members.some(({ id }) => id === memberId)) {
        throw new ApiError("not_found", `Share ${share.id} has no member ${memberId}`);
      }
      // The removed member knows the current invite code and could join again with it.
      await repository.replaceInvite(share.id, createInvite(getNow()));
    }
    await repository.deleteMember(memberId);
    return reply.code(204).send();
  });

  app.put("/members/:memberId", async (request, reply) => {
    const tokenHash = getTokenHash(request);
    const { memberId } = memberParamsSchema.parse(request.params);
    const sharedId = await repository.findSharedIdOfMember(memberId);
    if (!sharedId) throw new ApiError("not_found", `Member ${memberId} does not exist`);
    const { member } = await getAccess(repository, sharedId, tokenHash);
    if (member.id !== memberId) throw new ApiError("forbidden", "memberId is not the bearer's own record");
    const { notify, displayName = member.displayName } = updateMemberRequestSchema.parse(request.body);
    await repository.updateMember(memberId, { notify, displayName });
    return reply.code(204).send();
  });
}
