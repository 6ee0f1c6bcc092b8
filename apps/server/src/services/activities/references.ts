import { ApiError, findAssignmentError, type Activity } from "@ottempera/domain";

import type { AuditedContext } from "../../core/context";
import { getRecord, getUnarchivedRecord, listRecords } from "../../core/recordQueries";

type ActivityReferences = Pick<Activity, "assigneeId" | "siteId" | "assetId" | "assetCategory">;

/** Checks the site and asset of an activity and returns its `siteId`, which an asset implies. */
export function resolveSiteId(context: AuditedContext, references: ActivityReferences): string | null {
  const asset = references.assetId === null ? null : getUnarchivedRecord(context, "assets", references.assetId);
  const siteId =
    references.siteId === null ? (asset?.siteId ?? null) : getUnarchivedRecord(context, "sites", references.siteId).id;
  if (asset && asset.siteId !== siteId) {
    throw new ApiError("asset_not_at_site", `assetId=${asset.id} is not at siteId=${siteId}`);
  }
  if (references.assetCategory !== null && (siteId === null || asset)) {
    throw new ApiError(
      "round_site_required",
      `assetCategory=${references.assetCategory} requires a siteId and no assetId`,
    );
  }
  return siteId;
}

export function assertAssignable(context: AuditedContext, assigneeId: string, siteId: string | null): void {
  const assignee = getRecord(context, "members", assigneeId);
  const site = siteId === null ? null : getRecord(context, "sites", siteId);
  const assignmentError = findAssignmentError(assignee, site, site ? listRecords(context, "units") : []);
  if (assignmentError) {
    throw assignmentError;
  }
}
