import type { RoundEntry } from "@ottempera/domain";

import { getSearchText, listSearchWords } from "../../database/search";

export const ROUND_VIEWS = ["remaining", "recorded", "not_passed"] as const;
export type RoundView = (typeof ROUND_VIEWS)[number];

function isInView({ survey }: RoundEntry, view: RoundView): boolean {
  switch (view) {
    case "remaining":
      return survey === null;
    case "recorded":
      return survey !== null;
    case "not_passed":
      return survey !== null && survey.result !== "passed";
  }
}

export function filterRoundEntries(entries: RoundEntry[], view: RoundView, search?: string): RoundEntry[] {
  const words = listSearchWords(search);
  return entries.filter(
    (entry) => isInView(entry, view) && words.every((word) => getSearchText(entry.asset).includes(word)),
  );
}
