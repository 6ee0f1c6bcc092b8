import { getObligation, listUncoveredSubjects, MAX_NAME_LENGTH, type OrgUnit } from "@ottempera/domain";

import { listActivities, type ActivitySummary } from "../activities/list";
import type { QueryContext } from "../context";
import { listRecords } from "../records";
import { getObligationState } from "./records";
import { listAvailableSites, summarizeObligation, type ObligationSummary, type SiteInventory } from "./state";

export const NEXT_ACTIVITY_RANGE = { offset: 0, limit: 3 };

export interface ObligationDetail extends ObligationSummary {
  nextActivities: ActivitySummary[];
  availableSites: SiteInventory[];
  /** The subject names of the units that adoption can add. */
  availableUnitNames: string[];
}

/** An activity names its unit in `subjectName`, so units that share a name are told apart by their parents. */
function getUnitSubjectName(unit: OrgUnit, units: OrgUnit[]): string {
  const isAmbiguous = units.some(({ id, name }) => id !== unit.id && name === unit.name);
  const parent = units.find(({ id }) => id === unit.parentId);
  return isAmbiguous && parent ? `${unit.name} (${parent.name})`.slice(0, MAX_NAME_LENGTH) : unit.name;
}

export async function getObligationDetail(context: QueryContext, obligationKey: string): Promise<ObligationDetail> {
  const obligation = getObligation(obligationKey);
  const state = await getObligationState(context, obligation);
  const { process, coveredSubjects } = state;
  const units = obligation.subjectType === "unit" ? await listRecords(context, "units") : [];
  const unitSubjects = units.map((unit) => ({ subjectName: getUnitSubjectName(unit, units) }));
  return {
    ...(await summarizeObligation(context, state)),
    availableSites: await listAvailableSites(context, state),
    nextActivities: process ? await listActivities(context, { processId: process.id }, NEXT_ACTIVITY_RANGE) : [],
    availableUnitNames: listUncoveredSubjects(obligation, unitSubjects, coveredSubjects).map(
      ({ subjectName }) => subjectName,
    ),
  };
}

/** Returns true when adoption has a subject to add. */
export function hasAvailableSubjects(detail: ObligationDetail): boolean {
  switch (detail.obligation.subjectType) {
    case "organization":
      return detail.status !== "adopted";
    case "unit":
      return detail.availableUnitNames.length > 0;
    case "site":
    case "asset":
      return detail.availableSites.length > 0;
    case "person":
    case "contractor":
      return true;
  }
}
