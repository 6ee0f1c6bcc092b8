import type { CollectionName } from "@ottempera/domain";
import { isNull } from "drizzle-orm";

import { getCacheTable } from "../database/cache";
import { countActivities, listActivities, type ActivitySummary } from "./activities/list";
import { countInboxRequests } from "./approvals/list";
import { getCompliance, type Compliance } from "./compliance";
import type { QueryContext } from "./context";
import { countOpenNonConformities } from "./nonConformities/list";

const URGENT_ACTIVITY_COUNT = 5;

export interface Dashboard {
  hasActivities: boolean;
  hasProcesses: boolean;
  hasSites: boolean;
  overdueCount: number;
  dueSoonCount: number;
  pendingApprovalCount: number;
  openNonConformityCount: number;
  compliance: Compliance;
  urgentActivities: ActivitySummary[];
}

async function hasRecords({ database }: QueryContext, collection: CollectionName): Promise<boolean> {
  const table = getCacheTable(collection);
  return (await database.select({ id: table.id }).from(table).where(isNull(table.archivedAt)).limit(1)).length > 0;
}

export async function getDashboard(context: QueryContext): Promise<Dashboard> {
  return {
    hasActivities: await hasRecords(context, "activities"),
    hasProcesses: await hasRecords(context, "processes"),
    hasSites: await hasRecords(context, "sites"),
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
