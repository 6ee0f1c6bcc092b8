import type { BaseRecord } from "@ottempera/domain";
import { and, sql, type Column, type SQL } from "drizzle-orm";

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

/** Matches the rows that contain every word of `search`. Returns undefined for a blank search. */
export function matchSearch(table: { searchText: Column }, search: string = ""): SQL | undefined {
  const words = normalizeSearchText(search).split(/\s+/).filter(Boolean);
  return and(...words.map((word) => sql`instr(${table.searchText}, ${word}) > 0`));
}
