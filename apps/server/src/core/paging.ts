import { performance } from "node:perf_hooks";
import { setImmediate } from "node:timers/promises";

import { ApiError, type Page } from "@ottempera/domain";
import type { z } from "zod";

const STREAMING_PAGE_SIZE = 100;
const TIME_SLICE_MS = 2;

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString("base64url");
}

export function decodeCursor<Value>(cursor: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new ApiError("invalid_request", "cursor is not a value that this route returned");
  }
}

/** Builds a page from `rows`, which the caller queried with a limit of `limit + 1`. */
export function buildPage<Item>(rows: Item[], limit: number, getSortKey: (item: Item) => unknown): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? encodeCursor(getSortKey(lastItem)) : null };
}

/**
 * Reads a large result in keyset pages, because an open better-sqlite3 iterator would make concurrent writes fail.
 * Other requests run whenever reading and consuming rows has taken `TIME_SLICE_MS`.
 */
export async function* iterateRows<Row>(
  readPage: (lastRow: Row | undefined, limit: number) => Row[],
): AsyncGenerator<Row> {
  let deadline = performance.now() + TIME_SLICE_MS;
  let rows: Row[] = [];
  do {
    rows = readPage(rows.at(-1), STREAMING_PAGE_SIZE);
    for (const row of rows) {
      yield row;
      if (performance.now() > deadline) {
        await setImmediate();
        deadline = performance.now() + TIME_SLICE_MS;
      }
    }
  } while (rows.length === STREAMING_PAGE_SIZE);
}
