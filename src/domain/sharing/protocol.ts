import { z } from "zod";

import { MAX_BATCH_CHANGES, MAX_DISPLAY_NAME_LENGTH } from "./limits";
import { changeEnvelopeSchema, listNameSchema } from "./sharedChange";

/** A sharedId or a member id. */
export const serverIdSchema = z.uuid().lowercase();

/** The anonymous share ID, which a device sends as its bearer token. */
export const tokenSchema = z.string().regex(/^[\w-]{32,128}$/);

export const displayNameSchema = z
  .string()
  .overwrite((name) => name.replace(/[\s\p{Cc}]+/gu, " ").trim())
  .min(1, "Add your name.")
  .max(MAX_DISPLAY_NAME_LENGTH, `Keep it to ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`);

const inviteCodeSchema = z.string().min(1).max(64);
const profileSchema = z.strictObject({ displayName: displayNameSchema, notify: z.boolean() });

export const createShareRequestSchema = profileSchema.extend({ listName: listNameSchema });
export const previewRequestSchema = z.strictObject({ inviteCode: inviteCodeSchema });
export const joinRequestSchema = profileSchema.extend({ inviteCode: inviteCodeSchema });
export const updateMemberRequestSchema = profileSchema.partial({ displayName: true });
export const pushRequestSchema = z.strictObject({
  changes: z.array(changeEnvelopeSchema).min(1).max(MAX_BATCH_CHANGES),
});
export const pullQuerySchema = z.strictObject({ since: z.coerce.number().int().min(0).default(0) });
export const streamRequestSchema = z.strictObject({ token: tokenSchema });

const memberSchema = z.object({ id: serverIdSchema, displayName: z.string(), isOwner: z.boolean() });
const inviteSchema = z.object({ code: z.string(), expiresAt: z.iso.datetime() });

/** A share as one member sees it. `memberId` and `notify` are the caller's; only the owner gets `invite`. */
export const membershipSchema = z.object({
  sharedId: serverIdSchema,
  listName: listNameSchema,
  memberId: serverIdSchema,
  notify: z.boolean(),
  members: z.array(memberSchema),
  invite: inviteSchema.extend({ isExpired: z.boolean() }).nullable(),
});

export const invitePreviewSchema = z.object({
  listName: z.string(),
  ownerName: z.string(),
  memberCount: z.number(),
});

/** Each change is validated separately, so that one from a newer app version cannot block a page. */
export const changePageSchema = z.object({
  entries: z.array(z.object({ authorId: z.string(), change: z.unknown() })),
  cursor: z.number(),
  hasMore: z.boolean(),
  membership: membershipSchema,
});

const rejectionSchema = z.object({ changeId: z.string(), reason: z.string() });

export const errorResponseSchema = z.object({
  code: z.enum([
    "invalid_request",
    "unauthorized",
    "not_a_member",
    "forbidden",
    "not_found",
    "invite_invalid",
    "invite_expired",
    "member_limit",
    "owner_cannot_leave",
    "body_too_large",
    "changes_rejected",
    "rate_limited",
    "server_error",
  ]),
  message: z.string(),
  rejections: z.array(rejectionSchema).optional(),
});

export const streamMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["ready", "changed", "heartbeat"]) }),
  z.object({ type: z.literal("notification"), cursor: z.number() }),
]);

export type Member = z.infer<typeof memberSchema>;
export type MemberProfile = z.infer<typeof profileSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type ChangePage = z.infer<typeof changePageSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse["code"];
export type StreamMessage = z.infer<typeof streamMessageSchema>;
