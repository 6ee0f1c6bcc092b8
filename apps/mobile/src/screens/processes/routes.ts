import type { RouteTable } from "../routeTypes";

export type ProcessRouteParams = {
  ProcessList: { moduleKey?: string } | undefined;
  ProcessDetail: { processId: string };
  ProcessForm: { processId?: string; moduleKey?: string } | undefined;
  TemplateList: undefined;
};

export const processRoutes: RouteTable<ProcessRouteParams> = {};
