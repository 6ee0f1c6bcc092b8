import { describe, expect, it } from "vitest";

import { MODULES } from "./catalog";
import { isModuleSuggested } from "./sectors";

describe("isModuleSuggested", () => {
  it.each([
    ["construction", ["construction"]],
    ["facilities", ["facilities"]],
    ["utilities", ["utilities"]],
    ["services", []],
  ])("for sector=%s suggests %j", (sector, expectedKeys) => {
    const suggestedModules = MODULES.filter((manifest) => isModuleSuggested(manifest, sector));

    expect(suggestedModules.map((manifest) => manifest.key)).toEqual(expectedKeys);
  });
});
