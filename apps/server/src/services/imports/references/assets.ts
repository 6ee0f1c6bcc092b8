import { normalizeAssetCode, type Asset } from "@ottempera/domain";

import type { OrganizationContext } from "../../../core/context";
import { listRecords } from "../../../core/recordQueries";

export function findAsset(context: OrganizationContext, siteId: string, code: string): Asset | undefined {
  return listRecords(context, "assets", { siteId, normalizedCode: normalizeAssetCode(code) })[0];
}
