import { VALUE_LABELS } from "@ottempera/domain";

import type { values as english } from "../en/values";

export const values: typeof english = {
  ...VALUE_LABELS.it,
  everyMonths_one: "Ogni mese",
  everyMonths_other: "Ogni {{count}} mesi",
  everyYears_one: "Ogni anno",
  everyYears_other: "Ogni {{count}} anni",
};
