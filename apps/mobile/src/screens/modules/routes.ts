import type { RouteTable } from "../routeTypes";

export type ModuleRouteParams = {
  ModuleList: undefined;
  ModuleHome: { moduleKey: string };
  ObligationDetail: { obligationKey: string };
};

export const moduleRoutes: RouteTable<ModuleRouteParams> = {};
