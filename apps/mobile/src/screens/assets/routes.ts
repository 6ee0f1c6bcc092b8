import type { AssetFilter } from "../../services/assets/list";
import type { RouteTable } from "../routeTypes";
import { AssetDetailScreen } from "./AssetDetailScreen";
import { AssetFormScreen } from "./AssetFormScreen";
import { AssetListScreen } from "./AssetListScreen";
import { ScannerScreen } from "./ScannerScreen";
import { SurveyDetailScreen } from "./SurveyDetailScreen";
import type { InspectedResult } from "./surveyForm";
import { SurveyFormScreen } from "./SurveyFormScreen";

export type AssetRouteParams = {
  AssetList: AssetFilter | undefined;
  AssetDetail: { assetId: string };
  /** With `assetId` it edits; the other parameters preset a new asset. */
  AssetForm: { assetId?: string; siteId?: string; code?: string; category?: string };
  SurveyDetail: { surveyId: string };
  /** With `round`, the survey is a result of that round and starts from the given result. */
  SurveyForm: { assetId: string; round?: { activityId: string; result: InspectedResult } };
  Scanner: undefined;
};

export const assetRoutes: RouteTable<AssetRouteParams> = {
  AssetList: { component: AssetListScreen, titleKey: "navigation.assets" },
  AssetDetail: { component: AssetDetailScreen, titleKey: "values.entityType.asset" },
  AssetForm: { component: AssetFormScreen, titleKey: "field.asset.new" },
  SurveyDetail: { component: SurveyDetailScreen, titleKey: "values.entityType.survey" },
  SurveyForm: { component: SurveyFormScreen, titleKey: "field.survey.new" },
  Scanner: { component: ScannerScreen, titleKey: "field.scanner.title" },
};
