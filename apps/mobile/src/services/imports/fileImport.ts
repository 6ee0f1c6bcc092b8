import {
  ApiError,
  MAX_IMPORT_BYTES,
  type ImportEntityType,
  type ImportJob,
  type ImportProgress,
  type ImportResult,
  type ImportSettings,
  type Language,
} from "@ottempera/domain";

import type { PickedFile } from "../../adapters/mediaPicker";
import { hasErrorCode } from "../../api/errors";
import type { ServerContext } from "../context";

export interface FileImport extends ImportSettings {
  entityType: ImportEntityType;
  file: PickedFile;
  language: Language;
  dryRun?: boolean;
  skipInvalidRows?: boolean;
}

function encodeFields(values: object): Record<string, string> {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(
    entries.map(([name, value]) => [name, typeof value === "string" ? value : JSON.stringify(value)]),
  );
}

async function startImport(
  { api, adapters, member }: ServerContext,
  { file, ...request }: FileImport,
): Promise<ImportJob> {
  const { files, system } = adapters;
  const { fileName } = file;
  const relativeName = `${member.id}-${system.generateId()}.csv`;
  await files.storeFile(file.uri, relativeName);
  try {
    const sizeBytes = files.getSize(relativeName) ?? 0;
    if (sizeBytes > MAX_IMPORT_BYTES) {
      throw new ApiError("import_too_large", `sizeBytes=${sizeBytes} exceeds ${MAX_IMPORT_BYTES}`);
    }
    const fields = encodeFields({ ...request, fileName, background: true });
    const body = files.createFormData(fields, { relativeName, fileName, mime: "text/csv", sizeBytes });
    return await api.sendRequest<ImportJob>({ method: "POST", path: "/imports", body });
  } finally {
    files.deleteFile(relativeName);
  }
}

async function fetchImportJob({ api }: ServerContext, jobId: string): Promise<ImportJob> {
  try {
    return await api.sendRequest<ImportJob>({ method: "GET", path: `/imports/${jobId}` });
  } catch (error) {
    throw hasErrorCode(error, "not_found")
      ? new ApiError("import_interrupted", `server has lost jobId=${jobId}`)
      : error;
  }
}

/** The server holds each poll briefly, so the loop needs no timer and no request comes near its timeout. */
export async function importFile(
  context: ServerContext,
  fileImport: FileImport,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  let job = await startImport(context, fileImport);
  while (job.result === null) {
    onProgress(job.progress);
    job = await fetchImportJob(context, job.id);
  }
  return job.result;
}
