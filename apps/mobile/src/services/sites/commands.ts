import {
  assertNotArchived,
  assertSiteArchivable,
  assertUnitInScope,
  buildNewSite,
  getChangedFields,
  type CreateSiteRequest,
  type Site,
  type UpdateSiteRequest,
} from "@ottempera/domain";

import { enqueueCreate, enqueueUpdate } from "../../sync/enqueue";
import { countActivities } from "../activities/list";
import { countAssets } from "../assets/list";
import type { CommandContext } from "../context";
import { listRecords } from "../records";

export async function createSite(context: CommandContext, fields: Omit<CreateSiteRequest, "id">): Promise<Site> {
  const request = { ...fields, id: context.adapters.system.generateId() };
  const newRecord = buildNewSite(request, fields.unitId ?? context.member.unitId);
  assertUnitInScope(context.member, newRecord.unitId, await listRecords(context, "units"));
  return enqueueCreate(context, "sites", { label: newRecord.name, path: "/sites", body: newRecord, newRecord });
}

/** `site` is the copy that the user edited, which may be older than the cached one. */
export async function updateSite(
  context: CommandContext,
  site: Site,
  edit: Omit<UpdateSiteRequest, "version">,
): Promise<void> {
  assertNotArchived(site);
  const changedFields = getChangedFields(site, edit);
  if (changedFields.unitId !== undefined) {
    assertUnitInScope(context.member, changedFields.unitId, await listRecords(context, "units"));
  }
  await enqueueUpdate(context, "sites", site, {
    action: "update",
    label: edit.name ?? site.name,
    path: `/sites/${site.id}`,
    body: changedFields,
    changedFields,
  });
}

export async function archiveSite(context: CommandContext, site: Site): Promise<void> {
  const filter = { siteId: site.id };
  assertSiteArchivable(site, await countAssets(context, filter), await countActivities(context, filter));
  await enqueueUpdate(context, "sites", site, { action: "archive", label: site.name, path: `/sites/${site.id}` });
}
