import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { TEST_PASSWORD } from "../../../../../dev/logins";
import { sendRequest } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createUnit } from "../../../../../tests/support/records";
import { deliverMail } from "../../tasks/jobs/deliverMail";

let company;

beforeEach(async () => {
  company = await createCompany();
});

function inviteMember(fields = {}) {
  return company.admin.post("/members", { id: randomUUID(), email: "new@example.com", role: "operator", ...fields });
}

function updateMember(actor, member, fields) {
  return actor.patch(`/members/${member.id}`, { version: member.version, ...fields });
}

function resendInvitation(member) {
  return company.admin.post(`/members/${member.id}/resend-invitation`, { version: member.version });
}

function createOtherCompany() {
  return createCompany({ server: company.server, name: "Beta Srl", emailDomain: "other.example.com" });
}

async function deliverLatestMail() {
  await deliverMail(company.server);
  return company.server.mailer.sentMails.at(-1);
}

async function acceptInvitation() {
  const [, token] = (await deliverLatestMail()).text.match(/\/set-password\?token=(\S+)/);
  await sendRequest(company.server, "POST", "/auth/password", { token, password: TEST_PASSWORD });
}

async function listMemberships(email) {
  return (await sendRequest(company.server, "POST", "/auth/login", { email, password: TEST_PASSWORD })).body
    .memberships;
}

describe("invitations", () => {
  it("defaults the name to the address and the unit to the root", async () => {
    expect((await inviteMember({ email: " New@Example.com " })).body).toMatchObject({
      displayName: "new@example.com",
      unitId: company.rootUnitId,
    });
  });

  it("gives a new member no spending power, whatever the request says", async () => {
    expect((await inviteMember({ approvalLimitCents: 100 })).body.approvalLimitCents).toBe(0);
  });

  it("writes the mail in the organization's language", async () => {
    company = await createCompany({ language: "it" });

    await inviteMember();

    expect(await deliverLatestMail()).toMatchObject({
      to: "new@example.com",
      subject: "Acme Srl ti invita su Ottempera",
    });
  });

  it("mails a link that lets the person set a password and sign in", async () => {
    await inviteMember();

    await acceptInvitation();

    expect(await listMemberships("new@example.com")).toMatchObject([
      { organizationName: "Acme Srl", role: "operator" },
    ]);
  });

  it("adds a membership to an existing user, who keeps their password", async () => {
    const { officer } = await createOtherCompany();

    await inviteMember({ email: officer.email });

    expect(await listMemberships(officer.email)).toMatchObject([{ role: "operator" }, { role: "officer" }]);
  });

  it("mails no password link to an existing user", async () => {
    await inviteMember({ email: (await createOtherCompany()).officer.email });

    expect((await deliverLatestMail()).text).not.toContain("token=");
  });

  it("refuses a member's address in another case", async () => {
    expect(await inviteMember({ email: "OFFICER@example.com" })).toMatchObject({
      status: 422,
      body: { code: "duplicate_member" },
    });
  });

  it("refuses a malformed address", async () => {
    expect((await inviteMember({ email: "new@" })).status).toBe(400);
  });

  it("resends a working link after the first has expired", async () => {
    const { body: member } = await inviteMember();
    await deliverLatestMail();
    company.server.clock.setTime("2027-01-30T09:00:00Z");

    await resendInvitation(member);
    await acceptInvitation();

    expect(await listMemberships("new@example.com")).toHaveLength(1);
  });

  it("audits a resend", async () => {
    const { body: member } = await inviteMember();

    await resendInvitation(member);

    expect(company.listAuditEvents(member.id).map(({ action }) => action)).toEqual(["create", "resend_invitation"]);
  });

  it("refuses to resend an accepted invitation", async () => {
    expect((await resendInvitation(company.officer)).body.code).toBe("invitation_accepted");
  });
});

