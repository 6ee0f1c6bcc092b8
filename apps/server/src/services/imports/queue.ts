// Imports run one at a time. That bounds their memory, and a file that is sent twice finds its first copy's records.
// Jobs are not stored: after a restart, the user imports the file again and the committed rows count as unchanged.
import { randomUUID } from "node:crypto";

import { ApiError, MAX_IMPORT_BYTES, type ImportProgress, type ImportResult, type Member } from "@ottempera/domain";

import { importFile, type FileImport } from "./fileImport";
import type { Dependencies } from "../../core/context";

const MAX_UNFINISHED_JOB_COUNT = 8;
const MAX_UNFINISHED_BYTES = 1.5 * MAX_IMPORT_BYTES;
const MAX_RETAINED_JOB_COUNT = 12;

export interface QueuedImport {
  id: string;
  memberId: string;
  progress: ImportProgress;
  result: Promise<ImportResult>;
}

interface ImportQueue {
  enqueueImport(fileImport: Omit<FileImport, "onProgress">): QueuedImport;
  getImport(member: Member, jobId: string): QueuedImport;
  /** Ends the running import after its current transaction. */
  stopImports(): Promise<void>;
}

export function createImportQueue(dependencies: Dependencies): ImportQueue {
  let jobs: QueuedImport[] = [];
  let lastCompletion: Promise<unknown> = Promise.resolve();
  let unfinishedCount = 0;
  let unfinishedBytes = 0;
  let isStopped = false;

  function assertRunning(): void {
    if (isStopped) {
      throw new ApiError("import_interrupted", "server is shutting down; import the file again to finish");
    }
  }

  return {
    enqueueImport(fileImport) {
      const byteCount = fileImport.content.length;
      if (unfinishedCount === MAX_UNFINISHED_JOB_COUNT || unfinishedBytes + byteCount > MAX_UNFINISHED_BYTES) {
        throw new ApiError("import_queue_full", `${unfinishedCount} imports are unfinished; retry when one has ended`);
      }
      unfinishedCount += 1;
      unfinishedBytes += byteCount;
      const progress: ImportProgress = { phase: "reading", processedRowCount: 0, rowCount: 0 };
      function onProgress(nextProgress: ImportProgress): void {
        Object.assign(progress, nextProgress);
        assertRunning();
      }
      const result = lastCompletion
        .then(assertRunning)
        .then(() => importFile(dependencies, { ...fileImport, onProgress }))
        .finally(() => {
          unfinishedCount -= 1;
          unfinishedBytes -= byteCount;
        });
      lastCompletion = Promise.allSettled([result]);
      const job = { id: randomUUID(), memberId: fileImport.member.id, progress, result };
      jobs = [...jobs, job].slice(-MAX_RETAINED_JOB_COUNT);
      return job;
    },

    getImport(member, jobId) {
      const job = jobs.find(({ id, memberId }) => id === jobId && memberId === member.id);
      if (!job) {
        throw new ApiError("not_found", `id=${jobId} is not a recent import of memberId=${member.id}`);
      }
      return job;
    },

    async stopImports() {
      isStopped = true;
      await lastCompletion;
    },
  };
}
