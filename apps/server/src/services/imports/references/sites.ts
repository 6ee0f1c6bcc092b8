import type { CreateSiteRequest, Site } from "@ottempera/domain";

import type { IndexKey, RecordIndex } from "./recordIndex";
import type { OrganizationContext } from "../../../core/context";
import { generateRecordId } from "../../../core/recordId";
import { getUnarchivedRecord } from "../../../core/recordQueries";
import { createSite } from "../../sites";
import { isRecordId } from "../cells/scalars";
import { CellError } from "../cells/values";
import type { RowContext } from "../importer";
import { iterateRecords } from "../storedRecords";

export interface SiteReference {
  /** The field that an error is reported on. */
  field: "name" | "siteId";
  name: string;
  address: string | undefined;
}

function listSiteKeys({ name, addressText }: Site): IndexKey[] {
  return [
    ["siteName", name],
    ["site", name, addressText],
  ];
}

export async function indexSites(context: OrganizationContext, index: RecordIndex): Promise<void> {
  for await (const site of iterateRecords(context, "sites")) {
    index.addId(site.id, listSiteKeys(site));
  }
}

/** A blank address cell selects the site that has no address, if there is one; otherwise the name alone decides. */
function listSiteIds({ index, mapping }: RowContext, { name, address }: SiteReference): string[] {
  const exactIds = index.listIds(["site", name, address ?? ""]);
  const hasAddressColumn = "addressText" in mapping || "siteAddress" in mapping;
  return address !== undefined || (hasAddressColumn && exactIds.length > 0)
    ? exactIds
    : index.listIds(["siteName", name]);
}

export function findSite(context: RowContext, { field, name, address }: SiteReference): Site | undefined {
  if (field === "siteId" && isRecordId(name)) {
    return getUnarchivedRecord(context, "sites", name);
  }
  const siteIds = listSiteIds(context, { field, name, address });
  if (siteIds.length > 1) {
    const code = address === undefined ? "import_site_ambiguous" : "import_value_ambiguous";
    throw new CellError(
      field,
      code,
      `${siteIds.length} sites have this name, and the row's address does not select one`,
    );
  }
  return siteIds[0] === undefined ? undefined : getUnarchivedRecord(context, "sites", siteIds[0]);
}

export function createIndexedSite(context: RowContext, fields: Omit<CreateSiteRequest, "id">): Site {
  const site = createSite(context, { ...fields, id: generateRecordId() });
  context.effects.indexEntries.push({ id: site.id, keys: listSiteKeys(site) });
  return site;
}

/** Creates the site that an asset or an activity names. */
export function createReferencedSite(context: RowContext, { name, address }: SiteReference): Site {
  context.effects.newRecords.push({ collection: "sites", name: address ? `${name} (${address})` : name });
  return createIndexedSite(context, { name, addressText: address });
}
