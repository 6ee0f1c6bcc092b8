import {
  getObligationStatus,
  getSubjectField,
  hasPermission,
  isObligationOccurrence,
  type Obligation,
  type ObligationState,
  type ObligationStatus,
} from "@ottempera/domain";
import { and, eq, isNull, not, sql } from "drizzle-orm";

import { isInList } from "../../database/conditions";
import { currentActivityCounts, sites } from "../../database/schema";
import { selectAssetCount } from "../assets/list";
import type { QueryContext } from "../context";
import { createObligationReader, type ObligationRecords } from "./records";

export interface SiteInventory {
  siteId: string;
  name: string;
  /** Assets of the obligation's category; 0 for an obligation without one. */
  assetCount: number;
}

export interface ObligationSummary extends ObligationRecords {
  /** Null when the member's cache cannot tell: an operator holds only their own work, and no exclusion. */
  status: ObligationStatus | null;
  /** The available sites that an adopted obligation concerns: all of them, or those with assets of its category. */
  uncoveredSites: SiteInventory[];
}

export function filterConcernedSites(obligation: Obligation, inventories: SiteInventory[]): SiteInventory[] {
  return inventories.filter((site) => obligation.assetCategory === null || site.assetCount > 0);
}

/** Returns the sites that adoption can add, by name. */
export async function listAvailableSites(
  { database, member }: QueryContext,
  { obligation, coveredSubjects }: ObligationState,
): Promise<SiteInventory[]> {
  if (getSubjectField(obligation) !== "siteId" || !hasPermission(member.role, "records.readAll")) {
    return [];
  }
  const { assetCategory } = obligation;
  const coveredSiteIds = coveredSubjects.flatMap(({ siteId }) => siteId ?? []);
  return database
    .select({
      siteId: sites.id,
      name: sql<string>`${sites.record} ->> 'name'`,
      assetCount: assetCategory === null ? sql<number>`0` : selectAssetCount(sites.id, assetCategory),
    })
    .from(sites)
    .where(and(isNull(sites.archivedAt), not(isInList(sites.id, coveredSiteIds))))
    .orderBy(sites.searchText);
}

export async function summarizeObligation(context: QueryContext, state: ObligationState): Promise<ObligationSummary> {
  const { obligation, process, exclusion } = state;
  const status = getObligationStatus(state);
  const isAdopted = status === "adopted";
  return {
    obligation,
    process,
    exclusion,
    status: isAdopted || hasPermission(context.member.role, "records.readAll") ? status : null,
    uncoveredSites: isAdopted ? filterConcernedSites(obligation, await listAvailableSites(context, state)) : [],
  };
}

/** A summary needs the covered sites but no subject's name, so this reads the activities' summary table. */
export async function listObligationSummaries(
  context: QueryContext,
  obligations: Obligation[],
): Promise<ObligationSummary[]> {
  const recordsList = obligations.map(await createObligationReader(context, obligations));
  const processIds = recordsList.flatMap(({ process }) => process?.id ?? []);
  const { isCurrent, processId, assetCategory, recurrence, siteId } = currentActivityCounts;
  const groups = await context.database
    .select({ processId, assetCategory, recurrence, siteIdsJson: sql<string>`json_group_array(distinct ${siteId})` })
    .from(currentActivityCounts)
    .where(and(eq(isCurrent, true), isInList(processId, processIds)))
    .groupBy(processId, assetCategory, recurrence);
  return Promise.all(
    recordsList.map((records) => {
      const coveredSubjects = groups
        .filter((group) => group.processId === records.process?.id && isObligationOccurrence(records.obligation, group))
        .flatMap(({ siteIdsJson }) => JSON.parse(siteIdsJson) as (string | null)[])
        .map((coveredSiteId) => ({ siteId: coveredSiteId }));
      return summarizeObligation(context, { ...records, coveredSubjects });
    }),
  );
}
