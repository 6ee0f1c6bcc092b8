// Group commit: the writes of one event loop turn share a BEGIN IMMEDIATE transaction and its fsync. Each runs in its
// own savepoint, so a refusal rolls back that write alone, and none is acknowledged before the commit.
import type { Dependencies, Transaction } from "./context";
import { cacheStatement, type Database } from "./database";

/** Rejects async callbacks: their statements after the first `await` would run outside the transaction. */
export type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

interface QueuedWrite {
  /** Runs the write and returns the function that acknowledges it. */
  execute: () => () => void;
  reject: (error: unknown) => void;
}

const batchByDatabase = new WeakMap<Database, QueuedWrite[]>();

// better-sqlite3 turns a nested call of a transaction function into a savepoint.
const getTransactionFunction = cacheStatement((database) =>
  database.$client.transaction((callback: () => unknown) => callback()),
);

function commitBatch(database: Database, batch: QueuedWrite[]): void {
  const runAtomically = getTransactionFunction(database);
  const settleCallbacks: (() => void)[] = [];
  try {
    runAtomically.immediate(() => {
      for (const write of batch) {
        try {
          runAtomically(() => settleCallbacks.push(write.execute()));
        } catch (error) {
          // A full disk or an I/O error makes SQLite roll back the whole transaction, earlier writes included.
          if (!database.$client.inTransaction) {
            throw error;
          }
          settleCallbacks.push(() => write.reject(error));
        }
      }
    });
  } catch (error) {
    batch.forEach((write) => write.reject(error));
    return;
  }
  settleCallbacks.forEach((settleWrite) => settleWrite());
}

function startBatch(database: Database): QueuedWrite[] {
  const batch: QueuedWrite[] = [];
  batchByDatabase.set(database, batch);
  setImmediate(() => {
    batchByDatabase.delete(database);
    commitBatch(database, batch);
  });
  return batch;
}

/** Runs `callback` atomically and resolves with its result once it is committed. */
export function runTransaction<Result>(
  { database, clock }: Pick<Dependencies, "database" | "clock">,
  callback: (transaction: Transaction) => Result & Synchronous<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const batch = batchByDatabase.get(database) ?? startBatch(database);
    batch.push({
      execute() {
        const result = callback({ database, now: clock.getCurrentTime(), isTransaction: true });
        return () => resolve(result);
      },
      reject,
    });
  });
}

/** Runs the queries of `callback` on one snapshot of the database, which also takes its file lock only once. */
export function runInSnapshot<Result>(database: Database, callback: () => Result & Synchronous<Result>): Result {
  return getTransactionFunction(database).deferred(callback) as Result;
}
