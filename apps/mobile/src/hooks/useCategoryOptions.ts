import { getAssetCategoryName } from "@ottempera/domain";

import { useLanguage } from "./useFormatter";
import { useCacheQuery } from "./useQueries";
import { countAssetsByCategory } from "../services/assets/list";
import type { Option } from "../services/options";

/** Returns the asset categories in use and `extraCategories`, by name. */
export function useCategoryOptions(extraCategories: string[] = []): Option[] {
  const language = useLanguage();
  const query = useCacheQuery(["countAssetsByCategory"], (context) => countAssetsByCategory(context, {}));
  const usedCategories = (query.data ?? []).map(({ category }) => category);
  return [...new Set([...usedCategories, ...extraCategories])]
    .map((category) => ({ value: category, label: getAssetCategoryName(category, language) }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
