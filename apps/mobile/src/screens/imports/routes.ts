import type { ImportEntityType } from "@ottempera/domain";

import type { PickedFile } from "../../adapters/mediaPicker";
import type { RouteTable } from "../routeTypes";
import { DataTransferScreen } from "./DataTransferScreen";
import { ImportScreen } from "./ImportScreen";
import { SiteReportsScreen } from "./SiteReportsScreen";

export type ImportRouteParams = {
  DataTransfer: undefined;
  Import: { entityType: ImportEntityType; file: PickedFile };
  SiteReports: { siteId: string };
};

export const importRoutes: RouteTable<ImportRouteParams> = {
  DataTransfer: { component: DataTransferScreen, titleKey: "navigation.dataTransfer" },
  Import: { component: ImportScreen, titleKey: "imports.import" },
  SiteReports: { component: SiteReportsScreen, titleKey: "imports.reports.title" },
};
