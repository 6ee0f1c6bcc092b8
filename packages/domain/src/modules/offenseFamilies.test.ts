import { describe, expect, it } from "vitest";

import { findOffenseFamily, OFFENSE_FAMILIES } from "./offenseFamilies";
import { offenseFamilySchema } from "./schemas";

describe("OFFENSE_FAMILIES", () => {
  it("holds 27 families with distinct keys", () => {
    expect(OFFENSE_FAMILIES).toHaveLength(27);
    expect(new Set(OFFENSE_FAMILIES.map((family) => family.key)).size).toBe(27);
  });

  it("satisfies the schema", () => {
    expect(offenseFamilySchema.array().parse(OFFENSE_FAMILIES)).toEqual(OFFENSE_FAMILIES);
  });
});

describe("findOffenseFamily", () => {
  it.each([
    ["workplace_safety", "25-septies"],
    ["environmental", "25-undecies"],
  ])("resolves %s to article %s", (key, expectedArticle) => {
    expect(findOffenseFamily(key)?.article).toBe(expectedArticle);
  });

  it("returns undefined for an unknown key", () => {
    expect(findOffenseFamily("unknown")).toBeUndefined();
  });
});
