import type { InvitePreview } from "./protocol";

export type InviteReference = { sharedId: string; inviteCode: string };

export type InviteCheck =
  | ({ status: "valid" } & InvitePreview)
  | { status: "joined"; listId: string; listName: string }
  | { status: "invalid" | "expired" | "offline" | "unavailable" };

const INVITE_PATTERN = /([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.([0-9a-f]{32})/;
/** Mail clients wrap long links, and messengers insert invisible break points. */
const LINE_BREAKING_CHARACTERS = /[\s\u00ad\u200b\u2060]/g;

/** The invite is in the fragment, which a browser does not send to the server. */
export function formatInviteLink(serverUrl: string, { sharedId, inviteCode }: InviteReference): string {
  return `${serverUrl}/invite#${sharedId}.${inviteCode}`;
}

/** Finds an invite in a link, a deep link or a whole pasted message. */
export function parseInvite(text: string): InviteReference | null {
  const [, sharedId, inviteCode] =
    INVITE_PATTERN.exec(text.toLowerCase().replace(LINE_BREAKING_CHARACTERS, "")) ?? [];
  return sharedId && inviteCode ? { sharedId, inviteCode } : null;
}
