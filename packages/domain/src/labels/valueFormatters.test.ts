import { expect, it } from "vitest";

import { formatMoney } from "./valueFormatters";

it("groups the thousands of a four-digit amount in Italian", () => {
  expect(formatMoney(500_000, { language: "it" })).toBe("5.000,00\u00a0€");
});
