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
