import { ApiError, type Member, type NonConformity, type UpdateNonConformityRequest } from "../../schemas";
import { assertPermission } from "../permissions";
import { getChangedFields, type RecordChanges } from "../records";

export type NonConformityEdit = Omit<UpdateNonConformityRequest, "version">;

export function assertNonConformityOpen({ id, status, closedAt }: NonConformity): void {
  if (status === "closed") {
    throw new ApiError("non_conformity_closed", `nonConformityId=${id} was closed at ${closedAt} and is immutable`);
  }
}

/** Art. 6(2)(e): removing the mark would close a violation without a disciplinary decision. */
function assertViolationKept(nonConformity: NonConformity, edit: NonConformityEdit): void {
  if (nonConformity.isModelViolation && edit.isModelViolation === false) {
    throw new ApiError(
      "violation_irreversible",
      `art. 6(2)(e): nonConformityId=${nonConformity.id} stays a violation; close it with disciplinaryOutcome=no_action and a disciplinaryNote`,
    );
  }
}

/** Returns the fields that `edit` changes. An operator can change only the corrective action. */
export function getNonConformityChanges(
  { member, now }: { member: Member; now: Date },
  nonConformity: NonConformity,
  edit: NonConformityEdit,
): RecordChanges<NonConformity> {
  const { correctiveAction, ...fields } = getChangedFields(nonConformity, edit);
  if (Object.keys(fields).length > 0) {
    assertPermission(member, "nonConformities.write");
  }
  assertViolationKept(nonConformity, edit);
  if ("processId" in fields && nonConformity.activityId !== null) {
    throw new ApiError("non_conformity_link_mismatch", `processId is fixed by activityId=${nonConformity.activityId}`);
  }
  return correctiveAction === undefined
    ? fields
    : { ...fields, correctiveAction, correctiveActionBy: member.id, correctiveActionAt: now.toISOString() };
}
