import type { FastifyInstance } from "fastify";
import moment from "moment";

import { takeBatch } from "../../src/domain/sharing/batch";
import { MAX_BATCH_CHANGES } from "../../src/domain/sharing/limits";
import {
  type ChangePage,
  pullQuerySchema,
  pushRequestSchema,
  type Rejection,
} from "../../src/domain/sharing/protocol";
import { type SharedChange, sharedChangeSchema } from "../../src/domain/sharing/sharedChange";
import { authorizeMember, toMembership } from "../authorization";
import { ApiError, describeZodError } from "../errors";
import type { RouteContext } from "./routeContext";

/** Devices adopt the latest timestamp that they see, so one near the format's maximum would overflow them. */
const MAX_CLOCK_SKEW_YEARS = 100;

/** Returns the validated changes, or throws an error that lists every invalid one. */
function parseChanges(body: unknown, now: Date): SharedChange[] {
  const latestEpochMs = moment.utc(now).add(MAX_CLOCK_SKEW_YEARS, "years").valueOf();
  const changes: SharedChange[] = [];
  const rejections: Rejection[] = [];
  for (const input of pushRequestSchema.parse(body).changes) {
    const { data: change, error } = sharedChangeSchema.safeParse(input);
    if (error) {
      rejections.push({ changeId: input.changeId, reason: describeZodError(error) });
    } else if (
      Object.values(change.timestamps).some((timestamp) => parseInt(timestamp, 10) > latestEpochMs)
    ) {
      const reason = `timestamps: more than ${MAX_CLOCK_SKEW_YEARS} years ahead of the server`;
      rejections.push({ changeId: input.changeId, reason });
    } else {
      changes.push(change);
    }
  }
  if (rejections.length > 0) {
    throw new ApiError("changes_rejected", "Some changes are invalid, and none was stored", rejections);
  }
  return changes;
}

function findLastListName(changes: SharedChange[]): string | null {
  const names = changes.filter(({ entityType }) => entityType === "list").map(({ fields }) => fields.name);
  return names.findLast((name) => typeof name === "string") ?? null;
}

export function addChangeRoutes(
  app: FastifyInstance,
  { repository, pushSender, getNow }: RouteContext,
): void {
  app.get("/shares/:sharedId/changes", async (request): Promise<ChangePage> => {
    const access = await authorizeMember(repository, request);
    const { since } = pullQuerySchema.parse(request.query);
    const entries = await repository.listChanges(access.share.id, since, MAX_BATCH_CHANGES + 1);
    const page = takeBatch(entries);
    return {
      entries: page.map(({ authorId, change }) => ({ authorId, change })),
      cursor: page.at(-1)?.sequence ?? since,
      hasMore: page.length < entries.length,
      membership: toMembership(access, getNow()),
    };
  });

  app.post("/shares/:sharedId/changes", async (request, reply) => {
    const { share, member } = await authorizeMember(repository, request);
    const changes = parseChanges(request.body, getNow());
    const cursor = await repository.appendChanges({
      sharedId: share.id,
      authorId: member.id,
      changes,
      listName: findLastListName(changes),
    });
    if (cursor !== null) {
      // The changes are committed, so a failed notification must not fail the push.
      await pushSender
        .notifyMembers(share.id, { authorId: member.id, cursor })
        .catch((error: unknown) => request.log.error({ err: error }, "notifyMembers failed"));
    }
    return reply.code(204).send();
  });
}
