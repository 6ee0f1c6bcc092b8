import type { LocalizedText, ModuleManifest } from "./schemas";

export const SECTORS: { key: string; name: LocalizedText }[] = [
  { key: "construction", name: { it: "Edilizia e costruzioni", en: "Construction" } },
  { key: "facilities", name: { it: "Immobili e facility management", en: "Facilities and real estate" } },
  { key: "utilities", name: { it: "Energia e acqua", en: "Energy and water utilities" } },
  { key: "manufacturing", name: { it: "Industria manifatturiera", en: "Manufacturing" } },
  { key: "services", name: { it: "Servizi", en: "Services" } },
  { key: "other", name: { it: "Altro", en: "Other" } },
];

/** Returns true when `manifest` is a sector module of `sector`, a key of `SECTORS`. */
export function isModuleSuggested(manifest: ModuleManifest, sector: string): boolean {
  return manifest.sector === sector;
}
