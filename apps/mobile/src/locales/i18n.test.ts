import { expect, it } from "vitest";

import { en } from "./en";
import { createI18n } from "./i18n";
import { it as italian } from "./it";

function extractPlaceholders(translations) {
  if (typeof translations === "string") {
    return new Set(translations.match(/{{(?!count}})\w+}}/g));
  }
  return Object.fromEntries(Object.entries(translations).map(([key, value]) => [key, extractPlaceholders(value)]));
}

it("uses the same placeholders in both languages", () => {
  expect(extractPlaceholders(italian)).toEqual(extractPlaceholders(en));
});

it.each([
  ["en", 1, "Offline — 1 changes pending"],
  ["it", 1, "Offline — 1 modifica in attesa"],
  ["it", 2, "Offline — 2 modifiche in attesa"],
])("words the %s offline banner for count=%i", (language, count, expectedText) => {
  expect(createI18n(language).t("common.offlineBanner", { count })).toBe(expectedText);
});

it("keeps interpolation syntax in a user's text as text", () => {
  expect(createI18n("en").t("common.removeItem", { name: "$t(common.save) {{name}} <b>" })).toBe(
    "Remove $t(common.save) {{name}} <b>",
  );
});
