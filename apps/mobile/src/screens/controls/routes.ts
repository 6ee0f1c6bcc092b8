import type { RouteTable } from "../routeTypes";

export type ControlRouteParams = {
  Controls: undefined;
  OffenseFamily: { offenseKey: string };
};

export const controlRoutes: RouteTable<ControlRouteParams> = {};
