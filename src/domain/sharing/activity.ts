import type { AppliedChange } from "../../types/changes";
import { DISCARDED_AT } from "../changes";
import { joinWords } from "../text/joinWords";

/** One change by another member. The wording is shown to the user. */
export type Activity = { authorName: string; entityId: string; verb: string; subject: string };

const MAX_NAMED_SUBJECTS = 3;

function getVerb(change: AppliedChange): string {
  if (change.current.deletedAt !== null) return "deleted";
  if (change.previous === null || change.previous.deletedAt !== null) return "added";
  if (!("status" in change.fields)) return "changed";
  if (change.fields.status === "done") return "ticked off";
  return change.fields.status === "answered" ? "answered" : "reopened";
}

function getSubject({ current }: AppliedChange): string {
  if ("title" in current) return `“${current.title}”`;
  return "text" in current ? `“${current.text}”` : "the list";
}

/** Returns null for a change that should not be announced: an item that was moved out, or was deleted already. */
export function toActivity(change: AppliedChange, authorName: string): Activity | null {
  const { previous, current, entityId } = change;
  if (current.deletedAt === DISCARDED_AT || (current.deletedAt && previous?.deletedAt)) return null;
  return { authorName, entityId, verb: getVerb(change), subject: getSubject(change) };
}

/** Words a burst of changes as one sentence. An item that was added and then edited counts once. */
export function describeActivities(activities: Activity[]): string {
  const byEntity = new Map<string, Activity>();
  for (const activity of activities) {
    const earlierVerb = byEntity.get(activity.entityId)?.verb;
    const verb = activity.verb === "changed" ? (earlierVerb ?? activity.verb) : activity.verb;
    byEntity.set(activity.entityId, { ...activity, verb });
  }
  const items = [...byEntity.values()];
  const authors = joinWords([...new Set(activities.map(({ authorName }) => authorName))]);
  const verbs = [...new Set(items.map(({ verb }) => verb))];
  if (verbs.length > 1) return `${authors} made ${items.length} changes`;
  const subjects =
    items.length > MAX_NAMED_SUBJECTS
      ? `${items.length} items`
      : joinWords(items.map(({ subject }) => subject));
  return `${authors} ${verbs.join("")} ${subjects}`;
}
