// The one import implementation, for the HTTP route and the command line.
import { performance } from "node:perf_hooks";

import type { ImportProgress, ImportRequest, ImportResult, Member } from "@ottempera/domain";

import type { FileRow } from "./file/parsing";
import { openTable, readDataRows } from "./file/table";
import { IMPORTERS } from "./importers";
import { createRowMapper } from "./mapping";
import { createRecordIndex } from "./references/recordIndex";
import { createEmptyResult } from "./result";
import { assertCanImport, importRow, type ImportPass } from "./rowImport";
import { runOnScratchDatabase } from "./scratchDatabase";
import { runOnTemporaryConnection } from "./temporaryConnection";
import type { Dependencies, Transaction } from "../../core/context";
import { runWithShortCheckpoints, type Database } from "../../core/database";
import { runTransaction } from "../../core/transaction";
import { appendFileEvent } from "../audit/fileEvents";
import { getActiveMembership } from "../auth/authentication";

/** A transaction ends with the row that passes this time, which bounds the wait of other requests. */
const TRANSACTION_DURATION_MS = 4;
const MAX_PENDING_ROW_COUNT = 200;

export interface FileImport {
  member: Member;
  request: ImportRequest;
  content: Buffer;
  /** Awaited after each transaction. If it throws, the import stops and keeps what it has committed. */
  onProgress: (progress: ImportProgress) => void | Promise<void>;
}

/** Imports rows from the start of `rows` and returns how many. */
function importLeadingRows(
  transaction: Transaction,
  { id, userId, orgId }: Member,
  pass: ImportPass,
  rows: FileRow[],
): number {
  const deadline = performance.now() + TRANSACTION_DURATION_MS;
  const context = { ...transaction, ...getActiveMembership(transaction.database, userId, orgId) };
  for (const [index, row] of rows.entries()) {
    const record = importRow(context, pass, row);
    // A row about the importing member can change their role, which the next transaction reads again.
    if (record?.id === id || performance.now() > deadline) {
      return index + 1;
    }
  }
  return rows.length;
}

/** Imports every row in short transactions, and yields the number of rows processed after each. */
async function* commitRows(
  dependencies: Pick<Dependencies, "database" | "clock">,
  member: Member,
  pass: ImportPass,
): AsyncGenerator<number> {
  const pendingRows: FileRow[] = [];
  let processedRowCount = 0;

  async function commitLeadingRows(): Promise<number> {
    const committedCount = await runTransaction(dependencies, (transaction) =>
      importLeadingRows(transaction, member, pass, pendingRows),
    );
    pendingRows.splice(0, committedCount);
    processedRowCount += committedCount;
    return processedRowCount;
  }

  for await (const row of readDataRows(pass.table)) {
    pendingRows.push(row);
    if (pendingRows.length === MAX_PENDING_ROW_COUNT) {
      yield await commitLeadingRows();
    }
  }
  while (pendingRows.length > 0) {
    yield await commitLeadingRows();
  }
}

export async function importFile(
  { database, clock }: Pick<Dependencies, "database" | "clock">,
  { member, request, content, onProgress }: FileImport,
): Promise<ImportResult> {
  const context = {
    database,
    now: clock.getCurrentTime(),
    ...getActiveMembership(database, member.userId, member.orgId),
  };
  assertCanImport(context.member, request.entityType);
  const table = await openTable(content, request);
  const mapper = createRowMapper(table.columns, request);

  function runPass(targetDatabase: Database, phase: ImportProgress["phase"]): Promise<ImportResult> {
    return runOnTemporaryConnection(async (connection) => {
      const index = createRecordIndex(connection);
      await IMPORTERS[request.entityType].fillIndex({ ...context, database: targetDatabase }, index);
      const pass = { request, table, mapper, index, result: createEmptyResult(table, mapper.mapping) };
      for await (const processedRowCount of commitRows({ database: targetDatabase, clock }, member, pass)) {
        await onProgress({ phase, processedRowCount, rowCount: table.rowCount });
      }
      return pass.result;
    });
  }

  if (request.dryRun || !request.skipInvalidRows) {
    const preview = await runOnScratchDatabase(context, request.entityType, (scratch) => runPass(scratch, "checking"));
    if (request.dryRun) {
      return preview;
    }
    if (preview.invalidRowCount > 0) {
      const { invalidRowCount, rowErrors } = preview;
      return { ...createEmptyResult(table, mapper.mapping), invalidRowCount, rowErrors };
    }
  }
  const result = { ...(await runWithShortCheckpoints(database, () => runPass(database, "writing"))), isApplied: true };
  const { createdCount, updatedCount } = result;
  if (createdCount + updatedCount > 0) {
    await runTransaction({ database, clock }, (transaction) =>
      appendFileEvent({ ...context, ...transaction }, "import", request.fileName, { createdCount, updatedCount }),
    );
  }
  return result;
}
