import type { OrgUnit, Site } from "@ottempera/domain";

import { countAssetsByCategory, type CategoryCount } from "../assets/list";
import type { QueryContext } from "../context";
import { findRecord, getRecord } from "../records";

export interface SiteDetail {
  site: Site;
  unit: OrgUnit | null;
  categoryCounts: CategoryCount[];
}

export async function getSiteDetail(context: QueryContext, siteId: string): Promise<SiteDetail> {
  const site = await getRecord(context, "sites", siteId);
  return {
    site,
    unit: await findRecord(context, "units", site.unitId),
    categoryCounts: await countAssetsByCategory(context, { siteId }),
  };
}
