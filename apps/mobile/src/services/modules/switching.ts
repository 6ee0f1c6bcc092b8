import { buildBaseRecord, type ModuleManifest } from "@ottempera/domain";

import { enqueueRequest } from "../../sync/enqueue";
import type { CommandContext } from "../context";
import { listRecords } from "../records";

export async function switchModule(context: CommandContext, manifest: ModuleManifest, enabled: boolean): Promise<void> {
  const { adapters, organization, member, now } = context;
  const changedFields = { enabled, changedAt: now.toISOString() };
  // The server assigns its own id to a module's first record, which then replaces this one.
  const newRecord = {
    ...buildBaseRecord(adapters.system.generateId(), organization.id, now),
    moduleKey: manifest.key,
    hasHiddenActivities: false,
  };
  const orgModules = await listRecords(context, "orgModules");
  const baseRecord = orgModules.find(({ moduleKey }) => moduleKey === manifest.key) ?? newRecord;
  await enqueueRequest(context, {
    action: "update",
    collection: "orgModules",
    recordId: baseRecord.id,
    label: manifest.name[member.language],
    method: "PUT",
    path: `/modules/${manifest.key}`,
    body: { enabled },
    localChanges: [{ collection: "orgModules", baseRecord, changedFields }],
  });
}
