import { PassThrough, type Readable } from "node:stream";
import { finished, pipeline } from "node:stream/promises";

import { ZipFile } from "yazl";

export type EntryContent = AsyncIterable<Uint8Array | string> | Iterable<Uint8Array | string>;

/** Resolves once `content` has been read, at the pace of the archive's reader. */
export type EntryWriter = (path: string, content: EntryContent, isCompressed: boolean) => Promise<void>;

/** Streams the entries that `writeEntries` adds, one at a time. Destroying the result stops `writeEntries`. */
export function createZipStream(modifiedAt: Date, writeEntries: (writeEntry: EntryWriter) => Promise<void>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const controller = new AbortController();
  output.once("close", () => controller.abort());

  // yazl keeps each entry's callback until the end. One shared callback keeps it from retaining every entry's stream.
  const pendingStreams: Readable[] = [];
  function provideStream(callback: (error: null, stream: Readable) => void): void {
    callback(null, pendingStreams.shift() as Readable);
  }

  async function writeEntry(path: string, content: EntryContent, isCompressed: boolean): Promise<void> {
    const stream = new PassThrough();
    pendingStreams.push(stream);
    zipFile.addReadStreamLazy(path, { mtime: modifiedAt, compress: isCompressed }, provideStream);
    await pipeline(content, stream, { signal: controller.signal });
    // A small entry fits in the buffer of `stream`. Without this wait, a slow reader would let such entries pile up.
    await finished(stream, { signal: controller.signal });
  }

  writeEntries(writeEntry).then(
    () => zipFile.end(),
    (error: Error) => output.destroy(error),
  );
  return output;
}
