import { expect, it } from "vitest";

import { escapeMissingGlyphs } from "./pdfStream";

it("keeps Latin, Greek and Cyrillic text", () => {
  expect(escapeMissingGlyphs("Città d’Arte · Ștefan Łukasz Ωμέγα Иван €\n—")).toBe(
    "Città d’Arte · Ștefan Łukasz Ωμέγα Иван €\n—",
  );
});

it("writes a character that the font lacks as its code point", () => {
  expect(escapeMissingGlyphs("中 ع 🔧")).toBe("[U+4E2D] [U+0639] [U+1F527]");
});
