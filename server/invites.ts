import { randomBytes, timingSafeEqual } from "node:crypto";

import moment from "moment";

import { ApiError } from "./errors";
import type { ShareRecord } from "./shareRepository";
import { INVITE_LIFETIME_DAYS } from "../src/domain/sharing/limits";
import type { Invite } from "../src/domain/sharing/protocol";

const INVITE_CODE_BYTES = 16;

export function createInvite(now: Date): Invite {
  return {
    code: randomBytes(INVITE_CODE_BYTES).toString("hex"),
    expiresAt: moment.utc(now).add(INVITE_LIFETIME_DAYS, "days").toISOString(),
  };
}

export function isInviteExpired({ expiresAt }: Invite, now: Date): boolean {
  return now >= new Date(expiresAt);
}

function isSameCode(expected: string, actual: string): boolean {
  const expectedBytes = Buffer.from(expected);
  const actualBytes = Buffer.from(actual);
  return expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
}

export function assertValidInvite(
  share: ShareRecord | null,
  inviteCode: string,
  now: Date,
): asserts share is ShareRecord {
  if (!share || !isSameCode(share.invite.code, inviteCode)) {
    throw new ApiError("invite_invalid", "inviteCode is not the current invite of this share");
  }
  if (isInviteExpired(share.invite, now)) {
    throw new ApiError("invite_expired", `The invite expired at ${share.invite.expiresAt}`);
  }
}
