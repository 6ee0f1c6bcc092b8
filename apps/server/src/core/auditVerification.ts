import { and, asc, eq, gt, lte, sql } from "drizzle-orm";

import { auditEvents, type AuditEventRow } from "../models";
import { calculateEventHash, CHAIN_START, type ChainPosition } from "./auditChain";
import { cacheStatement, type Database } from "./database";
import { iterateRows } from "./paging";
import { limitPlaceholder } from "./placeholders";

interface ChainVerification {
  isChainValid: boolean;
  /** Sequence number of the last event that verified; in an invalid chain, the next one is the first faulty event. */
  eventCount: number;
  /** Hash of the last event that verified. */
  headHash: string;
}

const getPageStatement = cacheStatement((database) =>
  database
    .select()
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.orgId, sql.placeholder("orgId")),
        gt(auditEvents.sequence, sql.placeholder("afterSequence")),
        lte(auditEvents.sequence, sql.placeholder("lastSequence")),
      ),
    )
    .orderBy(asc(auditEvents.sequence))
    .limit(limitPlaceholder)
    .prepare(),
);

/** Yields the organization's events in sequence order; by default, all of them. */
export function iterateAuditEvents(
  database: Database,
  orgId: string,
  afterSequence: number = 0,
  lastSequence: number = Number.MAX_SAFE_INTEGER,
): AsyncIterable<AuditEventRow> {
  return iterateRows<AuditEventRow>((lastEvent, limit) =>
    getPageStatement(database).all({ orgId, afterSequence: lastEvent?.sequence ?? afterSequence, lastSequence, limit }),
  );
}

/** Recomputes the chain of `events`, which are one organization's events after `start`, in sequence order. */
export async function verifyChain(
  events: AsyncIterable<AuditEventRow>,
  start: ChainPosition = CHAIN_START,
  onVerified?: (event: AuditEventRow) => void,
): Promise<ChainVerification> {
  let head = start;
  for await (const event of events) {
    if (event.sequence !== head.sequence + 1 || event.hash !== calculateEventHash(head.hash, event)) {
      return { isChainValid: false, eventCount: head.sequence, headHash: head.hash };
    }
    onVerified?.(event);
    head = event;
  }
  return { isChainValid: true, eventCount: head.sequence, headHash: head.hash };
}
