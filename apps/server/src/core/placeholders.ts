import { sql, type Column, type Placeholder, type SQL } from "drizzle-orm";

/** Returns a placeholder for each key of `fields`, named after the key. */
export function createPlaceholders<Fields extends object>(fields: Fields): Record<keyof Fields, Placeholder> {
  const entries = Object.keys(fields).map((fieldName) => [fieldName, sql.placeholder(fieldName)]);
  return Object.fromEntries(entries) as Record<keyof Fields, Placeholder>;
}

/** Matches `column` against a placeholder that holds a JSON array, so one statement serves lists of any length. */
export function isInJsonArray(column: Column, placeholderName: string): SQL {
  return sql`${column} in (select value from json_each(${sql.placeholder(placeholderName)}))`;
}

/**
 * The placeholder `limit`, for `limit()`. SQLite compiles a statement again on every execution when its LIMIT is a bare
 * parameter; the unary plus prevents that. Drizzle renders any SQL in a LIMIT, but its type admits only a placeholder.
 */
export const limitPlaceholder = sql`+${sql.placeholder("limit")}` as unknown as Placeholder;
