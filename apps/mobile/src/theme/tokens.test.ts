import { describe, expect, it } from "vitest";

import { COLORS_BY_SCHEME } from "./tokens";

// The formulas and thresholds are those of WCAG 2.2, success criteria 1.4.3 and 1.4.11.
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))("the %s scheme", (_scheme, colors) => {
  const surfaceNames = ["page", "card", "inset", "primaryTint"];

  it.each([
    ...surfaceNames.flatMap((surfaceName) => [
      ["text", surfaceName],
      ["textSecondary", surfaceName],
    ]),
    ["primary", "page"],
    ["primary", "card"],
    ["primary", "primaryTint"],
    ["onPrimary", "primary"],
    ["onAccent", "accent"],
    ["onHeader", "header"],
    ["onHeaderSecondary", "header"],
  ])("gives %s on %s a contrast of 4.5", (foregroundName, backgroundName) => {
    expect(calculateContrast(colors[foregroundName], colors[backgroundName])).toBeGreaterThanOrEqual(4.5);
  });

  describe.each(Object.entries(colors.tones))("%s text", (_tone, { text, fill }) => {
    it.each(Object.entries({ fill, page: colors.page, card: colors.card }))(
      "has a contrast of 4.5 on %s",
      (_name, background) => {
        expect(calculateContrast(text, background)).toBeGreaterThanOrEqual(4.5);
      },
    );
  });

  it.each(["page", "card"])("gives the input border on %s a contrast of 3", (backgroundName) => {
    expect(calculateContrast(colors.inputBorder, colors[backgroundName])).toBeGreaterThanOrEqual(3);
  });
});
