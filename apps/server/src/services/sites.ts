import {
  assertSiteArchivable,
  assertUnitInScope,
  buildNewSite,
  getRootUnit,
  isActivityFinished,
  type CreateSiteRequest,
  type Site,
  type UpdateSiteRequest,
} from "@ottempera/domain";

import type { AuditedContext } from "../core/context";
import { getEditableRecord } from "../core/editableRecord";
import { getUnarchivedRecord, listRecords } from "../core/recordQueries";
import { archiveRecord, insertRecord, updateRecord } from "../core/recordWrites";

function assertUnitWritable(context: AuditedContext, unitId: string): void {
  const unit = getUnarchivedRecord(context, "units", unitId);
  if (context.member) {
    assertUnitInScope(context.member, unit.id, listRecords(context, "units"));
  }
}

/** Returns the caller's unit, or the root unit when the command line acts. */
function getDefaultUnitId(context: AuditedContext): string {
  return context.member?.unitId ?? getRootUnit(listRecords(context, "units")).id;
}

export function createSite(context: AuditedContext, request: CreateSiteRequest): Site {
  const site = buildNewSite(request, request.unitId ?? getDefaultUnitId(context));
  assertUnitWritable(context, site.unitId);
  return insertRecord(context, "sites", site);
}

export function updateSite(context: AuditedContext, siteId: string, { version, ...edit }: UpdateSiteRequest): Site {
  const site = getEditableRecord(context, "sites", siteId, version);
  if (edit.unitId !== undefined) {
    assertUnitWritable(context, edit.unitId);
  }
  return updateRecord(context, "sites", site, edit);
}

export function archiveSite(context: AuditedContext, siteId: string, version: number): Site {
  const site = getEditableRecord(context, "sites", siteId, version);
  const activities = listRecords(context, "activities", { siteId }).filter((activity) => !isActivityFinished(activity));
  assertSiteArchivable(site, listRecords(context, "assets", { siteId }).length, activities.length);
  return archiveRecord(context, "sites", site);
}
