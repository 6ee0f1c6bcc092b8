import { ApiError, findModule, type OrgModule } from "@ottempera/domain";
import { and, eq } from "drizzle-orm";

import type { AuditedContext, OrganizationContext } from "../core/context";
import { generateRecordId } from "../core/recordId";
import { listRecords } from "../core/recordQueries";
import { insertRecord, updateRecord } from "../core/recordWrites";
import { activities, processes } from "../models";

export function assertModuleEnabled(context: OrganizationContext, moduleKey: string): void {
  const [orgModule] = listRecords(context, "orgModules", { moduleKey });
  if (!orgModule?.enabled) {
    throw new ApiError("module_disabled", `moduleKey=${moduleKey} is not enabled`);
  }
}

function hasActivities({ database, organization }: OrganizationContext, moduleKey: string): boolean {
  const isInModule = and(eq(processes.orgId, organization.id), eq(processes.moduleKey, moduleKey));
  const query = database
    .select({ id: activities.id })
    .from(processes)
    .innerJoin(activities, eq(activities.processId, processes.id));
  return query.where(isInModule).get() !== undefined;
}

export function switchModule(context: AuditedContext, moduleKey: string, enabled: boolean): OrgModule {
  const manifest = findModule(moduleKey);
  if (!manifest) {
    throw new ApiError("not_found", `moduleKey=${moduleKey} is not in the catalog`);
  }
  if (manifest.isCore && !enabled) {
    throw new ApiError("core_module_required", `moduleKey=${moduleKey} is the core module and cannot be disabled`);
  }
  const [orgModule] = listRecords(context, "orgModules", { moduleKey });
  if (orgModule?.enabled === enabled) {
    return orgModule;
  }
  const state = {
    enabled,
    changedAt: context.now.toISOString(),
    hasHiddenActivities: !enabled && hasActivities(context, moduleKey),
  };
  return orgModule
    ? updateRecord(context, "orgModules", orgModule, state)
    : insertRecord(context, "orgModules", { id: generateRecordId(), moduleKey, ...state });
}
