import type { ShareRepository } from "./shareRepository";

/** Carries no text: a device pulls up to `cursor` and words the notification from its own data. */
export type PushMessage = { authorId: string; cursor: number };

export interface PushSender {
  /** Notifies every member whose notify flag is set, except the author. */
  notifyMembers(sharedId: string, message: PushMessage): Promise<void>;
}

/** Reaches connected devices only. The StreamHub of each server process selects the recipients. */
export function createStreamPushSender(repository: ShareRepository): PushSender {
  return {
    notifyMembers: (sharedId, message) =>
      repository.publishEvent({ type: "notification", sharedId, message }),
  };
}
