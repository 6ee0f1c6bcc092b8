// A file size limit makes the kernel refuse writes as a full disk does, and needs no privileges.
import { beforeEach, expect, it } from "vitest";

import { deployCompany } from "./support/company";
import { indexById } from "./support/writeLoad";
import { getSuccessBody } from "../support/apiClient";

// 1 MiB, in blocks of 512 bytes.
const FILE_SIZE_LIMIT_COMMAND = ["/bin/sh", "-c", 'ulimit -f 2048 && exec "$@"', "sh"];
const MAX_WRITE_COUNT = 200;

let company;

beforeEach(async () => {
  company = await deployCompany();
  await company.installation.stopServer();
  await company.installation.startServer(FILE_SIZE_LIMIT_COMMAND);
});

async function fillDatabase() {
  const acknowledgedProcesses = [];
  while (acknowledgedProcesses.length < MAX_WRITE_COUNT) {
    const response = await company.postProcess({ description: "x".repeat(10_000) });
    if (response.status !== 200) {
      return { acknowledgedProcesses, refusal: response };
    }
    acknowledgedProcesses.push(response.body);
  }
  throw new Error(`The file size limit refused none of writeCount=${MAX_WRITE_COUNT} writes`);
}

it("refuses an upload that does not fit, and keeps no record or partial file", async () => {
  const process = getSuccessBody(await company.postProcess());

  const response = await company.admin.uploadAttachment("process", process.id, {
    bytes: Buffer.alloc(10_000_000, "%PDF"),
  });

  expect(response).toMatchObject({ status: 507, body: { code: "storage_full" } });
  expect((await company.admin.pullChanges()).records.attachments).toEqual([]);
  expect(company.listStoredFiles()).toEqual([]);
});

it("refuses a write that does not fit, and keeps serving the acknowledged ones", async () => {
  const { acknowledgedProcesses, refusal } = await fillDatabase();

  expect(refusal).toMatchObject({ status: 507, body: { code: "storage_full" } });
  expect(indexById((await company.admin.pullChanges()).records.processes)).toEqual(indexById(acknowledgedProcesses));
});

it("continues the audit chain once there is space again", async () => {
  const { acknowledgedProcesses } = await fillDatabase();
  await company.installation.stopServer();
  await company.installation.startServer();

  acknowledgedProcesses.push(getSuccessBody(await company.postProcess()));

  expect(indexById((await company.admin.pullChanges()).records.processes)).toEqual(indexById(acknowledgedProcesses));
  expect((await company.admin.get("/audit-events/verification")).body.isChainValid).toBe(true);
});
