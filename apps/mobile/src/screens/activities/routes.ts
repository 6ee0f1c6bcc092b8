import type { ActivityHistoryFilter } from "../../services/activities/history";
import type { ActivityFilter } from "../../services/activities/list";
import type { RouteTable } from "../routeTypes";
import { ActivityDetailScreen } from "./ActivityDetailScreen";
import { ActivityFormScreen } from "./ActivityFormScreen";
import { ActivityHistoryScreen } from "./ActivityHistoryScreen";
import { ActivityListScreen } from "./ActivityListScreen";

export type ActivityRouteParams = {
  ActivityList: ActivityFilter | undefined;
  ActivityHistory: ActivityHistoryFilter;
  ActivityDetail: { activityId: string };
  /** With `activityId` it edits; the other parameters preset a new activity. */
  ActivityForm: { activityId?: string; processId?: string; siteId?: string; assetId?: string };
};

export const activityRoutes: RouteTable<ActivityRouteParams> = {
  ActivityList: { component: ActivityListScreen, titleKey: "navigation.activities" },
  ActivityHistory: { component: ActivityHistoryScreen, titleKey: "activities.history.title" },
  ActivityDetail: { component: ActivityDetailScreen, titleKey: "activities.detailTitle" },
  ActivityForm: { component: ActivityFormScreen, titleKey: "activities.new" },
};
