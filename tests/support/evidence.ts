import { buffer } from "node:stream/consumers";

import { fromBufferPromise } from "yauzl";

import { getSuccessBody } from "./apiClient";

/** Downloads an evidence export as the auditor, and returns the content of each entry by path. */
export async function downloadEvidence({ auditor }, query = "from=2027-01-01&to=2027-01-31") {
  const response = await auditor.get(`/evidence-export?${query}`);
  getSuccessBody(response);
  const zipFile = await fromBufferPromise(response.bytes);
  const entries = {};
  for await (const entry of zipFile.eachEntry()) {
    entries[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return entries;
}

export function splitLines(content) {
  return content.toString().trim().split(/\r?\n/);
}
