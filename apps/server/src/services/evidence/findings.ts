// What the report says about the lists, gathered while they stream. Its size does not depend on theirs.
import { getEffectiveStatus, type Activity, type ApprovalRequest, type NonConformity } from "@ottempera/domain";

import { ACTIVITY_COLUMNS } from "./columns";
import type { ExportContext } from "./exportContext";
import { createSupervisorySummary, MAX_LISTED_COUNT, type SupervisorySummary } from "../supervisory/summary";

interface ListSummary<Item> {
  countByStatusName: Map<string, number>;
  /** The last `MAX_LISTED_COUNT` of the items that the report lists, newest first. */
  latestItems: Item[];
}

export interface Findings {
  activities: ListSummary<Activity>;
  approvals: ListSummary<ApprovalRequest>;
  nonConformities: ListSummary<NonConformity>;
  supervisory: SupervisorySummary;
  fileCount: number;
  missingFileCount: number;
}

export function createFindings(): Findings {
  return {
    activities: { countByStatusName: new Map(), latestItems: [] },
    approvals: { countByStatusName: new Map(), latestItems: [] },
    nonConformities: { countByStatusName: new Map(), latestItems: [] },
    supervisory: createSupervisorySummary(),
    fileCount: 0,
    missingFileCount: 0,
  };
}

export function addSummaryItem<Item>(
  summary: ListSummary<Item>,
  item: Item,
  statusName: string,
  isListed: boolean = true,
): void {
  summary.countByStatusName.set(statusName, (summary.countByStatusName.get(statusName) ?? 0) + 1);
  if (isListed) {
    summary.latestItems = [item, ...summary.latestItems].slice(0, MAX_LISTED_COUNT);
  }
}

/** The report lists the activities that were late, overdue or cancelled. */
export function addActivityFinding(context: ExportContext, findings: Findings, activity: Activity): void {
  const isListed = activity.isLate || ["overdue", "cancelled"].includes(getEffectiveStatus(activity, context.today));
  addSummaryItem(findings.activities, activity, ACTIVITY_COLUMNS.status(activity, context), isListed);
}
