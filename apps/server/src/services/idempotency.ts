import { and, eq, getTableColumns, sql } from "drizzle-orm";

import type { ReadContext, WriteContext } from "../core/context";
import { cacheStatement } from "../core/database";
import { createPlaceholders } from "../core/placeholders";
import { idempotencyKeys } from "../models";

const getSelectStatement = cacheStatement((database) =>
  database
    .select({ response: idempotencyKeys.response })
    .from(idempotencyKeys)
    .where(
      and(eq(idempotencyKeys.memberId, sql.placeholder("memberId")), eq(idempotencyKeys.key, sql.placeholder("key"))),
    )
    .prepare(),
);

const getInsertStatement = cacheStatement((database) =>
  database
    .insert(idempotencyKeys)
    .values(createPlaceholders(getTableColumns(idempotencyKeys)))
    .prepare(),
);

/** Returns undefined when the member has not used `key`. */
export function findStoredResponse({ database, member }: ReadContext, key: string): unknown {
  return getSelectStatement(database).get({ memberId: member.id, key })?.response;
}

/** Runs `executeWrite` unless the member has used `key`, in which case it returns the response of that write. */
export function runIdempotently<Response>(
  context: WriteContext,
  key: string,
  executeWrite: (context: WriteContext) => Response,
): Response {
  const storedResponse = findStoredResponse(context, key);
  if (storedResponse !== undefined) {
    return storedResponse as Response;
  }
  const response = executeWrite(context);
  getInsertStatement(context.database).run({ memberId: context.member.id, key, response });
  return response;
}

/** Returns those of `keys` whose writes are not stored. After a restore, these are the writes that the backup lacked. */
export function listUnusedKeys(context: ReadContext, keys: string[]): string[] {
  return keys.filter((key) => findStoredResponse(context, key) === undefined);
}
