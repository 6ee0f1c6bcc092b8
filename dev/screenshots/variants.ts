import type { Language } from "@ottempera/domain";

export interface Variant {
  name: string;
  language: Language;
  colorScheme: "light" | "dark";
  viewport: { width: number; height: number };
  fontScale?: number;
  /** The scenes of a full run; by default, all of them. */
  sceneNames?: string[];
}

const SMALL_PHONE = { width: 360, height: 740 };

/** Between them they show each kind of layout. Running every scene in every variant would take too long. */
const LAYOUT_SCENE_NAMES = ["core-activities", "field-round"];

export const VARIANTS: Variant[] = [
  { name: "phone-it-light", language: "it", colorScheme: "light", viewport: SMALL_PHONE },
  { name: "phone-en-dark", language: "en", colorScheme: "dark", viewport: SMALL_PHONE },
  {
    name: "tablet-en-light",
    language: "en",
    colorScheme: "light",
    viewport: { width: 1100, height: 800 },
    sceneNames: LAYOUT_SCENE_NAMES,
  },
  {
    name: "phone-it-large-text",
    language: "it",
    colorScheme: "light",
    viewport: SMALL_PHONE,
    fontScale: 2,
    sceneNames: LAYOUT_SCENE_NAMES,
  },
];
