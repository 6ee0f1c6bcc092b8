import type { IsoClause } from "@ottempera/domain";

import type { RouteTable } from "../routeTypes";
import { AdoptionFormScreen } from "./AdoptionFormScreen";
import { CertificateDetailScreen } from "./CertificateDetailScreen";
import { CertificateListScreen } from "./CertificateListScreen";
import { ModuleHomeScreen } from "./ModuleHomeScreen";
import { ModuleListScreen } from "./ModuleListScreen";
import { ObligationDetailScreen } from "./ObligationDetailScreen";
import { StandardClauseScreen } from "./StandardClauseScreen";
import { StandardCoverageScreen } from "./StandardCoverageScreen";

export type ModuleRouteParams = {
  ModuleList: undefined;
  ModuleHome: { moduleKey: string };
  ObligationDetail: { obligationKey: string };
  AdoptionForm: { obligationKey: string };
  CertificateList: { moduleKey: string };
  CertificateDetail: { seriesId: string };
  StandardCoverage: undefined;
  StandardClause: IsoClause;
};

export const moduleRoutes: RouteTable<ModuleRouteParams> = {
  ModuleList: { component: ModuleListScreen, titleKey: "navigation.modules" },
  ModuleHome: { component: ModuleHomeScreen, titleKey: "values.entityType.module" },
  ObligationDetail: { component: ObligationDetailScreen, titleKey: "modules.obligation.title" },
  AdoptionForm: { component: AdoptionFormScreen, titleKey: "modules.adoption.title" },
  CertificateList: { component: CertificateListScreen, titleKey: "modules.tool.certificates" },
  CertificateDetail: { component: CertificateDetailScreen, titleKey: "modules.tool.certificates" },
  StandardCoverage: { component: StandardCoverageScreen, titleKey: "modules.tool.standards" },
  StandardClause: { component: StandardClauseScreen, titleKey: "modules.tool.standards" },
};
