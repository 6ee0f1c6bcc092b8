// A substring index. A substring of a term is a prefix of one of its suffixes, which a range scan finds.
// Drizzle cannot declare WITHOUT ROWID, which halves these tables; the migration adds it.
import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Has a row for each of the `searchTerms` of each cached record. */
export const searchPostings = sqliteTable(
  "search_postings",
  { term: text().notNull(), tableName: text().notNull(), rowId: integer().notNull() },
  (table) => [primaryKey({ columns: [table.term, table.tableName, table.rowId] })],
);

/** Has a row for each suffix of each term in `searchPostings`, down to `MIN_TERM_LENGTH` characters. */
export const searchSuffixes = sqliteTable(
  "search_suffixes",
  { suffix: text().notNull(), term: text().notNull() },
  (table) => [primaryKey({ columns: [table.suffix, table.term] })],
);
