import type { ActivityFilter } from "../../services/activities/list";
import type { RouteTable } from "../routeTypes";
import { ActivityDetailScreen } from "./ActivityDetailScreen";
import { ActivityFormScreen } from "./ActivityFormScreen";
import { ActivityListScreen } from "./ActivityListScreen";

export type ActivityRouteParams = {
  ActivityList: ActivityFilter | undefined;
  ActivityDetail: { activityId: string };
  /** With `activityId` it edits; the other parameters preset a new activity. */
  ActivityForm: { activityId?: string; processId?: string; siteId?: string; assetId?: string };
};

export const activityRoutes: RouteTable<ActivityRouteParams> = {
  ActivityList: { component: ActivityListScreen, titleKey: "navigation.activities" },
  ActivityDetail: { component: ActivityDetailScreen, titleKey: "activities.detailTitle" },
  ActivityForm: { component: ActivityFormScreen, titleKey: "activities.new" },
};
