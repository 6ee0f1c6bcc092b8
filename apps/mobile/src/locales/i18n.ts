import type { Language } from "@ottempera/domain";
import { createInstance, type i18n } from "i18next";

import { en } from "./en";
import { it } from "./it";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // React Native renders text, not markup, so there is nothing to escape.
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, it: { translation: it } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return instance;
}
