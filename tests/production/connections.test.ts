import { text } from "node:stream/consumers";

import { beforeEach, describe, expect, it } from "vitest";

import { deployCompany } from "./support/company";
import { waitUntil } from "./support/installation";
import { encodeRequest, encodeUpload, openConnection } from "./support/socket";
import { getSuccessBody } from "../support/apiClient";

// Both exceed the kernel's socket buffers, so one side blocks unless the other reads.
const LARGEST_FILE_BYTES = 15 * 1024 * 1024;
const OVERSIZED_BODY_BYTES = 40 * 1024 * 1024;

let company;
let installation;
let processId;
let connection;

beforeEach(async () => {
  company = await deployCompany();
  installation = company.installation;
  processId = getSuccessBody(await company.postProcess()).id;
  connection = await openConnection(installation);
});

/** Sends the first half of an upload, waits until the server has opened its file, and returns the second half. */
async function startUpload() {
  const request = await encodeUpload(company.admin.getHeaders(), processId, 200_000);
  await connection.sendBytes(request.subarray(0, 100_000));
  await waitUntil(() => company.listStoredFiles().length === 1);
  return request.subarray(100_000);
}

async function startShutdown() {
  installation.stopServer();
  await waitUntil(() => installation.serverProcess.output.includes("shutting down"));
}

describe("refused bodies", () => {
  it("answers an oversized upload before the client has sent all of it", async () => {
    const request = await encodeUpload(company.admin.getHeaders(), processId, OVERSIZED_BODY_BYTES);

    await connection.sendBytes(request.subarray(0, LARGEST_FILE_BYTES + 10_000));

    expect(await connection.readStatus()).toBe(413);
    expect(company.listStoredFiles()).toEqual([]);
  });

  it.each([
    ["upload", () => encodeUpload(company.admin.getHeaders(), processId, OVERSIZED_BODY_BYTES)],
    [
      "JSON body",
      () =>
        encodeRequest(
          "POST",
          "/auth/login",
          { "content-type": "application/json" },
          Buffer.alloc(OVERSIZED_BODY_BYTES),
        ),
    ],
  ])("delivers the 413 to a client that sends a whole oversized %s before it reads", async (_name, buildRequest) => {
    await connection.sendBytes(await buildRequest());

    expect(await connection.readStatus()).toBe(413);
  });
});

describe("interrupted uploads", () => {
  it("keeps no record or file of an aborted upload, and logs no server error", async () => {
    await startUpload();

    connection.socket.destroy();
    await waitUntil(() => company.listStoredFiles().length === 0);

    expect((await company.admin.pullChanges()).records.attachments).toEqual([]);
    expect(installation.serverProcess.output).not.toContain("request failed");
  });

  it("commits other writes while an upload is stalled", async () => {
    await startUpload();

    expect((await company.postProcess()).status).toBe(200);
  });
});

describe("shutdown", () => {
  it("finishes an upload in progress, even after a second signal", async () => {
    const remainingBytes = await startUpload();
    await startShutdown();
    const exitCode = installation.stopServer();

    await connection.sendBytes(remainingBytes);

    expect(await connection.readStatus()).toBe(200);
    expect(await exitCode).toBe(0);
  });

  describe("during a long download", () => {
    beforeEach(async () => {
      const bytes = Buffer.alloc(LARGEST_FILE_BYTES, "%PDF");
      const { id } = getSuccessBody(await company.admin.uploadAttachment("process", processId, { bytes }));
      await connection.sendBytes(encodeRequest("GET", `/attachments/${id}/content`, company.admin.getHeaders()));
      await connection.readStatus();
      await startShutdown();
    });

    it("sends the rest of the file", async () => {
      const [, body] = (await text(connection.socket)).split("\r\n\r\n");

      expect(body.length).toBe(LARGEST_FILE_BYTES);
    });

    it("exits although the client never reads it", async () => {
      expect(await installation.serverProcess.exitCode).toBe(0);
    });
  });
});
