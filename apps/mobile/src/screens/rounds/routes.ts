import type { RouteTable } from "../routeTypes";

export type RoundRouteParams = {
  RoundList: { moduleKey: string };
};

export const roundRoutes: RouteTable<RoundRouteParams> = {};
