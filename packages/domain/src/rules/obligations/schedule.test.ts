import { describe, expect, it } from "vitest";

import { calculateFirstDueDate, getDefaultFirstDueDate } from "./schedule";
import { getObligation } from "../../modules";

describe("getDefaultFirstDueDate", () => {
  it.each([
    ["this year's fixed date, on that day", "mud_declaration", "2027-04-30", "2027-04-30"],
    ["next year's fixed date, once it has passed", "mud_declaration", "2027-05-01", "2028-04-30"],
    ["the end of the month", "rentri_data_transmission", "2027-02-10", "2027-02-28"],
    ["the statutory deadline", "energy_audit", "2027-01-15", "2027-12-05"],
    ["30 days, once the statutory deadline has passed", "energy_audit", "2028-01-01", "2028-01-31"],
    ["30 days, without a fixed deadline", "evacuation_drill", "2027-01-15", "2027-02-14"],
  ])("proposes %s", (_name, obligationKey, today, expectedDate) => {
    expect(getDefaultFirstDueDate(getObligation(obligationKey), today)).toBe(expectedDate);
  });
});

describe("calculateFirstDueDate", () => {
  it("adds the variant's interval to the last completion", () => {
    const timing = { variantIndex: 1, dateType: "last_completion", date: "2026-08-31" };

    expect(calculateFirstDueDate(getObligation("fgas_leak_check"), timing)).toBe("2027-02-28");
  });

  it("subtracts the filing lead time from the document's expiry", () => {
    const timing = { dateType: "document_expiry", date: "2029-05-20" };

    expect(calculateFirstDueDate(getObligation("wastewater_permit_renewal"), timing)).toBe("2028-05-20");
  });
});
