import { rmSync } from "node:fs";
import { join } from "node:path";

import { beforeEach, expect, it } from "vitest";

import { deployCompany } from "./support/company";
import { indexById, listDamagedAttachments, startWriteLoad } from "./support/writeLoad";
import { getSuccessBody } from "../support/apiClient";

let company;
let installation;
let backupDirectory;

beforeEach(async () => {
  company = await deployCompany({ RATE_LIMIT_PER_MINUTE: "100000" });
  installation = company.installation;
  backupDirectory = join(installation.rootDirectory, "backup");
});

async function restartFromBackup() {
  await installation.stopServer();
  installation.environment.DATA_DIRECTORY = join(installation.rootDirectory, "restored");
  expect(await installation.runCli("restore-backup", backupDirectory)).toMatchObject({ exitCode: 0 });
  await installation.startServer();
  await company.admin.signIn();
}

it("restores a consistent state from a backup made under writes", async () => {
  const load = startWriteLoad(company);
  await load.waitForWrites(30);
  const earlierRecords = [...load.acknowledgedRecords];

  const backupResult = await installation.runCli("create-backup", backupDirectory);
  await load.stopWriters();
  await restartFromBackup();

  const { processes, attachments } = (await company.admin.pullChanges()).records;
  expect(backupResult).toMatchObject({ exitCode: 0 });
  expect(indexById([...processes, ...attachments])).toMatchObject(indexById(earlierRecords));
  expect(await listDamagedAttachments(company.admin, attachments)).toEqual([]);
  expect((await company.admin.get("/audit-events/verification")).body.isChainValid).toBe(true);
});

it("resets a device that is ahead of the backup, and names the writes to resend", async () => {
  const earlierProcess = getSuccessBody(await company.postProcess());
  await installation.runCli("create-backup", backupDirectory);
  const laterProcess = getSuccessBody(await company.postProcess());
  const { cursor } = await company.admin.pullChanges();

  await restartFromBackup();

  const idempotencyKeys = [earlierProcess.id, laterProcess.id];
  expect((await company.admin.pullChanges(cursor)).resetReason).toBe("database_restored");
  expect((await company.admin.post("/sync/missing-writes", { idempotencyKeys })).body).toEqual({
    idempotencyKeys: [laterProcess.id],
  });
});

it("includes the writes that a killed server left in the write-ahead log", async () => {
  const process = getSuccessBody(await company.postProcess());
  await installation.stopServer("SIGKILL");

  await installation.runCli("create-backup", backupDirectory);
  await restartFromBackup();

  expect((await company.admin.pullChanges()).records.processes).toEqual([process]);
});

it("exits with status 1 instead of restoring over existing data", async () => {
  await installation.runCli("create-backup", backupDirectory);

  expect(await installation.runCli("restore-backup", backupDirectory)).toEqual({
    exitCode: 1,
    output: expect.stringContaining("is not empty"),
  });
});

it("exits with status 2 after backing up damaged data", async () => {
  const process = getSuccessBody(await company.postProcess());
  const { storageKey } = getSuccessBody(await company.admin.uploadAttachment("process", process.id));
  rmSync(join(installation.environment.DATA_DIRECTORY, "attachments", storageKey));

  expect(await installation.runCli("create-backup", backupDirectory)).toEqual({
    exitCode: 2,
    output: expect.stringContaining(`attachments/${storageKey} is missing`),
  });
});
