import { buildBaseRecord, CORE_MODULE_KEY, type Member, type Organization } from "@ottempera/domain";

import type { AuditedContext, Transaction } from "../../core/context";
import { generateRecordId } from "../../core/recordId";
import { insertRecord } from "../../core/recordWrites";
import { createMember } from "../members/creation";
import { switchModule } from "../modules";

interface NewOrganization extends Pick<Organization, "name" | "sector" | "timeZone" | "language"> {
  adminEmail: string;
  adminName: string;
}

/** Creates an organization with its root unit, the core module and its first admin. */
export function createOrganization(
  transaction: Transaction,
  { adminEmail, adminName, ...fields }: NewOrganization,
): { organization: Organization; admin: Member } {
  const id = generateRecordId();
  const newOrganization = { ...fields, id, whistleblowingUrl: null };
  const organization = { ...newOrganization, ...buildBaseRecord(id, id, transaction.now) };
  const context: AuditedContext = { ...transaction, organization, member: null };

  insertRecord(context, "organizations", newOrganization);
  switchModule(context, CORE_MODULE_KEY, true);
  const rootUnit = insertRecord(context, "units", { id: generateRecordId(), name: fields.name, parentId: null });
  const admin = createMember(context, {
    id: generateRecordId(),
    email: adminEmail,
    displayName: adminName,
    role: "admin",
    unitId: rootUnit.id,
  });
  return { organization, admin };
}
