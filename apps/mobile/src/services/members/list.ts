import { hasPermission, listSubtreeUnitIds, type Member, type Permission, type Role } from "@ottempera/domain";

import { members } from "../../database/schema";
import { matchSearch } from "../../database/search";
import type { QueryContext } from "../context";
import { listRecords } from "../records";

export const MEMBER_STATUSES = ["active", "invited", "deactivated"] as const;
type MemberStatus = (typeof MEMBER_STATUSES)[number];

export interface MemberFilter {
  search?: string;
  status?: MemberStatus;
  role?: Role;
  /** Matches the unit and its descendants. */
  unitId?: string;
  permission?: Permission;
}

export interface MemberSummary {
  member: Member;
  unitName?: string;
}

export function getMemberStatus(member: Member): MemberStatus {
  if (!member.active) {
    return "deactivated";
  }
  return member.hasPassword ? "active" : "invited";
}

/** Returns the members that match `filter`, by name. */
export async function listMembers(context: QueryContext, filter: MemberFilter): Promise<MemberSummary[]> {
  const units = await listRecords(context, "units");
  const unitNamesById = new Map(units.map((unit) => [unit.id, unit.name]));
  const unitIds = filter.unitId && listSubtreeUnitIds(units, filter.unitId);
  return (await listRecords(context, "members", matchSearch(members, filter.search)))
    .filter((member) => !filter.status || getMemberStatus(member) === filter.status)
    .filter((member) => !filter.role || member.role === filter.role)
    .filter((member) => !filter.permission || hasPermission(member.role, filter.permission))
    .filter((member) => !unitIds || unitIds.includes(member.unitId))
    .map((member) => ({ member, unitName: unitNamesById.get(member.unitId) }));
}
