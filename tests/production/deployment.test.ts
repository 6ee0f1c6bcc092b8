import { randomUUID } from "node:crypto";
import { statSync } from "node:fs";

import Sqlite from "better-sqlite3";
import { expect, it } from "vitest";

import { acceptInvitation, deployCompany } from "./support/company";
import { createInstallation, waitUntil } from "./support/installation";
import { getDatabasePath } from "../../apps/server/src/core/dataDirectory";
import { TEST_PASSWORD } from "../../dev/logins";
import { extractLinkToken, postLogin } from "../support/accounts";
import { getSuccessBody, sendRequest } from "../support/apiClient";
import { buildChecklistItem, createActivity } from "../support/records";

async function inviteOfficer({ installation, admin }) {
  const [rootUnit] = (await admin.pullChanges()).records.units;
  const fields = { email: "officer@example.com", displayName: "Test officer", role: "officer", unitId: rootUnit.id };
  getSuccessBody(await admin.post("/members", { id: randomUUID(), ...fields }));
  const invitation = await waitUntil(() => installation.smtp.receivedMails.find((mail) => mail.to === fields.email));
  return acceptInvitation(installation, fields.email, invitation.text);
}

async function runFailingServer(installation) {
  const serverProcess = installation.spawnServer();
  return { exitCode: await serverProcess.exitCode, output: serverProcess.output };
}

it("holds only what create-organization made", async () => {
  const { installation, admin } = await deployCompany();

  const collections = Object.entries((await admin.pullChanges()).records);

  expect(collections.flatMap(([name, records]) => records.map(() => name)).sort()).toEqual([
    "members",
    "orgModules",
    "organizations",
    "units",
  ]);
  expect((await postLogin(installation, "officer@example.com", TEST_PASSWORD)).status).toBe(401);
});

it("lets an invited officer track an obligation from creation to its next occurrence", async () => {
  const officer = await inviteOfficer(await deployCompany());
  const item = buildChecklistItem({ mandatory: true });
  const fields = { dueDate: "2127-01-31", recurrence: "quarterly", requiresEvidence: true, checklistItems: [item] };
  const { id } = await createActivity({ officer, operator: officer }, fields);

  await officer.patch(`/activities/${id}`, { version: 1, checklistItems: [{ ...item, checked: true }] });
  await officer.uploadAttachment("activity", id);
  await officer.post(`/activities/${id}/complete`, { version: 2 });

  expect((await officer.get("/activities")).body.items).toMatchObject([
    { dueDate: "2127-01-31", status: "done", isLate: false },
    { dueDate: "2127-04-30", status: "open" },
  ]);
});

it("keeps records, files, sessions and the sync cursor across a restart", async () => {
  const { installation, admin, postProcess } = await deployCompany();
  const process = getSuccessBody(await postProcess());
  const attachment = getSuccessBody(await admin.uploadAttachment("process", process.id, { bytes: "%PDF-1.4" }));
  const feed = await admin.pullChanges();

  expect(await installation.stopServer()).toBe(0);
  await installation.startServer();

  expect(await admin.pullChanges()).toEqual(feed);
  expect((await admin.get(`/attachments/${attachment.id}/content`)).body).toBe("%PDF-1.4");
});

it("closes the data directory to other users", async () => {
  const { installation } = await deployCompany();

  expect(statSync(installation.environment.DATA_DIRECTORY).mode & 0o777).toBe(0o700);
});

it("logs no token or password, even at the debug level", async () => {
  const { installation, admin } = await deployCompany({ LOG_LEVEL: "debug" });
  const { accessToken, refreshToken } = admin.session;
  await sendRequest(installation, "POST", "/auth/reset", { email: "admin@example.com" });
  const token = extractLinkToken((await waitUntil(() => installation.smtp.receivedMails[0])).text);

  for (const path of ["/set-password", "/unknown", "/activities/%E0%A4%A"]) {
    await admin.get(`${path}?token=${token}`);
  }
  await admin.uploadAttachment("process", randomUUID());
  await admin.post("/auth/refresh", { refreshToken });
  await admin.post("/auth/password", { token, password: [TEST_PASSWORD] });
  await installation.stopServer();

  const { output } = installation.serverProcess;
  expect(output).toContain('"route":"/set-password"');
  expect([token, accessToken, refreshToken, TEST_PASSWORD].filter((secret) => output.includes(secret))).toEqual([]);
});

it("exits and names a missing variable", async () => {
  const installation = await createInstallation();
  delete installation.environment.SMTP_URL;

  expect(await runFailingServer(installation)).toEqual({ exitCode: 1, output: expect.stringContaining("SMTP_URL") });
});

it("refuses a second server on the same data directory", async () => {
  const installation = await createInstallation();
  await installation.startServer();

  expect(await runFailingServer(installation)).toEqual({
    exitCode: 1,
    output: expect.stringContaining("is in use by another server"),
  });
});

it("refuses a database from a newer release", async () => {
  const { installation } = await deployCompany();
  await installation.stopServer();
  new Sqlite(getDatabasePath(installation.environment.DATA_DIRECTORY)).exec("pragma user_version = 999").close();

  expect(await runFailingServer(installation)).toEqual({
    exitCode: 1,
    output: expect.stringContaining("schemaVersion=999 from a newer release"),
  });
});
