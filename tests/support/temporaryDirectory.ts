import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

/** Returns an empty directory that is deleted when the test ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), "ottempera-test-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}
