// Triggers keep the summary and search tables in step with the cache, whichever statement changes it. Drizzle has no
// triggers, so they are created after the migrations. A migration that adds or redefines such a table must fill it.
import { getTableColumns, getTableName, type Table } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import { activities, assetCounts, assets, currentActivityCounts, monthlyActivityCounts } from "./schema";
import { INDEXED_TABLES, MIN_TERM_LENGTH } from "./search";

export const SUMMARIES = [
  { summaryTable: assetCounts, sourceTable: assets },
  { summaryTable: monthlyActivityCounts, sourceTable: activities },
  { summaryTable: currentActivityCounts, sourceTable: activities },
];

function buildTrigger(name: string, event: string, body: string): string {
  return `drop trigger if exists ${name}; create trigger ${name} ${event} begin ${body} end;`;
}

interface Derivation {
  name: string;
  sourceName: string;
  /** The source columns that the statements read. */
  columnNames: string[];
  addNewRow: string;
  removeOldRow: string;
}

function buildDerivationTriggers({ name, sourceName, columnNames, addNewRow, removeOldRow }: Derivation): string[] {
  const isChanged = columnNames.map((columnName) => `new.${columnName} is not old.${columnName}`).join(" or ");
  return [
    buildTrigger(`${name}_insert`, `after insert on ${sourceName}`, addNewRow),
    buildTrigger(`${name}_update`, `after update on ${sourceName} when ${isChanged}`, removeOldRow + addNewRow),
    buildTrigger(`${name}_delete`, `after delete on ${sourceName}`, removeOldRow),
  ];
}

/** A grouping column can be null, which an upsert would not recognize as a conflict. */
function buildSummaryTriggers(summaryTable: Table, sourceTable: Table): string[] {
  const name = getTableName(summaryTable);
  const columnNames = Object.keys(getTableColumns(summaryTable))
    .filter((key) => key !== "rowCount")
    .map(toSnakeCase);
  const listValues = (row: "new" | "old"): string => columnNames.map((columnName) => `${row}.${columnName}`).join();
  const matchGroup = (row: "new" | "old"): string => `(${columnNames.join()}) is (${listValues(row)})`;
  return buildDerivationTriggers({
    name,
    sourceName: getTableName(sourceTable),
    columnNames,
    addNewRow: `
      update ${name} set row_count = row_count + 1 where ${matchGroup("new")};
      insert into ${name} (${columnNames.join()}, row_count) select ${listValues("new")}, 1 where changes() = 0;`,
    removeOldRow: `
      delete from ${name} where ${matchGroup("old")} and row_count = 1;
      update ${name} set row_count = row_count - 1 where ${matchGroup("old")};`,
  });
}

function buildPostingTriggers(sourceTable: Table): string[] {
  const sourceName = getTableName(sourceTable);
  return buildDerivationTriggers({
    name: `${sourceName}_postings`,
    sourceName,
    columnNames: ["search_terms"],
    addNewRow: `
      insert into search_postings (term, table_name, row_id)
      select value, '${sourceName}', new.row_id from json_each(new.search_terms);`,
    removeOldRow: `
      delete from search_postings
      where term in (select value from json_each(old.search_terms))
        and table_name = '${sourceName}' and row_id = old.row_id;`,
  });
}

function selectSuffixes(term: string): string {
  return `
    with recursive suffixes (suffix) as (
      select ${term} union all select substr(suffix, 2) from suffixes where length(suffix) > ${MIN_TERM_LENGTH}
    )
    select suffix from suffixes`;
}

export function buildTriggerStatements(): string[] {
  return [
    ...SUMMARIES.flatMap(({ summaryTable, sourceTable }) => buildSummaryTriggers(summaryTable, sourceTable)),
    ...INDEXED_TABLES.flatMap(buildPostingTriggers),
    buildTrigger(
      "search_suffixes_insert",
      "before insert on search_postings when not exists (select 1 from search_postings where term = new.term)",
      `insert into search_suffixes (suffix, term) select suffix, new.term from (${selectSuffixes("new.term")});`,
    ),
    buildTrigger(
      "search_suffixes_delete",
      "after delete on search_postings when not exists (select 1 from search_postings where term = old.term)",
      `delete from search_suffixes where suffix in (${selectSuffixes("old.term")}) and term = old.term;`,
    ),
  ];
}
