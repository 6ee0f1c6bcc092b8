import { MODULES } from "./catalog";
import type { AssetCategory } from "./schemas";
import type { Language } from "../schemas/common";

const categoriesByKey = new Map(
  MODULES.flatMap((manifest) => manifest.assetCategories).map((category) => [category.key, category]),
);

/** A category that several modules declare is listed once. */
export const ASSET_CATEGORIES: AssetCategory[] = [...categoriesByKey.values()];

const keysByLowercaseText = new Map(
  ASSET_CATEGORIES.flatMap(({ key, name }) => [key, ...Object.values(name)].map((text) => [text.toLowerCase(), key])),
);

/** Returns the catalog name of `category`, or `category` itself when it is the user's own text. */
export function getAssetCategoryName(category: string, language: Language): string {
  return categoriesByKey.get(category)?.name[language] ?? category;
}

/** Returns the key of the category whose key or name equals `text`, ignoring case; otherwise the trimmed `text`. */
export function normalizeAssetCategory(text: string): string {
  const trimmedText = text.trim();
  return keysByLowercaseText.get(trimmedText.toLowerCase()) ?? trimmedText;
}
