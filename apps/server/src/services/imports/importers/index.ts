import type { ImportEntityType } from "@ottempera/domain";

import type { Importer } from "../importer";
import { activityImporter } from "./activities";
import { assetImporter } from "./assets";
import { memberImporter } from "./members";
import { siteImporter } from "./sites";

export const IMPORTERS: Record<ImportEntityType, Importer> = {
  sites: siteImporter,
  assets: assetImporter,
  members: memberImporter,
  activities: activityImporter,
};