describe("PATCH /members/:id", () => {
  it("changes the role and the unit", async () => {
    const unit = await createUnit(company);

    const response = await updateMember(company.admin, company.operator, { role: "officer", unitId: unit.id });

    expect(response.body).toMatchObject({ role: "officer", unitId: unit.id, version: 2 });
  });

  it("refuses a unit from another organization", async () => {
    const { rootUnitId } = await createOtherCompany();

    expect((await updateMember(company.admin, company.operator, { unitId: rootUnitId })).status).toBe(404);
  });
});

describe("deactivation", () => {
  it("refuses the next request of an open session", async () => {
    await company.operator.get("/sync");

    await company.admin.delete(`/members/${company.operator.id}?version=1`);

    expect(await company.operator.get("/sync")).toMatchObject({ status: 401, body: { code: "member_deactivated" } });
  });

  it("keeps the session valid in the user's other organization", async () => {
    const { officer } = await createOtherCompany();
    const { body: member } = await inviteMember({ email: officer.email });
    await officer.get("/sync");

    await updateMember(company.admin, member, { active: false });

    expect((await officer.get("/sync")).status).toBe(200);
  });

  it("leaves only the other membership at sign-in", async () => {
    const { officer } = await createOtherCompany();
    const { body: member } = await inviteMember({ email: officer.email });

    await updateMember(company.admin, member, { active: false });

    expect(await listMemberships(officer.email)).toMatchObject([{ organizationName: "Beta Srl" }]);
  });

  it("is undone by reactivation", async () => {
    const { body: member } = await updateMember(company.admin, company.operator, { active: false });

    await updateMember(company.admin, member, { active: true });

    expect((await company.operator.get("/sync")).status).toBe(200);
  });
});

describe("the last admin", () => {
  it("cannot be demoted while another admin is invited but has not accepted", async () => {
    await inviteMember({ role: "admin" });

    const response = await updateMember(company.admin, company.admin, { role: "officer" });

    expect(response).toMatchObject({ status: 422, body: { code: "last_admin", details: { name: "Test admin" } } });
  });

  it("cannot be deactivated while the other admin is deactivated", async () => {
    await updateMember(company.admin, await company.addMember("admin"), { active: false });

    expect((await company.admin.delete(`/members/${company.admin.id}?version=1`)).body.code).toBe("last_admin");
  });

  it("can be demoted once another admin has accepted", async () => {
    await inviteMember({ role: "admin" });
    await acceptInvitation();

    expect((await updateMember(company.admin, company.admin, { role: "officer" })).body.role).toBe("officer");
  });

  it("remains when two admins deactivate each other simultaneously", async () => {
    const secondAdmin = await company.addMember("admin");

    const responses = await Promise.all([
      updateMember(company.admin, secondAdmin, { active: false }),
      updateMember(secondAdmin, company.admin, { active: false }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });
});

describe("approval limits", () => {
  it.each([
    ["admin", "approver", 200],
    ["admin", "admin", 403],
    ["officer", "admin", 200],
    ["officer", "officer", 403],
    ["officer", "approver", 403],
    ["approver", "approver", 403],
    ["auditor", "admin", 403],
  ])("answers the %s who sets the limit of the %s with %i", async (actorRole, memberRole, expectedStatus) => {
    const response = await updateMember(company[actorRole], company[memberRole], { approvalLimitCents: 500_000 });

    expect(response.status).toBe(expectedStatus);
  });

  it("refuses an officer's change of another field together with an admin's limit", async () => {
    const response = await updateMember(company.officer, company.admin, {
      approvalLimitCents: 100,
      displayName: "Renamed",
    });

    expect(response.status).toBe(403);
  });
});

describe("PUT /preferences", () => {
  it("saves the caller's preferences without raising the version", async () => {
    const response = await company.operator.put("/preferences", { language: "it", isDigestEnabled: false });

    expect(response.body).toMatchObject({ language: "it", isDigestEnabled: false, version: 1 });
  });

  it("refuses any other field", async () => {
    expect((await company.operator.put("/preferences", { role: "admin" })).status).toBe(400);
  });
});
