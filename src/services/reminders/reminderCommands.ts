import { selectEntity } from "../../database/entities";
import { claimAction } from "../../database/handledActions";
import { createChange } from "../../domain/changes";
import { SNOOZE_DURATION_MS } from "../../domain/reminders/planReminders";
import type { NotificationResponse } from "../../types/adapters/notifications";
import { completeTask } from "../commands/taskCompletion";
import type { Command } from "../core";

function snoozeTask(taskId: string): Command {
  return async ({ transaction, now }) => {
    if ((await selectEntity(transaction, "task", taskId))?.status !== "open") return [];
    const snoozedUntil = new Date(now.getTime() + SNOOZE_DURATION_MS).toISOString();
    return [createChange("task", taskId, { snoozedUntil })];
  };
}

/** Applies "Done" or "Remind me in 1 hour" once, however often the response is delivered. */
export function applyReminderAction({ notificationId, target, action }: NotificationResponse): Command {
  return async (context) => {
    if (!(await claimAction(context.transaction, `${notificationId}/${action}`, context.now))) return [];
    const command = action === "complete" ? completeTask(target.entityId) : snoozeTask(target.entityId);
    return command(context);
  };
}
