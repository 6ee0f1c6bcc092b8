import { hasPermission, roleSchema, type Permission } from "@ottempera/domain";
import { inArray, not, sql, type SQL } from "drizzle-orm";

import { members } from "../../database/schema";

/** Matches the active members whose role has `permission`. */
export function matchPermission(permission: Permission): SQL {
  const roles = roleSchema.options.filter((role) => hasPermission(role, permission));
  return sql`(${members.active} and ${inArray(members.role, roles)})`;
}

/** The SQL form of `findOwnerError`. */
export const cannotHoldWork = not(matchPermission("activities.perform"));
