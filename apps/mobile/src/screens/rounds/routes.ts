import type { RoundView } from "../../services/rounds/views";
import type { RouteTable } from "../routeTypes";
import { RoundAssetsScreen } from "./RoundAssetsScreen";
import { RoundListScreen } from "./RoundListScreen";
import { RoundScannerScreen } from "./RoundScannerScreen";

export type RoundRouteParams = {
  RoundList: { moduleKey: string };
  RoundScanner: { activityId: string };
  RoundAssets: { activityId: string; view: RoundView };
};

export const roundRoutes: RouteTable<RoundRouteParams> = {
  RoundList: { component: RoundListScreen, titleKey: "field.round.listTitle" },
  RoundScanner: { component: RoundScannerScreen, titleKey: "field.round.title" },
  RoundAssets: { component: RoundAssetsScreen, titleKey: "field.round.assetsTitle" },
};
