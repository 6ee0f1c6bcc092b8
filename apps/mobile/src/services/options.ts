// The choices of the fields and filters that select a record.
import { getRecordName, hasPermission, listAncestorUnitIds, type Permission } from "@ottempera/domain";
import { and, not } from "drizzle-orm";

import { listAssets } from "./assets/list";
import type { QueryContext } from "./context";
import { matchPermission } from "./members/conditions";
import { listRecords, listRecordsByIds } from "./records";
import { isInList } from "../database/conditions";
import { members, processes, sites, units } from "../database/schema";
import { matchSearch } from "../database/search";

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

export type RecordSource =
  | { collection: "members"; permission?: Permission; excludedIds?: string[] }
  | { collection: "units"; excludedIds?: string[] }
  | { collection: "sites" }
  | { collection: "assets"; siteId?: string }
  | { collection: "processes" };

/** A longer list is narrowed by searching. */
export const MAX_OPTION_COUNT = 100;

export async function listRecordOptions(
  context: QueryContext,
  source: RecordSource,
  search: string,
): Promise<Option[]> {
  switch (source.collection) {
    case "members": {
      const condition = and(
        matchPermission(source.permission ?? "records.read"),
        not(isInList(members.id, source.excludedIds ?? [])),
        matchSearch(members, search),
      );
      return (await listRecords(context, "members", condition, MAX_OPTION_COUNT)).map((member) => ({
        value: member.id,
        label: member.displayName,
        description: member.email,
      }));
    }
    case "units": {
      const allUnits = await listRecords(context, "units");
      const { role, unitId } = context.member;
      return (await listRecords(context, "units", matchSearch(units, search)))
        .filter(
          ({ id }) => hasPermission(role, "records.readAll") || listAncestorUnitIds(allUnits, id).includes(unitId),
        )
        .filter(({ id }) => !source.excludedIds?.includes(id))
        .slice(0, MAX_OPTION_COUNT)
        .map((unit) => ({
          value: unit.id,
          label: unit.name,
          description: allUnits.find(({ id }) => id === unit.parentId)?.name,
        }));
    }
    case "sites":
      return (await listRecords(context, "sites", matchSearch(sites, search), MAX_OPTION_COUNT)).map((site) => ({
        value: site.id,
        label: site.name,
        description: site.addressText,
      }));
    case "assets": {
      const range = { offset: 0, limit: MAX_OPTION_COUNT };
      return (await listAssets(context, { siteId: source.siteId, search }, range)).map(({ asset }) => ({
        value: asset.id,
        label: asset.code,
        description: [asset.name, asset.position].filter(Boolean).join(" · "),
      }));
    }
    case "processes":
      return (await listRecords(context, "processes", matchSearch(processes, search), MAX_OPTION_COUNT)).map(
        (process) => ({ value: process.id, label: process.title, description: process.reference ?? undefined }),
      );
  }
}

/** Returns the names of selected records, including those that can no longer be chosen. */
export async function listSelectedLabels(
  context: QueryContext,
  collection: RecordSource["collection"],
  ids: string[],
): Promise<string[]> {
  return (await listRecordsByIds(context, collection, ids)).map(getRecordName);
}
