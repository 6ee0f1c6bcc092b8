import { findOwnerError, type Member, type Successors } from "@ottempera/domain";
import { and, eq, isNull } from "drizzle-orm";

import { activities, approvalRequests, nonConformities, processes } from "../../database/schema";
import type { QueryContext, ServerContext } from "../context";
import { getRecord, listRecords } from "../records";

export interface WorkCounts {
  activityCount: number;
  nonConformityCount: number;
  processCount: number;
  requestCount: number;
}

export async function countWork({ database }: QueryContext, memberId: string): Promise<WorkCounts> {
  return {
    activityCount: await database.$count(
      activities,
      and(eq(activities.assigneeId, memberId), eq(activities.isFinished, false)),
    ),
    nonConformityCount: await database.$count(
      nonConformities,
      and(
        eq(nonConformities.assigneeId, memberId),
        eq(nonConformities.status, "open"),
        isNull(nonConformities.archivedAt),
      ),
    ),
    processCount: await database.$count(processes, and(eq(processes.ownerId, memberId), isNull(processes.archivedAt))),
    requestCount: await database.$count(
      approvalRequests,
      and(eq(approvalRequests.approverId, memberId), eq(approvalRequests.status, "pending")),
    ),
  };
}

export function hasWork(workCounts: Partial<WorkCounts>): boolean {
  return Object.values(workCounts).some((count) => count > 0);
}

export function canHoldWork(member: Member): boolean {
  return findOwnerError(member) === null;
}

/** Returns the deactivated and read-only members who still hold work. */
export async function listMembersToReassign(context: QueryContext): Promise<Member[]> {
  const membersToReassign: Member[] = [];
  for (const member of await listRecords(context, "members")) {
    if (!canHoldWork(member) && hasWork(await countWork(context, member.id))) {
      membersToReassign.push(member);
    }
  }
  return membersToReassign;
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
