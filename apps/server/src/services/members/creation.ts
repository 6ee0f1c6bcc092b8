import {
  assertCurrentVersion,
  assertEmailAvailable,
  assertInvitationPending,
  buildNewMember,
  type CreateMemberRequest,
  type Member,
} from "@ottempera/domain";

import type { AuditedContext } from "../../core/context";
import { getRecord, listRecords } from "../../core/recordQueries";
import { auditRecord, insertRecord } from "../../core/recordWrites";
import { findOrCreateUser } from "../auth/users";
import { buildInvitationMail } from "../mail/accountMails";
import { queueMail } from "../mail/queue";
import { getUnitOrRoot } from "../units";

/** Adds a membership without sending mail. An existing user keeps their password. */
export function createMember(context: AuditedContext, request: CreateMemberRequest): Member {
  const unit = getUnitOrRoot(context, request.unitId);
  const user = findOrCreateUser(context, request.email);
  assertEmailAvailable(listRecords(context, "members", { userId: user.id }), request.email);
  return insertRecord(context, "members", {
    ...buildNewMember(context.organization, request, unit.id),
    userId: user.id,
    hasPassword: user.passwordHash !== null,
  });
}

function queueInvitation(context: AuditedContext, member: Member): void {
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

export function resendInvitation(context: AuditedContext, memberId: string, version: number): Member {
  const member = getRecord(context, "members", memberId);
  assertCurrentVersion(member, version);
  assertInvitationPending(member);
  queueInvitation(context, member);
  auditRecord(context, "members", member, "resend_invitation", {});
  return member;
}
