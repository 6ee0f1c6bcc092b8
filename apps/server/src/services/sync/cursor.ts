import type { SyncResponse } from "@ottempera/domain";
import { z } from "zod";

import type { SyncContext } from "./cacheQueries";
import { CHAIN_START, findEventHash, type ChainPosition } from "../../core/auditChain";
import { decodeCursor } from "../../core/paging";
import { getScopeVersion } from "../../core/scopeVersion";

const syncCursorSchema = z.object({
  /** The device has every change up to this audit event. */
  sequence: z.int().nonnegative(),
  /**
   * Head of the chain when the page was read; a page that stops short of the head reflects it all the same. The hash
   * at that sequence number differs when the database was restored from a backup that lacks the event.
   */
  head: z.object({ sequence: z.int().nonnegative(), hash: z.string() }),
  scopeVersion: z.string(),
  /** Head of the chain when the feed started. Earlier events cannot remove anything that the device received. */
  snapshotSequence: z.int().nonnegative(),
  retentionDate: z.string(),
});

interface StartingPoint {
  cursor: z.infer<typeof syncCursorSchema>;
  resetReason: SyncResponse["resetReason"];
}

/** Returns `encodedCursor` if the feed can continue from it, or else the start of the feed and the reason. */
export function resolveCursor(
  context: SyncContext,
  encodedCursor: string | undefined,
  head: ChainPosition,
): StartingPoint {
  const scopeVersion = getScopeVersion(context);
  const initialCursor = {
    sequence: CHAIN_START.sequence,
    head,
    scopeVersion,
    snapshotSequence: head.sequence,
    retentionDate: context.retentionDate,
  };
  if (!encodedCursor) {
    return { cursor: initialCursor, resetReason: null };
  }
  const cursor = decodeCursor(encodedCursor, syncCursorSchema);
  const storedHash = cursor.head.sequence === head.sequence ? head.hash : findEventHash(context, cursor.head.sequence);
  if (cursor.head.hash !== storedHash) {
    return { cursor: initialCursor, resetReason: "database_restored" };
  }
  if (cursor.scopeVersion !== scopeVersion) {
    return { cursor: initialCursor, resetReason: "scope_changed" };
  }
  return { cursor, resetReason: null };
}
