import { once } from "node:events";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import { expect, it } from "vitest";

import { createZipStream } from "./zipStream";

it("closes the entry's source when the reader leaves", async () => {
  const endlessSource = new Readable({ read: () => endlessSource.push(Buffer.alloc(1024)) });
  let writing;
  const archive = createZipStream(new Date(), (writeEntry) => (writing = writeEntry("endless", endlessSource, false)));
  await once(archive, "readable");

  archive.destroy();

  await expect(writing).rejects.toMatchObject({ name: "AbortError" });
  expect(endlessSource.destroyed).toBe(true);
});

it("fails the download when a source fails, so a partial archive never looks complete", async () => {
  const failingSource = new Readable({ read: () => failingSource.destroy(new Error("EIO")) });

  const archive = createZipStream(new Date(), (writeEntry) => writeEntry("failing", failingSource, false));

  await expect(buffer(archive)).rejects.toThrow("EIO");
});
