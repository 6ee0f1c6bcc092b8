import { expect, it } from "vitest";

import { selectLayoutOptions } from "./pdf";

it.each([
  [2999, {}],
  [3000, { features: [] }],
])("after a row of %i distinct words, lays out the next with %j", (wordCount, expectedOptions) => {
  const cachedWords = new Set();
  selectLayoutOptions(cachedWords, [Array.from({ length: wordCount }, (_, index) => `w${index}`).join(" ")]);

  expect(selectLayoutOptions(cachedWords, ["next row"])).toEqual(expectedOptions);
});
