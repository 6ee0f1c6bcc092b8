import type { Readable } from "node:stream";

import {
  ApiError,
  buildAssetLabelPayload,
  getAssetCategoryName,
  normalizeAssetCategory,
  type Asset,
  type AssetLabelsQuery,
  type Site,
} from "@ottempera/domain";
import { and, count, eq, gt, isNull } from "drizzle-orm";

import { drawLabelSheets, type Label } from "./labelSheet";
import type { ReadContext } from "../../core/context";
import { iterateRows } from "../../core/paging";
import { createPdfStream, MAX_CACHED_WORD_COUNT } from "../../core/pdfStream";
import { assets } from "../../models";

const MAX_LABEL_COUNT = 10_000;

/** Returns a PDF with a label for each unarchived asset of `site`, in the order of their codes. */
export function createAssetLabels(
  { database, member }: ReadContext,
  site: Site,
  { category, language = member.language }: AssetLabelsQuery,
): Readable {
  const isSelected = and(
    eq(assets.siteId, site.id),
    isNull(assets.archivedAt),
    category === undefined ? undefined : eq(assets.category, normalizeAssetCategory(category)),
  );
  const assetCount = database.select({ value: count() }).from(assets).where(isSelected).get()?.value ?? 0;
  if (assetCount === 0) {
    throw new ApiError("report_no_assets", `siteId=${site.id} has no assets of category=${category ?? "any"}`);
  }
  if (assetCount > MAX_LABEL_COUNT) {
    const message = `assetCount=${assetCount} exceeds ${MAX_LABEL_COUNT}; select one category`;
    throw new ApiError("report_too_many_labels", message, { maxCount: MAX_LABEL_COUNT });
  }

  function readPage(lastAsset: Asset | undefined, limit: number): Asset[] {
    const isAfterLast = gt(assets.normalizedCode, lastAsset?.normalizedCode ?? "");
    return database
      .select()
      .from(assets)
      .where(and(isSelected, isAfterLast))
      .orderBy(assets.normalizedCode)
      .limit(limit)
      .all();
  }

  async function* generateLabels(): AsyncGenerator<Label> {
    for await (const asset of iterateRows(readPage)) {
      const details = [getAssetCategoryName(asset.category, language), asset.name, asset.position, site.name];
      yield {
        payload: buildAssetLabelPayload(asset.id),
        code: asset.code,
        details: details.filter((text) => text !== null),
      };
    }
  }

  // A label has room for a few words, and most of them repeat apart from its code.
  const hasLayoutCache = assetCount <= MAX_CACHED_WORD_COUNT;
  return createPdfStream({ title: site.name, language, hasLayoutCache }, (pdf) =>
    drawLabelSheets(pdf, generateLabels()),
  );
}
