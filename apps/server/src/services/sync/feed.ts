import { COLLECTION_NAMES, type CollectionName } from "@ottempera/domain";

import {
  getRetentionDate,
  listChangedRecords,
  listVisibleRecords,
  type SequenceRange,
  type SerializedRecord,
  type SyncContext,
} from "./cacheQueries";
import {
  listAgedCandidates,
  listChangeEvents,
  listRetentionCandidates,
  listScopeCandidates,
  type Candidates,
} from "./candidates";
import { resolveCursor } from "./cursor";
import { serializeSyncPage, type Changes } from "./serialization";
import { getChainHead } from "../../core/auditChain";
import type { ReadContext } from "../../core/context";
import { encodeCursor } from "../../core/paging";
import { hasRestrictedScope } from "../../core/scope";

// A page grows one range at a time until it is full. The range limit bounds the time of a request whose ranges are
// mostly outside the member's scope.
const SEQUENCES_PER_RANGE = 1000;
const MAX_RANGES_PER_PAGE = 20;
const FULL_PAGE_RECORD_COUNT = 1000;

export interface SyncPage {
  cursor: string;
  /** A serialized `SyncResponse`. */
  json: string;
}

function addRecords({ records }: Changes, collection: CollectionName, newRecords: SerializedRecord[]): void {
  records.set(collection, [...(records.get(collection) ?? []), ...newRecords]);
}

function addRemovedIds({ removedIds }: Changes, collection: CollectionName, ids: string[]): void {
  removedIds.set(collection, [...new Set([...(removedIds.get(collection) ?? []), ...ids])]);
}

/** Adds the records that changed after `afterSequence`, and returns the sequence number that the page reaches. */
function addChangedRecords(
  context: SyncContext,
  changes: Changes,
  afterSequence: number,
  headSequence: number,
): number {
  const maxSequence = Math.min(headSequence, afterSequence + SEQUENCES_PER_RANGE * MAX_RANGES_PER_PAGE);
  let sequence = afterSequence;
  let recordCount = 0;
  while (sequence < maxSequence && recordCount < FULL_PAGE_RECORD_COUNT) {
    const range = { afterSequence: sequence, lastSequence: Math.min(maxSequence, sequence + SEQUENCES_PER_RANGE) };
    for (const collection of COLLECTION_NAMES) {
      const records = listChangedRecords(context, collection, range);
      addRecords(changes, collection, records);
      recordCount += records.length;
    }
    sequence = range.lastSequence;
  }
  return sequence;
}

function addScopeChanges(context: SyncContext, changes: Changes, candidates: Candidates): void {
  for (const [collection, candidateIds] of candidates) {
    const missingIds = new Set(candidateIds);
    changes.records.get(collection)?.forEach((record) => missingIds.delete(record.id));
    const enteringRecords = listVisibleRecords(context, collection, [...missingIds], "retained");
    enteringRecords.forEach((record) => missingIds.delete(record.id));
    addRecords(changes, collection, enteringRecords);
    addRemovedIds(changes, collection, [...missingIds]);
  }
}

function addExpiredIds(context: SyncContext, changes: Changes, candidates: Candidates): void {
  for (const [collection, candidateIds] of candidates) {
    const expiredIds = listVisibleRecords(context, collection, candidateIds, "expired").map((record) => record.id);
    addRemovedIds(changes, collection, expiredIds);
  }
}

function addIndirectChanges(context: SyncContext, changes: Changes, range: SequenceRange): void {
  const events = listChangeEvents(context, range);
  if (hasRestrictedScope(context.member)) {
    addScopeChanges(context, changes, listScopeCandidates(context, events));
  }
  addExpiredIds(context, changes, listRetentionCandidates(context, events));
}

export function getSyncPage(readContext: ReadContext, encodedCursor: string | undefined): SyncPage {
  const context = { ...readContext, retentionDate: getRetentionDate(readContext) };
  const head = getChainHead(context);
  const { cursor, resetReason } = resolveCursor(context, encodedCursor, head);

  const changes: Changes = { records: new Map(), removedIds: new Map() };
  const lastSequence = addChangedRecords(context, changes, cursor.sequence, head.sequence);
  const afterSequence = Math.max(cursor.sequence, cursor.snapshotSequence);
  if (afterSequence < lastSequence) {
    addIndirectChanges(context, changes, { afterSequence, lastSequence });
  }
  if (cursor.retentionDate < context.retentionDate) {
    addExpiredIds(context, changes, listAgedCandidates(context, cursor.retentionDate));
  }

  const nextCursor = encodeCursor({ ...cursor, sequence: lastSequence, head, retentionDate: context.retentionDate });
  const json = serializeSyncPage(context.member, changes, {
    cursor: nextCursor,
    hasMore: lastSequence < head.sequence,
    resetReason,
    progress: lastSequence / head.sequence,
  });
  return { cursor: nextCursor, json };
}
