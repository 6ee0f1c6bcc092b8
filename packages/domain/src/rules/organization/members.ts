import {
  ApiError,
  MAX_NAME_LENGTH,
  type CreateMemberRequest,
  type Member,
  type Organization,
  type UpdateMemberRequest,
} from "../../schemas";
import { assertMemberActive } from "../memberStatus";
import { assertPermission, hasPermission, type Permission } from "../permissions";
import { getChangedFields, type NewRecord } from "../records";

export type MemberEdit = Omit<UpdateMemberRequest, "version">;

/** Only the server knows the user behind the address, so it replaces `userId` and `hasPassword`. */
export function buildNewMember(
  organization: Organization,
  request: CreateMemberRequest,
  unitId: string,
): NewRecord<Member> {
  return {
    id: request.id,
    email: request.email,
    displayName: request.displayName ?? request.email.slice(0, MAX_NAME_LENGTH),
    role: request.role,
    unitId,
    userId: "",
    active: true,
    approvalLimitCents: 0,
    hasPassword: false,
    language: organization.language,
    isDigestEnabled: true,
  };
}

export function assertEmailAvailable(members: Member[], email: string): void {
  if (members.some((member) => member.email === email)) {
    throw new ApiError("duplicate_member", `email=${email} is already a member`, { email });
  }
}

export function assertInvitationPending(member: Member): void {
  assertMemberActive(member);
  if (member.hasPassword) {
    throw new ApiError("invitation_accepted", `memberId=${member.id} already has a password`, {
      name: member.displayName,
    });
  }
}

/** An officer can set an admin's limit, so that an organization's only admin can have one. */
function getLimitPermission(member: Member): Permission {
  return member.role === "admin" ? "approvalLimits.write" : "organization.write";
}

/** Decree 231/2001 art. 6(2)(c): nobody sets their own spending power. */
export function canSetApprovalLimit(actor: Member, member: Member): boolean {
  return actor.id !== member.id && hasPermission(actor.role, getLimitPermission(member));
}

export function assertCanEditMember(actor: Member, member: Member, edit: MemberEdit): void {
  if (actor.id === member.id && "approvalLimitCents" in getChangedFields(member, edit)) {
    throw new ApiError("own_approval_limit", `memberId=${actor.id} cannot set their own approvalLimitCents`);
  }
  const isLimitEdit = Object.keys(edit).every((fieldName) => fieldName === "approvalLimitCents");
  assertPermission(actor, isLimitEdit ? getLimitPermission(member) : "organization.write");
}

function isActiveAdmin(member: Member): boolean {
  return member.active && member.role === "admin";
}

/** Refuses an edit that would leave none of `members` able to sign in as an admin. */
export function assertAdminRemains(members: Member[], member: Member, edit: MemberEdit): void {
  const removesAdmin = isActiveAdmin(member) && !isActiveAdmin({ ...member, ...getChangedFields(member, edit) });
  if (removesAdmin && !members.some((other) => other.id !== member.id && isActiveAdmin(other) && other.hasPassword)) {
    throw new ApiError("last_admin", `memberId=${member.id} is the last active admin who has set a password`, {
      name: member.displayName,
    });
  }
}
