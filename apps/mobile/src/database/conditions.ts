import { eq, sql, type Column, type SQL } from "drizzle-orm";

/** As `inArray`, without its limit on the number of values. */
export function isInList(column: Column | SQL, values: (string | number | null)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** As `eq`, but no condition when `value` is undefined. */
export function matchOptional(column: Column, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/**
 * As `matchOptional`, for a column with few distinct values, such as a status. SQLite otherwise assumes that an equality
 * selects ten rows, and prefers its index to a more selective one.
 */
export function matchCommonValue(column: Column, value: string | boolean | undefined): SQL | undefined {
  return value === undefined ? undefined : sql`likelihood(${eq(column, value)}, 0.25)`;
}

/** A condition on the result only filters: SQLite uses no index for a column behind a unary plus. */
export function excludeIndexes(column: Column): SQL {
  return sql`+${column}`;
}
