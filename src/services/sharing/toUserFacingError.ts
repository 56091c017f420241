import { RequestError } from "./sharingApi";
import { MAX_MEMBERS } from "../../domain/sharing/limits";
import type { ErrorCode } from "../../domain/sharing/protocol";
import { UserFacingError } from "../../domain/UserFacingError";

const NO_LONGER_SHARED = "This list is no longer shared with you.";

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  invite_invalid: "This invite doesn’t work anymore. Ask for a new link.",
  invite_expired: "This invite has expired. Ask for a new link.",
  member_limit: `This list is full. It can have up to ${MAX_MEMBERS} people.`,
  rate_limited: "That’s a lot of tries. Wait a minute and try again.",
  not_a_member: NO_LONGER_SHARED,
  not_found: NO_LONGER_SHARED,
};

export function toUserFacingError(error: unknown): unknown {
  if (!(error instanceof RequestError)) return error;
  if (error.response === null) return new UserFacingError("You seem to be offline. Connect and try again.");
  const message = error.details && MESSAGES_BY_CODE[error.details.code];
  return new UserFacingError(message ?? "Sharing isn’t available right now. Try again in a moment.");
}
