import { appendFileSync, existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { beforeEach, describe, expect, it, onTestFinished } from "vitest";

import { createBackup } from "./creation";
import { restoreBackup } from "./restoration";
import { createInMemoryApi } from "../../../../../dev/fakes/inMemoryApi";
import { SERVER_MIGRATIONS_DIRECTORY } from "../../../../../dev/paths";
import { postLogin, requestResetToken } from "../../../../../tests/support/accounts";
import { getSuccessBody, sendRequest } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createActivity } from "../../../../../tests/support/records";
import { createTemporaryDirectory } from "../../../../../tests/support/temporaryDirectory";
import { getDatabasePath, openFileStorage } from "../../core/dataDirectory";

const NOW = new Date("2027-01-15T09:00:00Z");

let dataDirectory;
let backupDirectory;
let restoredDirectory;
let server;
let attachmentPath;

async function openApi(directory) {
  const api = await createInMemoryApi({ now: NOW, databaseSource: getDatabasePath(directory) });
  onTestFinished(() => api.database.$client.close());
  return api;
}

beforeEach(async () => {
  dataDirectory = createTemporaryDirectory();
  backupDirectory = join(createTemporaryDirectory(), "backup");
  restoredDirectory = join(createTemporaryDirectory(), "restored");
  server = await openApi(dataDirectory);
  const company = await createCompany({ server });
  const activity = await createActivity(company);
  const { storageKey } = getSuccessBody(await company.operator.uploadAttachment("activity", activity.id));
  await openFileStorage(dataDirectory).writeFile(storageKey, await server.fileStorage.readFile(storageKey));
  attachmentPath = `attachments/${storageKey}`;
});

function runBackup(paths) {
  return createBackup(
    { dataDirectory, backupDirectory, migrationsDirectory: SERVER_MIGRATIONS_DIRECTORY, ...paths },
    NOW,
  );
}

function runRestore(migrationsDirectory = SERVER_MIGRATIONS_DIRECTORY) {
  return restoreBackup({ dataDirectory: restoredDirectory, backupDirectory, migrationsDirectory });
}

describe("createBackup", () => {
  it("copies the database and only the files that it refers to", async () => {
    writeFileSync(join(dataDirectory, "attachments/upload-in-progress"), "%PDF");

    expect(await runBackup()).toMatchObject({ createdAt: "2027-01-15T09:00:00.000Z", attachmentCount: 1, defects: [] });
    expect(readdirSync(backupDirectory, { recursive: true }).sort()).toEqual([
      "attachments",
      attachmentPath,
      "manifest.json",
      "ottempera.sqlite",
    ]);
  });

  it("refuses to overwrite an earlier backup", async () => {
    await runBackup();

    await expect(runBackup()).rejects.toThrow("is not empty");
  });

  it("refuses a data directory without a database, instead of copying an empty one", async () => {
    await expect(runBackup({ dataDirectory: restoredDirectory })).rejects.toThrow("holds no database");
  });

  it("reports a missing file", async () => {
    rmSync(join(dataDirectory, attachmentPath));

    expect((await runBackup()).defects).toEqual([`${attachmentPath} is missing`]);
  });

  it("reports an altered audit event", async () => {
    server.database.$client.exec(
      "drop trigger audit_events_reject_update; update audit_events set diff = '{}' where sequence = 3",
    );

    expect((await runBackup()).defects).toEqual([expect.stringContaining("breaks at sequence=3")]);
  });
});

describe("restoreBackup", () => {
  it.each([
    ["no manifest", () => rmSync(join(backupDirectory, "manifest.json")), "is not a complete backup"],
    ["a changed database", () => appendFileSync(getDatabasePath(backupDirectory), "x"), "sqlite does not match"],
    ["a changed file", () => appendFileSync(join(backupDirectory, attachmentPath), "x"), "does not match"],
    ["a missing file", () => rmSync(join(backupDirectory, attachmentPath)), "is missing"],
  ])("refuses a backup with %s and writes nothing", async (_name, damageBackup, expectedMessage) => {
    await runBackup();
    damageBackup();

    await expect(runRestore()).rejects.toThrow(expectedMessage);
    expect(existsSync(restoredDirectory)).toBe(false);
  });

  it("refuses a data directory that is not empty", async () => {
    await runBackup();
    mkdirSync(join(restoredDirectory, "attachments"), { recursive: true });

    await expect(runRestore()).rejects.toThrow("is not empty");
  });

  it("refuses a backup from a newer release", async () => {
    await runBackup();
    const olderMigrationsDirectory = createTemporaryDirectory();
    mkdirSync(join(olderMigrationsDirectory, "meta"));
    writeFileSync(join(olderMigrationsDirectory, "meta/_journal.json"), '{ "entries": [] }');

    await expect(runRestore(olderMigrationsDirectory)).rejects.toThrow("from a newer release");
  });

  it("restores a backup whose source already lacked a file", async () => {
    rmSync(join(dataDirectory, attachmentPath));
    await runBackup();

    expect((await runRestore()).defects).toEqual([`${attachmentPath} is missing`]);
    expect((await postLogin(await openApi(restoredDirectory), "officer@example.com")).status).toBe(200);
  });

  it("revokes the sessions in the backup", async () => {
    const { refreshToken } = getSuccessBody(await postLogin(server, "officer@example.com"));
    await runBackup();
    await runRestore();

    const response = await sendRequest(await openApi(restoredDirectory), "POST", "/auth/refresh", { refreshToken });

    expect(response.status).toBe(401);
  });

  it("revokes the links in the backup", async () => {
    const request = { token: await requestResetToken(server, "officer@example.com"), password: "a-new-password" };
    await runBackup();
    await runRestore();

    const response = await sendRequest(await openApi(restoredDirectory), "POST", "/auth/password", request);

    expect(response.body.code).toBe("invalid_link");
  });
});
