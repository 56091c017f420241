import { createHash } from "node:crypto";

import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { ApiError } from "./errors";
import { isInviteExpired } from "./invites";
import type { MemberRecord, ShareRecord, ShareRepository } from "./shareRepository";
import { type Membership, serverIdSchema, tokenSchema } from "../src/domain/sharing/protocol";

export type Access = { share: ShareRecord; member: MemberRecord };

export const shareParamsSchema = z.object({ sharedId: serverIdSchema });

/** Tokens are random and long, so an unsalted hash cannot be reversed by guessing. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

export function getTokenHash(request: FastifyRequest): string {
  const token = tokenSchema.safeParse(/^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1]);
  if (!token.success)
    throw new ApiError("unauthorized", "The Authorization header has no valid bearer token");
  return hashToken(token.data);
}

export function findMemberByToken(share: ShareRecord | null, tokenHash: string): MemberRecord | undefined {
  return share?.members.find((member) => member.tokenHash === tokenHash);
}

export async function getAccess(
  repository: ShareRepository,
  sharedId: string,
  tokenHash: string,
): Promise<Access> {
  const share = await repository.findShare(sharedId);
  if (!share) throw new ApiError("not_found", `Share ${sharedId} does not exist`);
  const member = findMemberByToken(share, tokenHash);
  if (!member) throw new ApiError("not_a_member", `The bearer is not a member of share ${sharedId}`);
  return { share, member };
}

/** Rejects unless the bearer is a member of the share in the request's path. */
export async function authorizeMember(repository: ShareRepository, request: FastifyRequest): Promise<Access> {
  const tokenHash = getTokenHash(request);
  return getAccess(repository, shareParamsSchema.parse(request.params).sharedId, tokenHash);
}

export function assertOwner(member: MemberRecord): void {
  if (!member.isOwner) throw new ApiError("forbidden", "This request requires the owner of the share");
}

export function toMembership({ share, member }: Access, now: Date): Membership {
  return {
    sharedId: share.id,
    listName: share.listName,
    memberId: member.id,
    notify: member.notify,
    members: share.members.map(({ id, displayName, isOwner }) => ({ id, displayName, isOwner })),
    invite: member.isOwner ? { ...share.invite, isExpired: isInviteExpired(share.invite, now) } : null,
  };
}
