import { hash } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { beforeEach, expect, it } from "vitest";

import { verifyArchive } from "./archive";
import { createCompany } from "../../../../../tests/support/company";
import { downloadEvidence, splitLines } from "../../../../../tests/support/evidence";
import { createActivity } from "../../../../../tests/support/records";
import { createTemporaryDirectory } from "../../../../../tests/support/temporaryDirectory";
import { createZipStream } from "../evidence/zipStream";

const ATTACHMENT_ID = "00000000-0000-4000-8000-000000000001";
const FILE_PATH = `evidence/${ATTACHMENT_ID}-report.pdf`;

let company;
let entries;
let events;

// The organization's first events are in December, so January's export starts in the middle of the chain.
beforeEach(async () => {
  company = await createCompany({ now: "2026-12-15T09:00:00Z" });
  company.server.clock.setTime("2027-01-15T09:00:00Z");
  await company.operator.uploadAttachment("activity", (await createActivity(company)).id, { id: ATTACHMENT_ID });
  entries = await downloadEvidence(company);
  events = splitLines(entries["audit-events.jsonl"]).map((line) => JSON.parse(line));
});

function rewriteChecksums() {
  delete entries.SHA256SUMS;
  entries.SHA256SUMS = Object.entries(entries)
    .map(([path, content]) => `${hash("sha256", content)}  ${path}\n`)
    .join("");
}

/** Replaces the events, and makes the manifest and the checksums agree with them. */
function rewriteEvents(newEvents) {
  entries["audit-events.jsonl"] = newEvents.map((event) => `${JSON.stringify(event)}\n`).join("");
  entries["manifest.json"] = JSON.stringify({ ...JSON.parse(entries["manifest.json"]), head: newEvents.at(-1) });
  rewriteChecksums();
}

async function listFaults(headHash) {
  const zipPath = join(createTemporaryDirectory(), "evidence.zip");
  const archive = createZipStream(new Date(), async (writeEntry) => {
    for (const [path, content] of Object.entries(entries)) {
      await writeEntry(path, [content], true);
    }
  });
  await writeFile(zipPath, archive);
  return (await verifyArchive(zipPath, headHash)).faults;
}

it("accepts an untouched export against an earlier head hash", async () => {
  expect(await listFaults(events[1].hash)).toEqual([]);
});

it("detects a changed event", async () => {
  rewriteEvents(events.with(1, { ...events[1], entityLabel: "Another title" }));

  expect(await listFaults()).toEqual([`the event with sequence=${events[1].sequence} was changed or removed`]);
});

it("detects a removed event", async () => {
  rewriteEvents(events.toSpliced(1, 1));

  expect(await listFaults()).toEqual([`the event with sequence=${events[1].sequence} was changed or removed`]);
});

it("detects a removed tail, given the head hash", async () => {
  rewriteEvents(events.slice(0, -1));

  expect(await listFaults(events.at(-1).hash)).toEqual([expect.stringContaining("no verified event has hash=")]);
});

it("detects a changed list", async () => {
  entries["activities.csv"] = "Everything was on time";

  expect(await listFaults()).toEqual(['"activities.csv" differs from SHA256SUMS']);
});

it("detects an added file", async () => {
  entries["extra.pdf"] = "%PDF";

  expect(await listFaults()).toEqual(['"extra.pdf" is not in SHA256SUMS']);
});

it("detects a changed evidence file whose checksum was rewritten", async () => {
  entries[FILE_PATH] = "%PDF changed";
  rewriteChecksums();

  expect(await listFaults()).toEqual([`"${FILE_PATH}" differs from the hash in the audit trail`]);
});

it("detects an evidence file that was removed with its checksum", async () => {
  Reflect.deleteProperty(entries, FILE_PATH);
  rewriteChecksums();

  expect(await listFaults()).toEqual([`the file of attachmentId=${ATTACHMENT_ID} is missing`]);
});

it("names a file that the server had lost before the export", async () => {
  company.server.fileStorage.contentByKey.clear();
  entries = await downloadEvidence(company);

  expect(await listFaults()).toContain(`"${FILE_PATH}" is missing`);
});

it("accepts the absence of a file that a member removed in the period", async () => {
  await company.operator.delete(`/attachments/${ATTACHMENT_ID}?version=1`);
  entries = await downloadEvidence(company);

  expect(entries[FILE_PATH]).toBeUndefined();
  expect(await listFaults()).toEqual([]);
});

it("rejects an archive without its events", async () => {
  delete entries["audit-events.jsonl"];

  await expect(listFaults()).rejects.toThrow("it has no audit-events.jsonl");
});
