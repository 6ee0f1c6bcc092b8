import type { OffenseStatus } from "@ottempera/domain";

import type { RouteTable } from "../routeTypes";
import { ControlsScreen } from "./ControlsScreen";
import { DecisionProtocolsScreen } from "./DecisionProtocolsScreen";
import { EvidenceExportScreen } from "./EvidenceExportScreen";
import { ModelAcknowledgementsScreen } from "./ModelAcknowledgementsScreen";
import { ModelVersionDetailScreen } from "./ModelVersionDetailScreen";
import { ModelVersionFormScreen } from "./ModelVersionFormScreen";
import { ModelVersionListScreen } from "./ModelVersionListScreen";
import { OffenseFamilyScreen } from "./OffenseFamilyScreen";
import { RiskMapScreen } from "./RiskMapScreen";
import { SupervisoryFeedScreen } from "./SupervisoryFeedScreen";
import { WhistleblowingFormScreen } from "./WhistleblowingFormScreen";
import { WhistleblowingScreen } from "./WhistleblowingScreen";

export type ControlRouteParams = {
  Controls: undefined;
  RiskMap: { status: OffenseStatus } | undefined;
  OffenseFamily: { offenseKey: string };
  DecisionProtocols: undefined;
  ModelVersionList: undefined;
  ModelVersionDetail: { modelVersionId: string };
  ModelVersionForm: { modelVersionId: string } | undefined;
  ModelAcknowledgements: { modelVersionId: string };
  Whistleblowing: undefined;
  WhistleblowingForm: undefined;
  SupervisoryFeed: undefined;
  EvidenceExport: undefined;
};

export const controlRoutes: RouteTable<ControlRouteParams> = {
  Controls: { component: ControlsScreen, titleKey: "navigation.controls" },
  RiskMap: { component: RiskMapScreen, titleKey: "controls.riskMap.title" },
  OffenseFamily: { component: OffenseFamilyScreen, titleKey: "nonConformities.offenseFamily" },
  DecisionProtocols: { component: DecisionProtocolsScreen, titleKey: "controls.protocols.title" },
  ModelVersionList: { component: ModelVersionListScreen, titleKey: "controls.model.title" },
  ModelVersionDetail: { component: ModelVersionDetailScreen, titleKey: "values.entityType.model_version" },
  ModelVersionForm: { component: ModelVersionFormScreen, titleKey: "controls.model.new" },
  ModelAcknowledgements: { component: ModelAcknowledgementsScreen, titleKey: "controls.model.acknowledgements" },
  Whistleblowing: { component: WhistleblowingScreen, titleKey: "controls.whistleblowing.title" },
  WhistleblowingForm: { component: WhistleblowingFormScreen, titleKey: "controls.whistleblowing.title" },
  SupervisoryFeed: { component: SupervisoryFeedScreen, titleKey: "controls.feed.title" },
  EvidenceExport: { component: EvidenceExportScreen, titleKey: "controls.export.title" },
};
