import type { NonConformityFilter } from "../../services/nonConformities/list";
import type { RouteTable } from "../routeTypes";
import { CorrectiveActionScreen } from "./CorrectiveActionScreen";
import { DisciplinaryDecisionScreen } from "./DisciplinaryDecisionScreen";
import { NonConformityDetailScreen } from "./NonConformityDetailScreen";
import { NonConformityFormScreen } from "./NonConformityFormScreen";
import { NonConformityListScreen } from "./NonConformityListScreen";

export type NonConformityRouteParams = {
  NonConformityList: NonConformityFilter | undefined;
  NonConformityDetail: { nonConformityId: string };
  /** With `nonConformityId` it edits; the other parameters preset a new non-conformity. */
  NonConformityForm: { nonConformityId?: string; activityId?: string; assetId?: string } | undefined;
  CorrectiveAction: { nonConformityId: string };
  DisciplinaryDecision: { nonConformityId: string };
};

export const nonConformityRoutes: RouteTable<NonConformityRouteParams> = {
  NonConformityList: { component: NonConformityListScreen, titleKey: "navigation.nonConformities" },
  NonConformityDetail: { component: NonConformityDetailScreen, titleKey: "values.entityType.non_conformity" },
  NonConformityForm: { component: NonConformityFormScreen, titleKey: "nonConformities.new" },
  CorrectiveAction: { component: CorrectiveActionScreen, titleKey: "nonConformities.correctiveAction" },
  DisciplinaryDecision: { component: DisciplinaryDecisionScreen, titleKey: "nonConformities.disciplinaryOutcome" },
};
