import {
  assertCurrentVersion,
  assertValidUnitParent,
  listUnitDeletionBlockers,
  type CreateUnitRequest,
  type OrgUnit,
  type UpdateUnitRequest,
} from "@ottempera/domain";

import { openModelReview } from "./model/review";
import type { AuditedContext } from "../core/context";
import { getUnarchivedRecord, listRecords } from "../core/recordQueries";
import { archiveRecord, insertRecord, updateRecord } from "../core/recordWrites";

export function createUnit(context: AuditedContext, request: CreateUnitRequest): OrgUnit {
  const parent = getUnarchivedRecord(context, "units", request.parentId);
  assertValidUnitParent(listRecords(context, "units"), request.id, parent.id);
  const unit = insertRecord(context, "units", request);
  openModelReview(context);
  return unit;
}

export function updateUnit(context: AuditedContext, unitId: string, { version, ...edit }: UpdateUnitRequest): OrgUnit {
  const unit = getUnarchivedRecord(context, "units", unitId);
  assertCurrentVersion(unit, version);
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

export function archiveUnit(context: AuditedContext, unitId: string, version: number): OrgUnit {
  const unit = getUnarchivedRecord(context, "units", unitId);
  assertCurrentVersion(unit, version);
  const [blocker] = listUnitDeletionBlockers(unit, {
    childCount: listRecords(context, "units", { parentId: unit.id }).length,
    memberCount: listRecords(context, "members", { unitId: unit.id }).length,
    siteCount: listRecords(context, "sites", { unitId: unit.id }).length,
  });
  if (blocker) {
    throw blocker;
  }
  // The unit has no members, so its processes route to the same approvers from the parent unit.
  for (const process of listRecords(context, "processes", { unitId: unit.id })) {
    updateRecord(context, "processes", process, { unitId: unit.parentId ?? undefined }, { raisesVersion: false });
  }
  const archivedUnit = archiveRecord(context, "units", unit);
  openModelReview(context);
  return archivedUnit;
}
