import type { Site } from "@ottempera/domain";

import { updateSite } from "../../sites";
import { requireValue } from "../cells/values";
import type { Importer } from "../importer";
import { createIndexedSite, findSite, indexSites } from "../references/sites";
import { formatUnit, getOrCreateUnitId, indexUnits } from "../references/units";

export const siteImporter: Importer<Site> = {
  keyField: "name",

  async fillIndex(context, index) {
    await indexUnits(context, index);
    await indexSites(context, index);
  },

  saveRow(context, values) {
    const name = requireValue(values, "name");
    const site = findSite(context, { field: "name", name, address: values.addressText });
    const hasPoint = values.lat !== undefined || values.lon !== undefined;
    const fields = {
      ...(hasPoint && { lat: requireValue(values, "lat"), lon: requireValue(values, "lon") }),
      unitId: values.unitId && getOrCreateUnitId(context, values.unitId, site?.unitId),
    };
    return site
      ? { matchedRecord: site, record: updateSite(context, site.id, { ...fields, version: site.version }) }
      : { record: createIndexedSite(context, { ...fields, name, addressText: values.addressText }) };
  },

  formatRecord: (context, { name, addressText, lat, lon, unitId }) => ({
    name,
    addressText,
    lat,
    lon,
    unitId: formatUnit(context, unitId),
  }),
};
