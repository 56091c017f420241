import { createStreamPushSender, type PushSender } from "../../server/pushSender";
import type { ShareRepository } from "../../server/shareRepository";

/** Prints each call, then delivers it to the other simulated devices over their streams. */
export function createLoggingPushSender(repository: ShareRepository): PushSender {
  const streamPushSender = createStreamPushSender(repository);
  return {
    async notifyMembers(sharedId, message) {
      console.log(`notifyMembers(${sharedId}, ${JSON.stringify(message)})`);
      await streamPushSender.notifyMembers(sharedId, message);
    },
  };
}
