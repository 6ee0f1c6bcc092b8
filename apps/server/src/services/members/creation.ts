import { ApiError, type CreateMemberRequest, type Member } from "@ottempera/domain";

import type { AuditedContext } from "../../core/context";
import { getUnarchivedRecord, listRecords } from "../../core/recordQueries";
import { insertRecord } from "../../core/recordWrites";
import { findOrCreateUser } from "../auth/users";
import { buildInvitationMail } from "../mail/accountMails";
import { queueMail } from "../mail/queue";

/** Adds a membership without sending mail. An existing user keeps their password. */
export function createMember(context: AuditedContext, request: CreateMemberRequest): Member {
  const unit = getUnarchivedRecord(context, "units", request.unitId);
  const user = findOrCreateUser(context, request.email);
  if (listRecords(context, "members", { userId: user.id }).length > 0) {
    throw new ApiError("duplicate_member", `email=${request.email} is already a member`, { email: request.email });
  }
  return insertRecord(context, "members", {
    ...request,
    unitId: unit.id,
    userId: user.id,
    active: true,
    approvalLimitCents: 0,
    hasPassword: user.passwordHash !== null,
    language: context.organization.language,
    isDigestEnabled: true,
  });
}

export function queueInvitation(context: AuditedContext, member: Member): void {
  queueMail(
    context,
    member,
    buildInvitationMail(context.organization, member),
    member.hasPassword ? undefined : "invitation",
  );
}

export function inviteMember(context: AuditedContext, request: CreateMemberRequest): Member {
  const member = createMember(context, request);
  queueInvitation(context, member);
  return member;
}
