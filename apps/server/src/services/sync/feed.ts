import {
  COLLECTION_NAMES,
  redactNonConformity,
  type BaseRecord,
  type CollectionName,
  type Member,
  type SyncResponse,
} from "@ottempera/domain";

import {
  getRetentionDate,
  listChangedRecords,
  listVisibleRecords,
  type SequenceRange,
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
import { getChainHead } from "../../core/auditChain";
import type { ReadContext } from "../../core/context";
import { encodeCursor } from "../../core/paging";
import { hasRestrictedScope } from "../../core/scope";

// A page grows one range at a time until it is full. The range limit bounds the time of a request whose ranges are
// mostly outside the member's scope.
const SEQUENCES_PER_RANGE = 1000;
const MAX_RANGES_PER_PAGE = 20;
const FULL_PAGE_RECORD_COUNT = 1000;

interface Changes {
  records: Record<CollectionName, BaseRecord[]>;
  removedIds: Record<CollectionName, string[]>;
}

function createEmptyChanges(): Changes {
  const changes = { records: {}, removedIds: {} } as Changes;
  for (const collection of COLLECTION_NAMES) {
    changes.records[collection] = [];
    changes.removedIds[collection] = [];
  }
  return changes;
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
      changes.records[collection].push(...records);
      recordCount += records.length;
    }
    sequence = range.lastSequence;
  }
  return sequence;
}

function addScopeChanges(context: SyncContext, { records, removedIds }: Changes, candidates: Candidates): void {
  for (const [collection, candidateIds] of candidates) {
    const missingIds = new Set(candidateIds);
    records[collection].forEach((record) => missingIds.delete(record.id));
    for (const record of listVisibleRecords(context, collection, [...missingIds], "retained")) {
      records[collection].push(record);
      missingIds.delete(record.id);
    }
    removedIds[collection] = [...new Set([...removedIds[collection], ...missingIds])];
  }
}

function addExpiredIds(context: SyncContext, { removedIds }: Changes, candidates: Candidates): void {
  for (const [collection, candidateIds] of candidates) {
    const expiredIds = listVisibleRecords(context, collection, candidateIds, "expired").map((record) => record.id);
    removedIds[collection] = [...new Set([...removedIds[collection], ...expiredIds])];
  }
}

function addIndirectChanges(context: SyncContext, changes: Changes, range: SequenceRange): void {
  const events = listChangeEvents(context, range);
  if (hasRestrictedScope(context.member)) {
    addScopeChanges(context, changes, listScopeCandidates(context, events));
  }
  addExpiredIds(context, changes, listRetentionCandidates(context, events));
}

/** A restricted member receives the names of colleagues, and not their contact details or spending power. */
function redactMember(member: Member): Member {
  return { ...member, userId: "", email: "", approvalLimitCents: 0 };
}

export function getSyncPage(readContext: ReadContext, encodedCursor: string | undefined): SyncResponse {
  const context = { ...readContext, retentionDate: getRetentionDate(readContext) };
  const head = getChainHead(context);
  const { cursor, resetReason } = resolveCursor(context, encodedCursor, head);

  const changes = createEmptyChanges();
  const lastSequence = addChangedRecords(context, changes, cursor.sequence, head.sequence);
  const afterSequence = Math.max(cursor.sequence, cursor.snapshotSequence);
  if (afterSequence < lastSequence) {
    addIndirectChanges(context, changes, { afterSequence, lastSequence });
  }
  if (cursor.retentionDate < context.retentionDate) {
    addExpiredIds(context, changes, listAgedCandidates(context, cursor.retentionDate));
  }

  const records = changes.records as SyncResponse["records"];
  records.nonConformities = records.nonConformities.map((record) => redactNonConformity(context.member, record));
  if (hasRestrictedScope(context.member)) {
    records.members = records.members.map((member) =>
      member.id === context.member.id ? member : redactMember(member),
    );
  }
  return {
    records,
    removedIds: changes.removedIds,
    cursor: encodeCursor({ ...cursor, sequence: lastSequence, head, retentionDate: context.retentionDate }),
    hasMore: lastSequence < head.sequence,
    resetReason,
    progress: lastSequence / head.sequence,
  };
}
