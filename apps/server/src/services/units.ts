import {
  assertValidUnitParent,
  getRootUnit,
  listUnitDeletionBlockers,
  type CreateUnitBody,
  type OrgUnit,
  type UpdateUnitRequest,
} from "@ottempera/domain";
import { and, eq, isNull } from "drizzle-orm";

import { openModelReview } from "./model/review";
import type { AuditedContext } from "../core/context";
import { getEditableRecord } from "../core/editableRecord";
import { getUnarchivedRecord, listRecords } from "../core/recordQueries";
import { getRecordColumns } from "../core/recordTables";
import { archiveRecord, insertRecord, updateRecord } from "../core/recordWrites";
import { processes } from "../models";

/** Returns the unarchived unit that a request names, or the root unit when it names none. */
export function getUnitOrRoot(context: AuditedContext, unitId: string | null | undefined): OrgUnit {
  return unitId ? getUnarchivedRecord(context, "units", unitId) : getRootUnit(listRecords(context, "units"));
}

export function createUnit(context: AuditedContext, request: CreateUnitBody): OrgUnit {
  const parentId = getUnitOrRoot(context, request.parentId).id;
  assertValidUnitParent(listRecords(context, "units"), request.id, parentId);
  const unit = insertRecord(context, "units", { ...request, parentId });
  openModelReview(context);
  return unit;
}

export function updateUnit(context: AuditedContext, unitId: string, { version, ...edit }: UpdateUnitRequest): OrgUnit {
  const unit = getEditableRecord(context, "units", unitId, version);
  if (edit.parentId !== undefined) {
    const parent = getUnarchivedRecord(context, "units", edit.parentId);
    assertValidUnitParent(listRecords(context, "units"), unit.id, parent.id);
  }
  const updatedUnit = updateRecord(context, "units", unit, edit);
  if (updatedUnit.version !== unit.version) {
    openModelReview(context);
  }
  return updatedUnit;
}

/**
 * `unit` has no members, so its processes route to the same approvers from its parent. Those of disabled modules move
 * too, or they would return outside the unit tree.
 */
function moveProcessesToParent(context: AuditedContext, unit: OrgUnit): void {
  const isInUnit = and(eq(processes.orgId, unit.orgId), eq(processes.unitId, unit.id), isNull(processes.archivedAt));
  for (const process of context.database.select(getRecordColumns(processes)).from(processes).where(isInUnit).all()) {
    updateRecord(context, "processes", process, { unitId: unit.parentId ?? undefined }, { raisesVersion: false });
  }
}

export function archiveUnit(context: AuditedContext, unitId: string, version: number): OrgUnit {
  const unit = getEditableRecord(context, "units", unitId, version);
  const [blocker] = listUnitDeletionBlockers(unit, {
    childCount: listRecords(context, "units", { parentId: unit.id }).length,
    memberCount: listRecords(context, "members", { unitId: unit.id }).length,
    siteCount: listRecords(context, "sites", { unitId: unit.id }).length,
  });
  if (blocker) {
    throw blocker;
  }
  moveProcessesToParent(context, unit);
  const archivedUnit = archiveRecord(context, "units", unit);
  openModelReview(context);
  return archivedUnit;
}
