// Who can record a survey, and which round its result counts for.
import {
  assertActivityUnfinished,
  assertCanPerformActivity,
  assertPermission,
  assertRoundAcceptsAsset,
  canPerformActivity,
  isActivityFinished,
  type Activity,
  type Asset,
  type CreateSurveyRequest,
  type Timestamp,
} from "@ottempera/domain";
import { and, desc, eq, sql } from "drizzle-orm";

import type { WriteContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { getRecord } from "../../core/recordQueries";
import { auditEvents } from "../../models";

const getUnassignmentStatement = cacheStatement((database) =>
  database
    .select({ at: auditEvents.at })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.entityId, sql.placeholder("activityId")),
        eq(auditEvents.entityType, "activity"),
        sql`${auditEvents.diff} ->> '$.assigneeId.from' = ${sql.placeholder("memberId")}`,
      ),
    )
    .orderBy(desc(auditEvents.sequence))
    .prepare(),
);

/** Returns when the activity was last reassigned from the caller to another member, or null if it never was. */
function findUnassignmentTime({ database, member }: WriteContext, activityId: string): Timestamp | null {
  return getUnassignmentStatement(database).get({ activityId, memberId: member.id })?.at ?? null;
}

function getPerformableRound(context: WriteContext, activityId: string): Activity {
  const round = getRecord(context, "activities", activityId);
  assertCanPerformActivity(context.member, round);
  return round;
}

/**
 * Authorizes `request` and returns the round that its result counts for, or null when it belongs to `asset` alone.
 * A request with `takenAt` may come from a device that was offline, so it is accepted for a finished round and from a
 * former assignee. It counts only while the round is unfinished, and only if it was taken before the reassignment.
 */
export function authorizeSurvey(
  context: WriteContext,
  { activityId, takenAt }: CreateSurveyRequest,
  asset: Asset,
): Activity | null {
  if (!activityId) {
    assertPermission(context.member, "sites.write");
    return null;
  }
  if (takenAt === undefined) {
    const round = getPerformableRound(context, activityId);
    assertRoundAcceptsAsset(round, asset);
    assertActivityUnfinished(round);
    return round;
  }
  const unassignedAt = findUnassignmentTime(context, activityId);
  // A reassigned round is outside the scope of its former assignee, so the system reads it.
  const round = unassignedAt
    ? getRecord({ ...context, member: null }, "activities", activityId)
    : getPerformableRound(context, activityId);
  assertRoundAcceptsAsset(round, asset);
  const wasPerformer = canPerformActivity(context.member, round) || (unassignedAt !== null && takenAt <= unassignedAt);
  return wasPerformer && !isActivityFinished(round) ? round : null;
}
