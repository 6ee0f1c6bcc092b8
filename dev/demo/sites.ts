// The demo company's sites and assets. The addresses are invented.
import { randomUUID } from "node:crypto";

import type { CreateSiteRequest } from "@ottempera/domain";

import type { DemoUnitKey } from "./company";
import type { Demo } from "./demo";
import type { WriteContext } from "../../apps/server/src/core/context";
import { createAsset } from "../../apps/server/src/services/assets";
import { createSite } from "../../apps/server/src/services/sites";

const ASSET_TYPES = {
  EST: { category: "fire_extinguisher", names: ["Estintore a polvere 6 kg", "Estintore a CO2 5 kg"] },
  IDR: { category: "fire_hydrant", names: ["Idrante a muro UNI 45", "Naspo UNI 25"] },
  PTF: { category: "fire_door", names: ["Porta tagliafuoco EI 120", "Porta tagliafuoco EI 60"] },
  RIV: { category: "fire_detection_system", names: ["Centrale di rivelazione fumi"] },
  ATT: { category: "work_equipment", names: ["Carrello elevatore", "Pressa piegatrice", "Tornio CNC", "Troncatrice"] },
  TER: { category: "earthing_system", names: ["Impianto di terra generale"] },
  CLI: { category: "fgas_equipment", names: ["Climatizzatore VRF", "Essiccatore aria compressa"] },
  CAL: { category: "heating_system", names: ["Caldaia a condensazione 115 kW"] },
  ASC: { category: "lift", names: ["Ascensore 630 kg"] },
  SCA: { category: "Scaffalatura", names: ["Scaffalatura portapallet"] },
};
type AssetTypeCode = keyof typeof ASSET_TYPES;

interface DemoSite {
  fields: Omit<CreateSiteRequest, "id">;
  unit: DemoUnitKey;
  codePrefix: string;
  positions: string[];
  assetCounts: Partial<Record<AssetTypeCode, number>>;
}

const SITES: DemoSite[] = [
  {
    fields: { name: "Stabilimento di Forlì", addressText: "Via dell'Esempio 12, Forlì", lat: 44.2381, lon: 12.0794 },
    unit: "forli",
    codePrefix: "FO",
    positions: ["Ingresso merci", "Reparto presse", "Torneria", "Verniciatura", "Piano interrato", "Spogliatoi"],
    assetCounts: { EST: 24, IDR: 5, PTF: 4, RIV: 1, ATT: 4, TER: 1, CLI: 2, CAL: 1 },
  },
  {
    fields: { name: "Stabilimento di Cesena", addressText: "Via del Campione 48, Cesena", lat: 44.1652, lon: 12.2207 },
    unit: "cesena",
    codePrefix: "CE",
    positions: ["Locale tecnico", "Montaggio", "Saldatura", "Collaudo", "Mensa"],
    assetCounts: { EST: 16, IDR: 4, PTF: 3, RIV: 1, ATT: 3, TER: 1, CLI: 1, CAL: 1 },
  },
  {
    fields: { name: "Magazzino di Forlimpopoli", addressText: "Via del Modello 5, Forlimpopoli" },
    unit: "production",
    codePrefix: "MG",
    positions: ["Baia di carico", "Corsia A", "Corsia B", "Ricarica carrelli"],
    assetCounts: { EST: 8, IDR: 2, ATT: 1, TER: 1, SCA: 3 },
  },
  {
    fields: { name: "Uffici direzionali", addressText: "Corso della Prova 101, Forlì", lat: 44.2226, lon: 12.0408 },
    unit: "administration",
    codePrefix: "UF",
    positions: ["Piano terra", "Primo piano", "Archivio", "Sala server"],
    assetCounts: { EST: 6, PTF: 1, TER: 1, CLI: 1, CAL: 1, ASC: 1 },
  },
];

function createSiteAssets(
  context: WriteContext,
  siteId: string,
  { codePrefix, positions, assetCounts }: DemoSite,
): void {
  for (const [typeCode, assetCount] of Object.entries(assetCounts)) {
    const { category, names } = ASSET_TYPES[typeCode as AssetTypeCode];
    for (let index = 0; index < assetCount; index += 1) {
      createAsset(context, {
        id: randomUUID(),
        siteId,
        category,
        code: `${codePrefix}-${typeCode}-${String(index + 1).padStart(3, "0")}`,
        name: names[index % names.length],
        position: positions[index % positions.length],
        serialNumber: `${typeCode}${204_100 + index * 37}${codePrefix}`,
      });
    }
  }
}

export function createSitesAndAssets({ runAs, members, unitIds }: Demo): Promise<void> {
  return runAs(members.officer, (context) => {
    for (const site of SITES) {
      const { id } = createSite(context, { ...site.fields, id: randomUUID(), unitId: unitIds[site.unit] });
      createSiteAssets(context, id, site);
    }
  });
}
