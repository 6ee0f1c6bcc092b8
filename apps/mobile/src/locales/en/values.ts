import { VALUE_LABELS } from "@ottempera/domain";

export const values = {
  ...VALUE_LABELS.en,
  everyMonths_one: "Every month",
  everyMonths_other: "Every {{count}} months",
  everyYears_one: "Every year",
  everyYears_other: "Every {{count}} years",
};
