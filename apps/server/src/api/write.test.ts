import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { requestResetToken } from "../../../../tests/support/accounts";
import { getSuccessBody, sendRequest } from "../../../../tests/support/apiClient";
import { createCompany } from "../../../../tests/support/company";
import { createActivity, createProcess } from "../../../../tests/support/records";
import { iterateAuditEvents, verifyChain } from "../core/auditVerification";

const KEY_HEADER = { "idempotency-key": "outbox-item-1" };

let company;
let activity;

beforeEach(async () => {
  company = await createCompany();
  activity = await createActivity(company);
});

function renameActivity(member, version, title, headers) {
  return member.patch(`/activities/${activity.id}`, { version, title }, headers);
}

function listActions(entityId) {
  return company.listAuditEvents(entityId).map((event) => event.action);
}

describe("idempotency", () => {
  it("answers a retry with the stored response, although its version is now stale", async () => {
    await renameActivity(company.officer, 1, "First title", KEY_HEADER);
    await renameActivity(company.admin, 2, "Second title");

    expect(await renameActivity(company.officer, 1, "First title", KEY_HEADER)).toMatchObject({
      status: 200,
      body: { title: "First title", version: 2 },
    });
  });

  it("applies simultaneous requests with one key once", async () => {
    const responses = await Promise.all([1, 2].map(() => renameActivity(company.officer, 1, "New title", KEY_HEADER)));

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect(listActions(activity.id)).toEqual(["create", "update"]);
  });

  it("stores no refusal", async () => {
    await renameActivity(company.officer, 7, "New title", KEY_HEADER);

    expect((await renameActivity(company.officer, 1, "New title", KEY_HEADER)).status).toBe(200);
  });

  it("keeps the keys of different members apart", async () => {
    await renameActivity(company.officer, 1, "First title", KEY_HEADER);

    expect((await renameActivity(company.admin, 2, "Second title", KEY_HEADER)).body.title).toBe("Second title");
  });

  it("answers a retry with the stored response after the member lost the permission", async () => {
    await renameActivity(company.officer, 1, "New title", KEY_HEADER);
    getSuccessBody(await company.admin.patch(`/members/${company.officer.id}`, { version: 1, role: "auditor" }));

    expect((await renameActivity(company.officer, 1, "New title", KEY_HEADER)).status).toBe(200);
  });

  it("refuses an oversized key", async () => {
    const response = await renameActivity(company.officer, 1, "New title", { "idempotency-key": "k".repeat(1000) });

    expect(response).toMatchObject({ status: 400, body: { code: "invalid_request" } });
  });
});

describe("concurrency", () => {
  it("accepts one of two simultaneous updates of a version", async () => {
    const responses = await Promise.all([
      renameActivity(company.officer, 1, "First title"),
      renameActivity(company.officer, 1, "Second title"),
    ]);

    expect(responses.map((response) => response.status)).toEqual([200, 409]);
  });

  it("refuses a write whose author was demoted after authentication", async () => {
    await company.admin.getHeaders();

    const responses = await Promise.all([
      company.admin.patch(`/members/${company.officer.id}`, { version: 1, role: "auditor" }),
      renameActivity(company.officer, 1, "New title"),
    ]);

    expect(responses.map((response) => response.status)).toEqual([200, 403]);
  });
});

describe("audit trail", () => {
  it("records the actor, the time and the changed fields", async () => {
    await renameActivity(company.admin, 1, "New title");

    const { actorId, at, diff } = company.listAuditEvents(activity.id).at(-1);
    expect({ actorId, at, diff }).toEqual({
      actorId: company.admin.id,
      at: "2027-01-15T09:00:00.000Z",
      diff: { title: { from: "Check the register", to: "New title" } },
    });
  });

  it("records nothing for an update that changes nothing", async () => {
    expect((await renameActivity(company.officer, 1, "Check the register")).body.version).toBe(1);
    expect(listActions(activity.id)).toEqual(["create"]);
  });

  it("leaves no event and no gap in the references after a refused create", async () => {
    const id = randomUUID();
    await createProcess(company, { id });

    await expect(createProcess(company, { id })).rejects.toThrow("duplicate_id");

    expect(listActions(id)).toEqual(["create"]);
    expect((await createProcess(company)).reference).toBe("PR-2027-0003");
  });

  it.each(["update audit_events set action = 'update'", "delete from audit_events"])("rejects `%s`", (statement) => {
    expect(() => company.server.database.$client.exec(statement)).toThrow("audit_events is append-only");
  });

  it.each(["Lone \ud800 surrogate", "Null \u0000 character"])("stays valid with the title %j", async (title) => {
    getSuccessBody(await renameActivity(company.officer, 1, title));

    const events = iterateAuditEvents(company.server.database, company.organization.id);
    expect((await verifyChain(events)).isChainValid).toBe(true);
  });

  it("records a first password without the password, its hash or the token", async () => {
    const invitation = { email: "new@example.com", displayName: "New", role: "operator", unitId: company.rootUnitId };
    const member = getSuccessBody(await company.admin.post("/members", { id: randomUUID(), ...invitation }));
    const token = await requestResetToken(company.server, member.email);

    await sendRequest(company.server, "POST", "/auth/password", { token, password: "a-new-password" });

    expect(company.listAuditEvents(member.id).at(-1).diff).toEqual({ hasPassword: { from: false, to: true } });
    expect(JSON.stringify(company.listAuditEvents())).not.toMatch(new RegExp(`argon2|a-new-password|${token}`));
  });
});
