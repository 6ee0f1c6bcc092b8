import { activities, processes } from "../database/schema";
import { countActivities, listActivities, type ActivitySummary } from "./activities/list";
import { countInboxRequests } from "./approvals/list";
import { getCompliance, type Compliance } from "./compliance";
import type { QueryContext } from "./context";
import { countOpenNonConformities } from "./nonConformities/list";

const URGENT_ACTIVITY_COUNT = 5;

export interface Dashboard {
  hasActivities: boolean;
  hasProcesses: boolean;
  overdueCount: number;
  dueSoonCount: number;
  pendingApprovalCount: number;
  openNonConformityCount: number;
  compliance: Compliance;
  urgentActivities: ActivitySummary[];
}

export async function getDashboard(context: QueryContext): Promise<Dashboard> {
  const { database } = context;
  return {
    hasActivities: (await database.select({ id: activities.id }).from(activities).limit(1)).length > 0,
    hasProcesses: (await database.select({ id: processes.id }).from(processes).limit(1)).length > 0,
    overdueCount: await countActivities(context, { view: "overdue" }),
    dueSoonCount: await countActivities(context, { view: "due_soon" }),
    pendingApprovalCount: await countInboxRequests(context),
    openNonConformityCount: await countOpenNonConformities(context),
    compliance: await getCompliance(context),
    urgentActivities: await listActivities(
      context,
      { view: "unfinished" },
      { offset: 0, limit: URGENT_ACTIVITY_COUNT },
    ),
  };
}
