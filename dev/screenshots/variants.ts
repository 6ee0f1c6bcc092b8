import type { Language } from "@ottempera/domain";

export interface Variant {
  name: string;
  language: Language;
  colorScheme: "light" | "dark";
  viewport: { width: number; height: number };
}

const SMALL_PHONE = { width: 360, height: 740 };

export const VARIANTS: Variant[] = [
  { name: "phone-it-light", language: "it", colorScheme: "light", viewport: SMALL_PHONE },
  { name: "phone-en-dark", language: "en", colorScheme: "dark", viewport: SMALL_PHONE },
  { name: "tablet-en-light", language: "en", colorScheme: "light", viewport: { width: 1100, height: 800 } },
];
