import {
  assertAdminRemains,
  assertCanEditMember,
  assertEmailAvailable,
  assertInvitationPending,
  buildNewMember,
  getChangedFields,
  type CreateMemberRequest,
  type Member,
  type MemberEdit,
} from "@ottempera/domain";

import { enqueueCreate, enqueueUpdate } from "../../sync/enqueue";
import type { CommandContext } from "../context";
import { listRecords } from "../records";

export async function inviteMember(
  context: CommandContext,
  fields: Required<Omit<CreateMemberRequest, "id">>,
): Promise<Member> {
  const body = { ...fields, id: context.adapters.system.generateId() };
  assertEmailAvailable(await listRecords(context, "members"), body.email);
  const newRecord = buildNewMember(context.organization, body, body.unitId);
  return enqueueCreate(context, "members", { label: body.displayName, path: "/members", body, newRecord });
}

/** `member` is the copy that the user edited, which may be older than the cached one. */
export async function updateMember(context: CommandContext, member: Member, edit: MemberEdit): Promise<void> {
  const changedFields = getChangedFields(member, edit);
  assertCanEditMember(context.member, member, edit);
  assertAdminRemains(await listRecords(context, "members"), member, edit);
  await enqueueUpdate(context, "members", member, {
    action: "update",
    label: member.displayName,
    path: `/members/${member.id}`,
    body: changedFields,
    changedFields,
  });
}

export async function resendInvitation(context: CommandContext, member: Member): Promise<void> {
  assertInvitationPending(member);
  await enqueueUpdate(context, "members", member, {
    action: "resend_invitation",
    label: member.displayName,
    path: `/members/${member.id}/resend-invitation`,
  });
}
