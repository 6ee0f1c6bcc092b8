// Test logins. Nothing outside dev/ and the tests imports them.
import type { Role } from "@ottempera/domain";

export const TEST_PASSWORD = "ottempera-dev";

export const TEST_EMAIL_BY_ROLE: Record<Role, string> = {
  admin: "admin@example.com",
  officer: "officer@example.com",
  approver: "approver@example.com",
  operator: "operator@example.com",
  auditor: "auditor@example.com",
};

/** The admin of an organization that has no data. */
export const NEW_ADMIN_EMAIL = "new.admin@example.com";

/** A member of two organizations. */
export const CONSULTANT_EMAIL = "consultant@example.com";
