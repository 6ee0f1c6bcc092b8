import { describe, expect, it } from "vitest";

import { findModule, findObligation, MODULES, OBLIGATIONS } from "./catalog";
import { OFFENSE_FAMILIES } from "./offenseFamilies";
import { moduleManifestSchema } from "./schemas";
import { SECTORS } from "./sectors";
import { STANDARDS } from "./standards";

function listKeys(items: { key: string }[]) {
  return items.map((item) => item.key);
}

describe("MODULES", () => {
  it("lists the modules in display order, with their obligation counts", () => {
    expect(MODULES.map((manifest) => [manifest.key, manifest.obligations.length])).toEqual([
      ["core", 9],
      ["health_safety", 10],
      ["fire_safety", 10],
      ["environment", 10],
      ["privacy", 8],
      ["construction", 9],
      ["facilities", 10],
      ["utilities", 10],
    ]);
  });

  it("has one core module", () => {
    expect(listKeys(MODULES.filter((manifest) => manifest.isCore))).toEqual(["core"]);
  });

  it("gives the core module the 231 controls and the standards", () => {
    expect(findModule("core")?.tools).toEqual(["controls_231", "standards"]);
  });
});

describe.each(MODULES)("manifest $key", (manifest) => {
  const { obligations } = manifest;

  it("satisfies the schema", () => {
    expect(moduleManifestSchema.parse(manifest)).toEqual(manifest);
  });

  it("declares exactly the asset categories that its obligations use", () => {
    const usedKeys = obligations.flatMap((obligation) => obligation.assetCategory ?? []);

    expect(new Set(listKeys(manifest.assetCategories))).toEqual(new Set(usedKeys));
  });

  it("references only known offense families", () => {
    const usedKeys = [manifest, ...obligations].flatMap((item) => item.offenseKeys);

    expect(listKeys(OFFENSE_FAMILIES)).toEqual(expect.arrayContaining(usedKeys));
  });

  it("references only known standards", () => {
    const usedKeys = obligations.flatMap((obligation) => obligation.isoClauses).map((clause) => clause.standard);

    expect(listKeys(STANDARDS)).toEqual(expect.arrayContaining(usedKeys));
  });

  it("references a known sector or none", () => {
    expect([...listKeys(SECTORS), null]).toContain(manifest.sector);
  });

  it("enables inspection rounds exactly when it has an asset obligation", () => {
    const hasAssetObligation = obligations.some((obligation) => obligation.subjectType === "asset");

    expect(manifest.tools.includes("inspection_rounds")).toBe(hasAssetObligation);
  });

  it("enables certificates exactly when it has a person, contractor or document-expiry obligation", () => {
    const hasCertificateObligation = obligations.some(
      ({ subjectType, recurrenceAnchor }) =>
        ["person", "contractor"].includes(subjectType) || recurrenceAnchor === "document_expiry",
    );

    expect(manifest.tools.includes("certificates")).toBe(hasCertificateObligation);
  });
});

describe("OBLIGATIONS", () => {
  it("holds 76 obligations with distinct keys", () => {
    expect(OBLIGATIONS).toHaveLength(76);
    expect(new Set(listKeys(OBLIGATIONS)).size).toBe(76);
  });

  it.each([
    [true, true, 40],
    [true, false, 23],
    [false, false, 13],
  ])(
    "has sourceChecked=%s and intervalChecked=%s on %i obligations",
    (sourceChecked, intervalChecked, expectedCount) => {
      const matches = OBLIGATIONS.filter(
        (obligation) => obligation.sourceChecked === sourceChecked && obligation.intervalChecked === intervalChecked,
      );

      expect(matches).toHaveLength(expectedCount);
    },
  );

  it.each([
    ["worker_training_refresher", ["workplace_safety"]],
    ["evacuation_drill", ["workplace_safety"]],
    ["scaffold_check", ["workplace_safety"]],
    ["mud_declaration", ["environmental"]],
  ])("gives %s the offenseKeys of its module", (key, expectedKeys) => {
    expect(findObligation(key)?.offenseKeys).toEqual(expectedKeys);
  });

  it.each([
    ["substation_maintenance", ["workplace_safety"]],
    ["asbestos_condition_check", ["workplace_safety", "environmental"]],
    ["energy_certificate_renewal", []],
  ])("lets %s override the offenseKeys of its module", (key, expectedKeys) => {
    expect(findObligation(key)?.offenseKeys).toEqual(expectedKeys);
  });
});

describe("findModule", () => {
  it("returns the manifest with the key", () => {
    expect(findModule("fire_safety")?.name).toEqual({ it: "Antincendio", en: "Fire safety" });
  });

  it("returns undefined for an unknown key", () => {
    expect(findModule("constructor")).toBeUndefined();
  });
});

describe("findObligation", () => {
  it("returns the obligation with its moduleKey and defaults", () => {
    expect(findObligation("extinguisher_periodic_inspection")).toMatchObject({
      moduleKey: "fire_safety",
      intervalMonths: 6,
      fixedDate: null,
      intervalVariants: [],
      assetCategory: "fire_extinguisher",
    });
  });

  it.each(["unknown", null])("returns undefined for key=%s", (key) => {
    expect(findObligation(key)).toBeUndefined();
  });
});
