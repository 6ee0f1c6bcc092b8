import { describe, expect, it } from "vitest";

import { ASSET_CATEGORIES, getAssetCategoryName, normalizeAssetCategory } from "./assetCategories";
import { MODULES } from "./catalog";

describe("ASSET_CATEGORIES", () => {
  it("holds 18 categories", () => {
    expect(ASSET_CATEGORIES).toHaveLength(18);
  });

  it("has the same name for a category in every module that declares it", () => {
    expect(ASSET_CATEGORIES).toEqual(expect.arrayContaining(MODULES.flatMap((manifest) => manifest.assetCategories)));
  });
});

describe("getAssetCategoryName", () => {
  it.each([
    ["it", "Estintore"],
    ["en", "Fire extinguisher"],
  ])("returns the catalog name in language %s", (language, expectedName) => {
    expect(getAssetCategoryName("fire_extinguisher", language)).toBe(expectedName);
  });

  it.each(["Defibrillatore DAE", "constructor"])("returns the user's category %s unchanged", (category) => {
    expect(getAssetCategoryName(category, "en")).toBe(category);
  });
});

describe("normalizeAssetCategory", () => {
  it.each(["FIRE_EXTINGUISHER", " estintore ", "Fire Extinguisher"])("ignores case and outer spaces in %j", (text) => {
    expect(normalizeAssetCategory(text)).toBe("fire_extinguisher");
  });

  it.each(ASSET_CATEGORIES)("maps both names of $key to its key", ({ key, name }) => {
    expect([name.it, name.en].map(normalizeAssetCategory)).toEqual([key, key]);
  });

  it("only trims text that matches no category", () => {
    expect(normalizeAssetCategory(" Estintore carrellato ")).toBe("Estintore carrellato");
  });
});
