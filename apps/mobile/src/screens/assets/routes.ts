import type { RouteTable } from "../routeTypes";

export type AssetRouteParams = {
  AssetList: { siteId?: string } | undefined;
  AssetDetail: { assetId: string };
  SurveyDetail: { surveyId: string };
  Scanner: undefined;
};

export const assetRoutes: RouteTable<AssetRouteParams> = {};
