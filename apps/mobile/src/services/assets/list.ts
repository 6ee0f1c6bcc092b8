import { getAssetCategoryName, type Asset, type Condition, type Site } from "@ottempera/domain";
import { and, desc, eq, inArray, isNull, not, or, sql, type Column, type SQL } from "drizzle-orm";

import { matchCommonValue, matchOptional } from "../../database/conditions";
import { assetCounts, assets, sites } from "../../database/schema";
import { listSearchWords, matchIndexedSearch, matchSearch, normalizeSearchText } from "../../database/search";
import type { PageRange, QueryContext } from "../context";

const isCounted = not(assetCounts.isArchived);
const totalAssetCount = sql<number>`coalesce(sum(${assetCounts.rowCount}), 0)`;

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

/** Returns the categories in use, most frequent first. */
export async function countAssetsByCategory(
  { database }: QueryContext,
  { siteId }: Pick<AssetFilter, "siteId">,
): Promise<CategoryCount[]> {
  return database
    .select({ category: assetCounts.category, assetCount: totalAssetCount })
    .from(assetCounts)
    .where(and(isCounted, matchOptional(assetCounts.siteId, siteId)))
    .groupBy(assetCounts.category)
    .orderBy(desc(totalAssetCount), assetCounts.category);
}

/** Returns the subquery that counts the unarchived assets of an outer query's site, and optionally of its category. */
export function selectAssetCount(siteId: Column, category?: Column | string): SQL<number> {
  const condition = and(
    isCounted,
    eq(assetCounts.siteId, siteId),
    category ? eq(assetCounts.category, category) : undefined,
  );
  return sql`(select ${totalAssetCount} from ${assetCounts} where ${condition})`;
}

export async function countAssets(context: QueryContext, filter: Pick<AssetFilter, "siteId">): Promise<number> {
  return (await countAssetsByCategory(context, filter)).reduce((sum, { assetCount }) => sum + assetCount, 0);
}

function getCategorySearchText(category: string): string {
  return normalizeSearchText(`${getAssetCategoryName(category, "it")} ${getAssetCategoryName(category, "en")}`);
}

/** A word matches the asset's own text or the name of its category, in either language. */
async function matchAssetSearch({ database }: QueryContext, search: string | undefined): Promise<SQL | undefined> {
  const words = listSearchWords(search);
  if (words.length === 0) {
    return undefined;
  }
  const rows = await database.selectDistinct({ category: assetCounts.category }).from(assetCounts);
  const listCategories = (word: string): string[] =>
    rows.map(({ category }) => category).filter((category) => getCategorySearchText(category).includes(word));
  const categoryWords = words.filter((word) => listCategories(word).length > 0);
  return and(
    await matchIndexedSearch(database, assets, words.filter((word) => !categoryWords.includes(word)).join(" ")),
    ...categoryWords.map((word) => or(matchSearch(assets, word), inArray(assets.category, listCategories(word)))),
  );
}

export async function listAssets(
  context: QueryContext,
  { search, siteId, category, condition }: AssetFilter,
  { offset, limit }: PageRange,
): Promise<AssetSummary[]> {
  return context.database
    .select({ asset: assets.record, site: sites.record })
    .from(assets)
    .leftJoin(sites, eq(sites.id, assets.siteId))
    .where(
      and(
        isNull(assets.archivedAt),
        matchOptional(assets.siteId, siteId),
        matchCommonValue(assets.category, category),
        matchCommonValue(assets.condition, condition),
        await matchAssetSearch(context, search),
      ),
    )
    .orderBy(assets.normalizedCode, assets.rowId)
    .limit(limit)
    .offset(offset);
}
