import { listSubtreeUnitIds, type OrgUnit, type Site } from "@ottempera/domain";
import { and, eq, isNull } from "drizzle-orm";

import { isInList } from "../../database/conditions";
import { sites, units } from "../../database/schema";
import { matchSearch } from "../../database/search";
import { selectAssetCount } from "../assets/list";
import type { PageRange, QueryContext } from "../context";
import { listRecords } from "../records";

export interface SiteFilter {
  search?: string;
  /** Includes the unit's descendants. */
  unitId?: string;
}

export interface SiteSummary {
  site: Site;
  unit: OrgUnit | null;
  assetCount: number;
}

export async function listSites(
  context: QueryContext,
  { search, unitId }: SiteFilter,
  { offset, limit }: PageRange,
): Promise<SiteSummary[]> {
  const { database } = context;
  const isInUnit = unitId
    ? isInList(sites.unitId, listSubtreeUnitIds(await listRecords(context, "units"), unitId))
    : undefined;
  return database
    .select({ site: sites.record, unit: units.record, assetCount: selectAssetCount(sites.id) })
    .from(sites)
    .leftJoin(units, eq(units.id, sites.unitId))
    .where(and(isNull(sites.archivedAt), matchSearch(sites, search), isInUnit))
    .orderBy(sites.searchText, sites.id)
    .limit(limit)
    .offset(offset);
}
