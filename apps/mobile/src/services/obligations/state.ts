import {
  getObligationStatus,
  getSubjectField,
  hasPermission,
  isObligationOccurrence,
  listUncoveredSubjects,
  type Obligation,
  type ObligationState,
  type ObligationStatus,
  type Recurrence,
} from "@ottempera/domain";
import { and, count, eq, isNull, or, sql, type SQL } from "drizzle-orm";

import { isInList } from "../../database/cache";
import { activities, assets, processes, serverCopies } from "../../database/schema";
import type { QueryContext } from "../context";
import { listRecords } from "../records";

const isUnfinished = eq(activities.isFinished, false);
const isUnsentCompletion = and(
  sql`${activities.id} in (select ${serverCopies.recordId} from ${serverCopies})`,
  eq(activities.status, "done"),
  sql`${activities.record} ->> 'receivedAt' is null`,
);

/** Matches the current occurrence of each series. An unsent completion is current until the server creates the next. */
export const isCurrentOccurrence = or(isUnfinished, isUnsentCompletion);

/** As `isCurrentOccurrence`, in one process. The unary plus makes the second branch start from the few changed ids. */
function matchCurrentOccurrences(processId: string): SQL | undefined {
  return or(
    and(eq(activities.processId, processId), isUnfinished),
    and(sql`+${activities.processId} = ${processId}`, isUnsentCompletion),
  );
}

export interface SiteInventory {
  siteId: string;
  name: string;
  /** Assets of the obligation's category; 0 for an obligation without one. */
  assetCount: number;
}

export interface ObligationSummary extends ObligationState {
  /** Null when the member's cache cannot tell: an operator holds only their own work, and no exclusion. */
  status: ObligationStatus | null;
  /** The sites that adoption can add. */
  availableSites: SiteInventory[];
  /** The available sites that an adopted obligation concerns: all of them, or those with assets of its category. */
  uncoveredSites: SiteInventory[];
}

export async function getObligationState(context: QueryContext, obligation: Obligation): Promise<ObligationState> {
  const [process = null] = await listRecords(context, "processes", eq(processes.obligationKey, obligation.key));
  const exclusions = await listRecords(context, "obligationExclusions");
  const exclusion = exclusions.find(({ obligationKey }) => obligationKey === obligation.key) ?? null;
  if (process === null) {
    return { obligation, process, exclusion, coveredSubjects: [] };
  }
  const rows = await context.database
    .select({
      siteId: activities.siteId,
      assetCategory: activities.assetCategory,
      subjectName: sql<string | null>`${activities.record} ->> 'subjectName'`,
      recurrence: sql<Recurrence>`${activities.record} ->> 'recurrence'`,
    })
    .from(activities)
    .where(matchCurrentOccurrences(process.id));
  const coveredSubjects = rows.filter((activity) => isObligationOccurrence(obligation, activity));
  return { obligation, process, exclusion, coveredSubjects };
}

export function filterConcernedSites(obligation: Obligation, sites: SiteInventory[]): SiteInventory[] {
  return sites.filter((site) => obligation.assetCategory === null || site.assetCount > 0);
}

/** Returns the function that lists every site with its count of one of `categories`. It reads the assets once. */
async function loadSiteInventory(
  context: QueryContext,
  categories: string[],
): Promise<(category: string | null) => SiteInventory[]> {
  const sites = await listRecords(context, "sites");
  const rows = await context.database
    .select({ siteId: assets.siteId, category: assets.category, assetCount: count() })
    .from(assets)
    .where(and(isNull(assets.archivedAt), isInList(assets.category, categories)))
    .groupBy(assets.category, assets.siteId);
  const countByKey = new Map(rows.map((row) => [`${row.siteId}/${row.category}`, row.assetCount]));
  return (category) =>
    sites.map(({ id, name }) => ({ siteId: id, name, assetCount: countByKey.get(`${id}/${category}`) ?? 0 }));
}

async function summarizeObligation(
  context: QueryContext,
  obligation: Obligation,
  sites: SiteInventory[],
): Promise<ObligationSummary> {
  const state = await getObligationState(context, obligation);
  const status = getObligationStatus(state);
  if (!hasPermission(context.member.role, "records.readAll")) {
    return { ...state, status: status === "adopted" ? status : null, availableSites: [], uncoveredSites: [] };
  }
  const availableSites =
    getSubjectField(obligation) === "siteId" ? listUncoveredSubjects(obligation, sites, state.coveredSubjects) : [];
  const uncoveredSites = status === "adopted" ? filterConcernedSites(obligation, availableSites) : [];
  return { ...state, status, availableSites, uncoveredSites };
}

export async function getObligationSummary(context: QueryContext, obligation: Obligation): Promise<ObligationSummary> {
  const { assetCategory } = obligation;
  const listSites = await loadSiteInventory(context, assetCategory === null ? [] : [assetCategory]);
  return summarizeObligation(context, obligation, listSites(assetCategory));
}

export async function listObligationSummaries(
  context: QueryContext,
  obligations: Obligation[],
): Promise<ObligationSummary[]> {
  const listSites = await loadSiteInventory(
    context,
    obligations.flatMap(({ assetCategory }) => assetCategory ?? []),
  );
  return Promise.all(
    obligations.map((obligation) => summarizeObligation(context, obligation, listSites(obligation.assetCategory))),
  );
}
