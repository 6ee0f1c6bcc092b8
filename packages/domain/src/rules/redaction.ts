// The fields that a reader does not receive, although the record is in their scope.
import type { Member, NonConformity } from "../schemas";
import { hasPermission } from "./permissions";
import { buildBaseRecord } from "./records";

/** A reader with a restricted scope receives a colleague's id and name. Every other field holds a fixed value. */
export function redactMember(reader: Member, member: Member): Member {
  if (hasPermission(reader.role, "records.readAll") || member.id === reader.id) {
    return member;
  }
  return {
    ...buildBaseRecord(member.id, member.orgId, new Date(0)),
    displayName: member.displayName,
    userId: "",
    email: "",
    role: "operator",
    unitId: reader.unitId,
    active: true,
    approvalLimitCents: 0,
    hasPassword: false,
    language: "it",
    isDigestEnabled: false,
  };
}

/** A disciplinary decision is personal data: only the roles that read the audit log receive it. */
export function redactNonConformity(reader: Member, nonConformity: NonConformity): NonConformity {
  return hasPermission(reader.role, "auditLog.read")
    ? nonConformity
    : { ...nonConformity, disciplinaryOutcome: null, disciplinaryNote: null };
}
