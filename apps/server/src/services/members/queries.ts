import { ApiError, type Member } from "@ottempera/domain";

import type { AuditedContext } from "../../core/context";
import { getRecord } from "../../core/recordQueries";

export function getActiveMember(context: AuditedContext, memberId: string): Member {
  const member = getRecord(context, "members", memberId);
  if (!member.active) {
    throw new ApiError("member_inactive", `memberId=${memberId} is deactivated`, { name: member.displayName });
  }
  return member;
}
