import { ApiError, type Member, type Role } from "../schemas";

/** The one permission table. Which records a role can see is its scope; services add the rules about ownership. */
const ROLES_BY_PERMISSION = {
  "records.read": ["admin", "officer", "approver", "operator", "auditor"],
  /** Without it, the scope is the member's own work and the sites of their unit subtree. */
  "records.readAll": ["admin", "officer", "approver", "auditor"],
  "preferences.write": ["admin", "officer", "approver", "operator", "auditor"],
  "organization.write": ["admin"],
  "approvalLimits.write": ["admin", "officer"],
  "work.reassign": ["admin", "officer"],
  "processes.write": ["admin", "officer"],
  "processes.writeOwn": ["admin", "officer", "approver"],
  "activities.write": ["admin", "officer"],
  "activities.perform": ["admin", "officer", "approver", "operator"],
  "approvals.read": ["admin", "officer", "approver", "auditor"],
  "approvals.decide": ["admin", "officer", "approver"],
  "sites.write": ["admin", "officer", "operator"],
  "nonConformities.write": ["admin", "officer"],
  "nonConformities.open": ["admin", "officer", "operator"],
  "attachments.write": ["admin", "officer", "approver", "operator"],
  /** Adding photos to the surveys of other members, and removing their attachments. */
  "attachments.manage": ["admin", "officer"],
  "auditLog.read": ["admin", "officer", "auditor"],
  "controls.write": ["admin", "officer"],
  "model.acknowledge": ["admin", "officer", "approver", "operator"],
  "imports.run": ["admin", "officer"],
  "exports.run": ["admin", "officer", "auditor"],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}

export function assertPermission(member: Member, permission: Permission): void {
  if (!hasPermission(member.role, permission)) {
    throw new ApiError("forbidden", `role=${member.role} lacks permission=${permission}`);
  }
}
