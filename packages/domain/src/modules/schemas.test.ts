import { describe, expect, it } from "vitest";

import { coreModule } from "./manifests/core";
import { moduleManifestSchema } from "./schemas";

function listObligationIssues(overrides: object) {
  const obligations = [{ ...coreModule.obligations[0], ...overrides }];
  return moduleManifestSchema.safeParse({ ...coreModule, obligations }).error?.issues;
}

describe("moduleManifestSchema", () => {
  it.each([
    [{ fixedDate: "04-30" }, "exactly one of intervalMonths and fixedDate must be set"],
    [{ intervalMonths: null }, "exactly one of intervalMonths and fixedDate must be set"],
    [{ intervalMonths: null, fixedDate: "02-29" }, "fixedDate must be an MM-DD date that exists in every year"],
    [{ subjectType: "asset" }, "assetCategory must be set exactly when subjectType=asset"],
    [{ assetCategory: "lift" }, "assetCategory must be set exactly when subjectType=asset"],
    [{ filingLeadMonths: 6 }, "filingLeadMonths requires recurrenceAnchor=document_expiry"],
    [{ anchorDay: 31, recurrenceAnchor: "completion_date" }, "anchorDay requires recurrenceAnchor=due_date"],
  ])("refuses an obligation with %j", (overrides, expectedMessage) => {
    expect(listObligationIssues(overrides)).toMatchObject([{ message: expectedMessage }]);
  });

  it("refuses text that lacks a language", () => {
    expect(listObligationIssues({ title: { it: "Riunione" } })).toMatchObject([
      { path: ["obligations", 0, "title", "en"] },
    ]);
  });

  it("refuses an unknown field", () => {
    expect(listObligationIssues({ intervalDays: 7 })).toMatchObject([{ code: "unrecognized_keys" }]);
  });

  it("refuses an unknown tool", () => {
    const result = moduleManifestSchema.safeParse({ ...coreModule, tools: ["payroll"] });

    expect(result.error?.issues).toMatchObject([{ path: ["tools", 0] }]);
  });
});
