import {
  assertAdminRemains,
  assertCanEditMember,
  assertCurrentVersion,
  type Member,
  type UpdateMemberRequest,
  type UpdatePreferencesRequest,
} from "@ottempera/domain";

import type { AuditedContext, WriteContext } from "../../core/context";
import { getRecord, getUnarchivedRecord, listRecords } from "../../core/recordQueries";
import { updateRecord } from "../../core/recordWrites";

export function updateMember(
  context: AuditedContext,
  memberId: string,
  { version, ...edit }: UpdateMemberRequest,
): Member {
  const member = getRecord(context, "members", memberId);
  if (context.member) {
    assertCanEditMember(context.member, member, edit);
  }
  assertCurrentVersion(member, version);
  assertAdminRemains(listRecords(context, "members", { role: "admin" }), member, edit);
  const unitId = edit.unitId && getUnarchivedRecord(context, "units", edit.unitId).id;
  return updateRecord(context, "members", member, { ...edit, unitId });
}

/** Preferences do not raise the version, so they never conflict with an admin's edit of the member. */
export function updateOwnPreferences(context: WriteContext, request: UpdatePreferencesRequest): Member {
  return updateRecord(context, "members", context.member, request, { raisesVersion: false });
}
