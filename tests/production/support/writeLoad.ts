import { hash, randomBytes, randomUUID } from "node:crypto";

import { waitUntil } from "./installation";
import { getSuccessBody } from "../../support/apiClient";

const WRITER_COUNT = 8;
const MAX_ITERATIONS_PER_WRITER = 500;
const UPLOAD_BYTES = 100_000;

/**
 * Creates processes and uploads a file to each, concurrently, until it is stopped or the server is unreachable.
 * `interruptedWrites` holds the functions that resend the requests that got no response.
 */
export function startWriteLoad({ admin, postProcess }) {
  const acknowledgedRecords = [];
  const interruptedWrites = [];
  let isRunning = true;

  async function sendWrite(sendOneRequest) {
    const [result] = await Promise.allSettled([sendOneRequest()]);
    if (result.status === "fulfilled") {
      acknowledgedRecords.push(getSuccessBody(result.value));
    } else {
      interruptedWrites.push(sendOneRequest);
      isRunning = false;
    }
  }

  async function runWriter() {
    for (let iteration = 0; isRunning && iteration < MAX_ITERATIONS_PER_WRITER; iteration++) {
      const [processId, id] = [randomUUID(), randomUUID()];
      const bytes = Buffer.concat([Buffer.from("%PDF"), randomBytes(UPLOAD_BYTES)]);
      await sendWrite(() => postProcess({ id: processId }));
      await sendWrite(() =>
        admin.uploadAttachment("process", processId, { id, bytes, headers: { "idempotency-key": id } }),
      );
    }
  }

  const writers = Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
  return {
    acknowledgedRecords,
    interruptedWrites,
    waitForWrites: (writeCount) => waitUntil(() => acknowledgedRecords.length >= writeCount),
    stopWriters() {
      isRunning = false;
      return writers;
    },
  };
}

/** Returns those of `attachments` whose download does not match their SHA-256. */
export async function listDamagedAttachments(member, attachments) {
  const damagedAttachments = [];
  for (const attachment of attachments) {
    const { bytes } = await member.get(`/attachments/${attachment.id}/content`);
    if (hash("sha256", bytes) !== attachment.sha256) {
      damagedAttachments.push(attachment);
    }
  }
  return damagedAttachments;
}

export function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}
