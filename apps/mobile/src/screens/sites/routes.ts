import type { SiteFilter } from "../../services/sites/list";
import type { RouteTable } from "../routeTypes";
import { SiteDetailScreen } from "./SiteDetailScreen";
import { SiteFormScreen } from "./SiteFormScreen";
import { SiteListScreen } from "./SiteListScreen";

export type SiteRouteParams = {
  SiteList: SiteFilter | undefined;
  SiteDetail: { siteId: string };
  /** With `siteId` it edits. */
  SiteForm: { siteId?: string };
};

export const siteRoutes: RouteTable<SiteRouteParams> = {
  SiteList: { component: SiteListScreen, titleKey: "navigation.sites" },
  SiteDetail: { component: SiteDetailScreen, titleKey: "values.entityType.site" },
  SiteForm: { component: SiteFormScreen, titleKey: "field.site.new" },
};
