// The demo company and its people are invented.
import { randomUUID } from "node:crypto";

import type { Member, Organization, Role } from "@ottempera/domain";

import type { Transaction } from "../../apps/server/src/core/context";
import { storePasswordHash } from "../../apps/server/src/services/auth/passwords";
import { createMember } from "../../apps/server/src/services/members/creation";
import { switchModule } from "../../apps/server/src/services/modules";
import { createOrganization } from "../../apps/server/src/services/organization/creation";
import { createUnit } from "../../apps/server/src/services/units";
import { CONSULTANT_EMAIL, NEW_ADMIN_EMAIL, TEST_EMAIL_BY_ROLE } from "../logins";

const UNITS = {
  administration: { name: "Amministrazione e acquisti", parent: "root" },
  safety: { name: "Qualità, ambiente e sicurezza", parent: "root" },
  production: { name: "Produzione", parent: "root" },
  forli: { name: "Produzione Forlì", parent: "production" },
  cesena: { name: "Produzione Cesena", parent: "production" },
} as const;

const MEMBERS = {
  officer: { displayName: "Giulia Conti", role: "officer", unit: "safety", email: TEST_EMAIL_BY_ROLE.officer },
  approver: { displayName: "Paolo Ferri", role: "approver", unit: "root", email: TEST_EMAIL_BY_ROLE.approver },
  secondApprover: {
    displayName: "Elena Riva",
    role: "approver",
    unit: "production",
    email: "second.approver@example.com",
  },
  operator: { displayName: "Luca Neri", role: "operator", unit: "forli", email: TEST_EMAIL_BY_ROLE.operator },
  secondOperator: { displayName: "Sara Monti", role: "operator", unit: "cesena", email: "second.operator@example.com" },
  auditor: { displayName: "Anna De Santis", role: "auditor", unit: "root", email: TEST_EMAIL_BY_ROLE.auditor },
  consultant: { displayName: "Davide Serra", role: "officer", unit: "administration", email: CONSULTANT_EMAIL },
} as const satisfies Record<string, { displayName: string; role: Role; unit: DemoUnitKey; email: string }>;

const ENABLED_MODULE_KEYS = ["health_safety", "fire_safety", "environment", "facilities"];
const ITALIAN_SETTINGS = { timeZone: "Europe/Rome", language: "it" } as const;

export type DemoUnitKey = keyof typeof UNITS | "root";
export type DemoMemberKey = keyof typeof MEMBERS | "admin";

interface DemoCompany {
  organization: Organization;
  members: Record<DemoMemberKey, Member>;
  unitIds: Record<DemoUnitKey, string>;
}

export function createDemoCompany(transaction: Transaction, passwordHash: string): DemoCompany {
  const { organization, admin } = createOrganization(transaction, {
    ...ITALIAN_SETTINGS,
    name: "Officine Esempio S.p.A.",
    sector: "manufacturing",
    adminEmail: TEST_EMAIL_BY_ROLE.admin,
    adminName: "Marco Galli",
  });
  const context = { ...transaction, organization, member: admin };
  const unitIds = { root: admin.unitId } as DemoCompany["unitIds"];
  const members = { admin } as DemoCompany["members"];

  for (const [key, { name, parent }] of Object.entries(UNITS)) {
    unitIds[key as DemoUnitKey] = createUnit(context, { id: randomUUID(), name, parentId: unitIds[parent] }).id;
  }
  for (const [key, { unit, ...fields }] of Object.entries(MEMBERS)) {
    members[key as DemoMemberKey] = createMember(context, { ...fields, id: randomUUID(), unitId: unitIds[unit] });
  }
  Object.values(members).forEach((member) => storePasswordHash(transaction, member.userId, passwordHash));
  ENABLED_MODULE_KEYS.forEach((moduleKey) => switchModule(context, moduleKey, true));
  return { organization, members, unitIds };
}

/** One is the empty organization; the other gives the consultant a second membership. */
export function createEmptyOrganizations(transaction: Transaction, passwordHash: string): void {
  const { admin } = createOrganization(transaction, {
    ...ITALIAN_SETTINGS,
    name: "Nuova Impresa S.r.l.",
    sector: "construction",
    adminEmail: NEW_ADMIN_EMAIL,
    adminName: "Chiara Bassi",
  });
  storePasswordHash(transaction, admin.userId, passwordHash);
  createOrganization(transaction, {
    ...ITALIAN_SETTINGS,
    name: "Studio Esempio",
    sector: "services",
    adminEmail: CONSULTANT_EMAIL,
    adminName: MEMBERS.consultant.displayName,
  });
}
