import type { BaseRecord } from "@ottempera/domain";
import { and, getTableName, sql, type Column, type SQL } from "drizzle-orm";

import { isInList } from "./conditions";
import type { Database } from "./connection";
import { activities, assets, nonConformities, processes, searchPostings, searchSuffixes } from "./schema";

// The record's name comes first, so ordering by `searchText` is alphabetical.
const SEARCHED_FIELDS = [
  "displayName",
  "title",
  "code",
  "name",
  "reference",
  "subjectName",
  "email",
  "addressText",
  "position",
  "serialNumber",
  "legalReference",
  "counterparty",
  "description",
];
const MAX_SEARCH_TEXT_LENGTH = 600;

export const INDEXED_TABLES = [activities, assets, nonConformities, processes];
export const MIN_TERM_LENGTH = 3;
const TERM_PATTERN = new RegExp(`[a-z0-9]{${MIN_TERM_LENGTH},}`, "g");
/** For a more frequent term, a scan in the list's order fills a page sooner than sorting all of its rows would. */
const MAX_CANDIDATE_COUNT = 250;

/** Lowercases `text` and strips accents, so "unita" finds "Unità". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

export function getSearchText(record: BaseRecord): string {
  const values = SEARCHED_FIELDS.map((fieldName): unknown => Reflect.get(record, fieldName)).filter(Boolean);
  return normalizeSearchText(values.join(" ").slice(0, MAX_SEARCH_TEXT_LENGTH));
}

/** Returns the distinct runs of letters and digits in normalized text. */
export function listSearchTerms(searchText: string): string[] {
  return [...new Set(searchText.match(TERM_PATTERN))];
}

export function listSearchWords(search: string = ""): string[] {
  return normalizeSearchText(search).split(/\s+/).filter(Boolean);
}

/** Matches the rows that contain every word of `search`. Returns undefined for a blank search. */
export function matchSearch(table: { searchText: Column }, search?: string): SQL | undefined {
  return and(...listSearchWords(search).map((word) => sql`instr(${table.searchText}, ${word}) > 0`));
}

/** Matches the same rows as `matchSearch`. When `search` has a rare term, a query reads only the rows that contain it. */
export async function matchIndexedSearch(
  database: Database,
  table: (typeof INDEXED_TABLES)[number],
  search: string = "",
): Promise<SQL | undefined> {
  const terms = listSearchTerms(normalizeSearchText(search));
  if (terms.length === 0) {
    return matchSearch(table, search);
  }
  // "~" sorts after every letter and digit.
  const candidateRows = await database.values<[string]>(sql`
    select (
      select json_group_array(row_id) from (
        select row_id from ${searchSuffixes} cross join ${searchPostings} using (term)
        where suffix between value and value || '~' and table_name = ${getTableName(table)}
        limit ${MAX_CANDIDATE_COUNT + 1}
      )
    ) from json_each(${JSON.stringify(terms)})`);
  const [rowIds, ...otherRowIdSets] = candidateRows
    .map(([json]) => JSON.parse(json) as number[])
    .filter((candidates) => candidates.length <= MAX_CANDIDATE_COUNT)
    .map((candidates) => new Set(candidates));
  const commonRowIds = rowIds && [...rowIds].filter((rowId) => otherRowIdSets.every((set) => set.has(rowId)));
  return and(commonRowIds && isInList(table.rowId, commonRowIds), matchSearch(table, search));
}
