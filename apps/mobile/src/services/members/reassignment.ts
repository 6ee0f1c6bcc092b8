import { ApiError, findOwnerError, type Member, type Successors } from "@ottempera/domain";
import { and, eq, isNull, type SQL } from "drizzle-orm";

import { activities, approvalRequests, members, nonConformities, processes } from "../../database/schema";
import type { QueryContext, ServerContext } from "../context";
import { getRecord } from "../records";
import { cannotHoldWork } from "./conditions";

export interface WorkCounts {
  activityCount: number;
  nonConformityCount: number;
  processCount: number;
  requestCount: number;
}

/** Returns the subqueries that count the work of an outer query's member. */
function selectWorkCounts({ database }: QueryContext): Record<keyof WorkCounts, SQL<number>> {
  return {
    activityCount: database.$count(
      activities,
      and(eq(activities.assigneeId, members.id), eq(activities.isFinished, false)),
    ),
    nonConformityCount: database.$count(
      nonConformities,
      and(
        eq(nonConformities.assigneeId, members.id),
        eq(nonConformities.status, "open"),
        isNull(nonConformities.archivedAt),
      ),
    ),
    processCount: database.$count(processes, and(eq(processes.ownerId, members.id), isNull(processes.archivedAt))),
    requestCount: database.$count(
      approvalRequests,
      and(eq(approvalRequests.approverId, members.id), eq(approvalRequests.status, "pending")),
    ),
  };
}

export async function countWork(context: QueryContext, memberId: string): Promise<WorkCounts> {
  const workCounts = await context.database
    .select(selectWorkCounts(context))
    .from(members)
    .where(eq(members.id, memberId))
    .get();
  if (!workCounts) {
    throw new ApiError("not_found", `memberId=${memberId} is not in the cached members`);
  }
  return workCounts;
}

export function hasWork(workCounts: Partial<WorkCounts>): boolean {
  return Object.values(workCounts).some((count) => count > 0);
}

export function canHoldWork(member: Member): boolean {
  return findOwnerError(member) === null;
}

/** Returns the deactivated and read-only members who still hold work. */
export async function listMembersToReassign(context: QueryContext): Promise<Member[]> {
  const rows = await context.database
    .select({ member: members.record, workCounts: selectWorkCounts(context) })
    .from(members)
    .where(cannotHoldWork)
    .orderBy(members.searchText);
  return rows.filter(({ workCounts }) => hasWork(workCounts)).map(({ member }) => member);
}

/** Needs a connection, because it can move approval requests. The version is read once queued edits have been sent. */
export async function reassignWork(context: ServerContext, memberId: string, successors: Successors): Promise<void> {
  const { version } = await getRecord(context, "members", memberId);
  await context.api.sendRequest({
    method: "POST",
    path: `/members/${memberId}/reassign`,
    body: { ...successors, version },
  });
}
