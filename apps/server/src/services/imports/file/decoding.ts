import { isAscii } from "node:buffer";
import { setImmediate } from "node:timers/promises";

import { ApiError } from "@ottempera/domain";
import { analyse } from "chardet";
import iconv from "iconv-lite";

/** Decoding and parsing this many bytes takes well under a millisecond. */
const CHUNK_BYTES = 2048;

// The supported encodings by chardet's name, strictest first. Its own ranking reads short Italian text as ISO-8859-2,
// and it calls Windows-1252 ISO-8859-1 when the sample has no byte in which they differ.
const SUPPORTED_ENCODINGS = [
  { detectedName: "UTF-16LE", encoding: "utf-16le" },
  { detectedName: "UTF-16BE", encoding: "utf-16be" },
  { detectedName: "UTF-8", encoding: "utf-8" },
  { detectedName: "windows-1252", encoding: "windows-1252" },
  { detectedName: "ISO-8859-1", encoding: "windows-1252" },
] as const;

export type FileEncoding = (typeof SUPPORTED_ENCODINGS)[number]["encoding"];

function splitIntoChunks(content: Buffer): Buffer[] {
  return Array.from({ length: Math.ceil(content.length / CHUNK_BYTES) }, (_, index) =>
    content.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}

export function detectEncoding(content: Buffer): FileEncoding {
  // chardet would block for seconds on a whole file, so it gets the start and the first text that is not ASCII.
  const chunks = splitIntoChunks(content);
  const nonAsciiIndex = chunks.findIndex((chunk) => !isAscii(chunk));
  const sample = Buffer.concat(chunks.filter((_, index) => [0, nonAsciiIndex, nonAsciiIndex + 1].includes(index)));
  const candidateNames = analyse(sample).map((candidate) => candidate.name);
  const match = SUPPORTED_ENCODINGS.find(({ detectedName }) => candidateNames.includes(detectedName));
  if (!match) {
    throw new ApiError("import_file_unreadable", "file is not UTF-8, UTF-16 or Windows-1252 text");
  }
  return match.encoding;
}

/** Yields the text of `content`, and lets other requests run between chunks. */
export async function* decodeContent(content: Buffer, encoding: FileEncoding): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  for (const chunk of splitIntoChunks(content)) {
    yield decoder.write(chunk);
    await setImmediate();
  }
  yield decoder.end() ?? "";
}
