import type { Language } from "@ottempera/domain";

import { defineSetting } from "../database/settings";

export interface Preferences {
  language: Language | "system";
  theme: "light" | "dark" | "system";
  remindsBeforeDueDate: boolean;
  remindsOnDueDate: boolean;
}

export const preferencesSetting = defineSetting<Preferences>("preferences", {
  language: "system",
  theme: "system",
  remindsBeforeDueDate: true,
  remindsOnDueDate: true,
});
