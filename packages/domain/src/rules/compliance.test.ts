import { expect, it } from "vitest";

import { calculateCompliancePercentage } from "./compliance";

it.each([
  [2, 3, 67],
  [1, 8, 13],
  [0, 4, 0],
  [0, 0, null],
])("gives %i on time of %i due the percentage %s", (onTimeCount, dueCount, expectedPercentage) => {
  expect(calculateCompliancePercentage({ onTimeCount, dueCount })).toBe(expectedPercentage);
});
