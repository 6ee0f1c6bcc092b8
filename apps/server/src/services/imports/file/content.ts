import { ApiError, MAX_IMPORT_BYTES } from "@ottempera/domain";

/** ZIP (xlsx, ods, numbers) and OLE2 (xls), in hexadecimal. */
const WORKBOOK_SIGNATURES = ["504b0304", "d0cf11e0"];

/** Reads a file to import. It stops at the first chunk beyond the size limit. */
export async function readImportContent(stream: AsyncIterable<Uint8Array>): Promise<Buffer> {
  // Only the pages that are written become resident, whereas concatenating chunks would hold the file twice.
  const buffer = Buffer.allocUnsafe(MAX_IMPORT_BYTES);
  let byteCount = 0;
  for await (const chunk of stream) {
    if (byteCount + chunk.length > MAX_IMPORT_BYTES) {
      throw new ApiError("import_too_large", `file exceeds ${MAX_IMPORT_BYTES} bytes`);
    }
    buffer.set(chunk, byteCount);
    byteCount += chunk.length;
  }
  const content = buffer.subarray(0, byteCount);
  if (WORKBOOK_SIGNATURES.includes(content.toString("hex", 0, 4))) {
    throw new ApiError("import_workbook_unsupported", "file is a workbook; save it as CSV and import that file");
  }
  return content;
}
