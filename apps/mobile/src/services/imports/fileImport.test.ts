import { MAX_IMPORT_BYTES } from "@ottempera/domain";
import { beforeEach, expect, it, vi } from "vitest";

import { importFile } from "./fileImport";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";

const RUNNING_JOB = {
  id: "7b0f6c1e-52a4-4c5b-9d53-0c6a1f1f2a11",
  progress: { phase: "writing", processedRowCount: 10, rowCount: 50 },
  result: null,
};

let device;

beforeEach(async () => {
  const company = await createCompany();
  device = await createDevice(company, company.admin);
});

function importSites(onProgress = () => undefined) {
  const file = device.adapters.files.addTemporaryFile("sedi.csv", Buffer.from("Nome\nDeposito"));
  return device.runQuery(importFile, { entityType: "sites", file, language: "en" }, onProgress);
}

it("leaves no copy of the file on the device", async () => {
  await importSites();

  expect(device.adapters.files.listFileNames()).toEqual([]);
});

it("reports progress until the job has a result", async () => {
  const onProgress = vi.fn();
  vi.spyOn(device.getAccount().api, "sendRequest")
    .mockResolvedValueOnce(RUNNING_JOB)
    .mockResolvedValueOnce({ ...RUNNING_JOB, result: { createdCount: 50 } });

  expect(await importSites(onProgress)).toEqual({ createdCount: 50 });
  expect(onProgress.mock.calls).toEqual([[{ phase: "writing", processedRowCount: 10, rowCount: 50 }]]);
});

it("reports a job that the server no longer has as interrupted", async () => {
  vi.spyOn(device.getAccount().api, "sendRequest").mockResolvedValueOnce(RUNNING_JOB);

  await expect(importSites()).rejects.toMatchObject({ code: "import_interrupted" });
});

it("refuses an oversized file without uploading it", async () => {
  vi.spyOn(device.adapters.files, "getSize").mockReturnValue(MAX_IMPORT_BYTES + 1);

  await expect(importSites()).rejects.toMatchObject({ code: "import_too_large" });
  expect(device.transport.requestLines).not.toContain("POST /imports");
});
