import { expect, it } from "vitest";

import { formatAmountInput, parseAmountCents } from "./amounts";

it.each([
  ["1250", 125_000],
  ["1250,5", 125_050],
  ["1250.50", 125_050],
  ["1.250,50", 125_050],
  ["1,250.50", 125_050],
  ["1.250.000", 125_000_000],
  ["€ 19,99", 1_999],
  ["0,07 €", 7],
])("reads %s as %i cents in both languages", (text, expectedCents) => {
  expect([parseAmountCents(text, "it"), parseAmountCents(text, "en")]).toEqual([expectedCents, expectedCents]);
});

it.each([
  ["1.500", "it", 150_000],
  ["1.500", "en", null],
  ["1,500", "it", null],
  ["1,500", "en", 150_000],
])("reads the ambiguous %s in language %s as %s", (text, language, expectedCents) => {
  expect(parseAmountCents(text, language)).toBe(expectedCents);
});

it.each(["", "-5", "1e3", "12.34.5", "1.25,50", "0.500", "1,2345", "12€50", "ten", "1234567890123"])(
  "refuses %j",
  (text) => {
    expect(parseAmountCents(text, "it")).toBeNull();
  },
);

it("formats an amount with the decimal separator of the language", () => {
  expect([formatAmountInput(125_050, "it"), formatAmountInput(125_050, "en")]).toEqual(["1250,50", "1250.50"]);
});
