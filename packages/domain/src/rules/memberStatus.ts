import { ApiError, type Member } from "../schemas";

/** An invited member has no password until they accept the invitation. */
export function canSignIn({ active, hasPassword }: Member): boolean {
  return active && hasPassword;
}

export function buildInactiveMemberError({ id, displayName }: Member): ApiError {
  return new ApiError("member_inactive", `memberId=${id} is deactivated`, { name: displayName });
}

export function assertMemberActive(member: Member): void {
  if (!member.active) {
    throw buildInactiveMemberError(member);
  }
}
