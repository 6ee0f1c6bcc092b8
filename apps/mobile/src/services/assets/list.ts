import { ASSET_CATEGORIES, type Asset, type Condition, type Site } from "@ottempera/domain";
import { and, count, desc, eq, inArray, isNull, or, sql, type SQL } from "drizzle-orm";

import { matchOptional } from "../../database/cache";
import { assets, sites } from "../../database/schema";
import { matchSearch, normalizeSearchText } from "../../database/search";
import type { PageRange, QueryContext } from "../context";

export interface AssetFilter {
  search?: string;
  siteId?: string;
  category?: string;
  condition?: Condition;
}

export interface AssetSummary {
  asset: Asset;
  site: Site | null;
}

export interface CategoryCount {
  category: string;
  assetCount: number;
}

/** A word matches the asset's own text or the name of its category, in either language. */
function matchSearchWord(word: string): SQL | undefined {
  const categoryKeys = ASSET_CATEGORIES.filter(({ name }) =>
    normalizeSearchText(`${name.it} ${name.en}`).includes(word),
  ).map(({ key }) => key);
  return or(
    matchSearch(assets, word),
    inArray(assets.category, categoryKeys),
    sql`instr(lower(${assets.category}), ${word}) > 0`,
  );
}

function matchFilter({ search = "", siteId, category, condition }: AssetFilter): SQL | undefined {
  return and(
    isNull(assets.archivedAt),
    matchOptional(assets.siteId, siteId),
    matchOptional(assets.category, category),
    matchOptional(assets.condition, condition),
    ...normalizeSearchText(search).split(/\s+/).filter(Boolean).map(matchSearchWord),
  );
}

export async function countAssets({ database }: QueryContext, filter: AssetFilter): Promise<number> {
  return database.$count(assets, matchFilter(filter));
}

export async function listAssets(
  { database }: QueryContext,
  filter: AssetFilter,
  { offset, limit }: PageRange,
): Promise<AssetSummary[]> {
  return database
    .select({ asset: assets.record, site: sites.record })
    .from(assets)
    .leftJoin(sites, eq(sites.id, assets.siteId))
    .where(matchFilter(filter))
    .orderBy(assets.normalizedCode, sql`${assets}.rowid`)
    .limit(limit)
    .offset(offset);
}

/** Returns the categories in use, most frequent first. */
export async function countAssetsByCategory({ database }: QueryContext, filter: AssetFilter): Promise<CategoryCount[]> {
  return database
    .select({ category: sql<string>`${assets.category}`, assetCount: count() })
    .from(assets)
    .where(matchFilter(filter))
    .groupBy(assets.category)
    .orderBy(desc(count()), assets.category);
}
