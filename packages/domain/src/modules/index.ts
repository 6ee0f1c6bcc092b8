export * from "./assetCategories";
export * from "./catalog";
export * from "./offenseFamilies";
export type { AssetCategory, LocalizedText, ModuleManifest, ModuleTool, Obligation, OffenseFamily } from "./schemas";
export * from "./sectors";
export * from "./standards";
