import { beforeEach, describe, expect, it } from "vitest";

import { TEST_PASSWORD } from "../../../../../dev/logins";
import { buildSessionHeaders, postLogin, requestResetToken } from "../../../../../tests/support/accounts";
import { getSuccessBody, sendRequest } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { runTransaction } from "../../core/transaction";
import { changePassword, storePasswordHash } from "../../services/auth/passwords";
import { findUserByEmail } from "../../services/auth/users";
import { deliverMail } from "../../tasks/jobs/deliverMail";

const EMAIL = "officer@example.com";
const NEW_PASSWORD = "a-new-password";

let company;
let server;

beforeEach(async () => {
  company = await createCompany();
  server = company.server;
});

function sendPostRequest(url, body, headers) {
  return sendRequest(server, "POST", url, body, headers);
}

async function startSession() {
  return getSuccessBody(await postLogin(server, EMAIL));
}

function postRefresh({ refreshToken }) {
  return sendPostRequest("/auth/refresh", { refreshToken });
}

async function getAccessStatus(session) {
  return (await sendRequest(server, "GET", "/activities", undefined, buildSessionHeaders(session))).status;
}

async function deactivateOfficer() {
  getSuccessBody(await company.admin.patch(`/members/${company.officer.id}`, { version: 1, active: false }));
}

async function resetPassword(password = NEW_PASSWORD) {
  getSuccessBody(await sendPostRequest("/auth/password", { token: await requestResetToken(server, EMAIL), password }));
}

describe("sign-in", () => {
  it("returns the memberships by organization name", async () => {
    const otherCompany = await createCompany({ server, name: "Abete Spa", emailDomain: "abete.example.com" });
    await otherCompany.addMember("auditor", { email: EMAIL });

    expect((await startSession()).memberships).toMatchObject([
      { organizationName: "Abete Spa", role: "auditor" },
      { organizationName: "Acme Srl", role: "officer", memberId: company.officer.id, orgId: company.organization.id },
    ]);
  });

  it("ignores case and surrounding spaces in the address", async () => {
    expect((await postLogin(server, " Officer@Example.COM ")).status).toBe(200);
  });

  it.each([EMAIL, "unknown@example.com"])("answers a wrong password for %s with the same error", async (email) => {
    expect(await postLogin(server, email, "wrong-password")).toMatchObject({
      status: 401,
      body: { code: "invalid_credentials", message: "email or password is incorrect" },
    });
  });

  it("refuses a user whose only membership is deactivated", async () => {
    await deactivateOfficer();

    expect(await postLogin(server, EMAIL)).toMatchObject({ status: 401, body: { code: "member_deactivated" } });
  });

  it("accepts an accented password in either Unicode form", async () => {
    await resetPassword("conformit\u00e0-231");

    expect((await postLogin(server, EMAIL, "conformita\u0300-231")).status).toBe(200);
  });

  it("stores no token, even under an Idempotency-Key", async () => {
    const { body } = await postLogin(server, EMAIL, TEST_PASSWORD, { "idempotency-key": "login-1" });
    const tokens = [body.accessToken, body.refreshToken, await requestResetToken(server, EMAIL)];

    expect(tokens.filter((token) => server.database.$client.serialize().includes(token))).toEqual([]);
  });
});

describe("session", () => {
  it.each([
    [14, 200],
    [15, 401],
  ])("answers a %i-minute-old access token with %i", async (minuteCount, expectedStatus) => {
    const session = await startSession();
    server.clock.advanceMinutes(minuteCount);

    expect(await getAccessStatus(session)).toBe(expectedStatus);
  });

  it.each([
    [89, 200],
    [91, 401],
  ])("answers a %i-day-old refresh token with %i", async (dayCount, expectedStatus) => {
    const session = await startSession();
    server.clock.advanceMinutes(dayCount * 24 * 60);

    expect((await postRefresh(session)).status).toBe(expectedStatus);
  });

  it("accepts a refresh token again when the response was lost", async () => {
    const session = await startSession();
    await postRefresh(session);

    expect(await getAccessStatus((await postRefresh(session)).body)).toBe(200);
  });

  it("revokes a refresh token and its other successors once one successor is used", async () => {
    const session = await startSession();
    const lostSuccessor = (await postRefresh(session)).body;
    getSuccessBody(await postRefresh((await postRefresh(session)).body));

    expect((await postRefresh(session)).status).toBe(401);
    expect((await postRefresh(lostSuccessor)).status).toBe(401);
  });

  it("accepts neither token in place of the other", async () => {
    const session = await startSession();
    const swappedSession = { ...session, accessToken: session.refreshToken, refreshToken: session.accessToken };

    expect(await getAccessStatus(swappedSession)).toBe(401);
    expect((await postRefresh(swappedSession)).status).toBe(401);
  });

  it("refuses the next request and refresh of a deactivated member", async () => {
    const session = await startSession();
    await deactivateOfficer();

    expect(await getAccessStatus(session)).toBe(401);
    expect(await postRefresh(session)).toMatchObject({ status: 401, body: { code: "member_deactivated" } });
  });

  it("revokes every token of the session at logout", async () => {
    const session = await startSession();
    const successor = (await postRefresh(session)).body;

    await sendPostRequest("/auth/logout", { refreshToken: session.refreshToken });

    expect(await getAccessStatus(successor)).toBe(401);
    expect((await postRefresh(successor)).status).toBe(401);
  });

  it("keeps the user's other devices signed in at logout", async () => {
    const otherSession = await startSession();

    await sendPostRequest("/auth/logout", { refreshToken: (await startSession()).refreshToken });

    expect(await getAccessStatus(otherSession)).toBe(200);
  });
});

describe("password reset", () => {
  it.each([EMAIL, "unknown@example.com"])("answers a request for %s with an empty object", async (email) => {
    expect(getSuccessBody(await sendPostRequest("/auth/reset", { email }))).toEqual({});
  });

  it("sends nothing to an unknown or deactivated address", async () => {
    await deactivateOfficer();

    await Promise.all([EMAIL, "unknown@example.com"].map((email) => sendPostRequest("/auth/reset", { email })));
    await deliverMail(server);

    expect(server.mailer.sentMails).toEqual([]);
  });

  it("replaces the password", async () => {
    await resetPassword();

    expect((await postLogin(server, EMAIL, TEST_PASSWORD)).status).toBe(401);
    expect((await postLogin(server, EMAIL, NEW_PASSWORD)).status).toBe(200);
  });

  it("stores an argon2id hash", async () => {
    await resetPassword();

    expect(findUserByEmail(server.database, EMAIL).passwordHash).toContain("$argon2id$v=19$m=19456,t=2,p=1$");
  });

  it("ends the user's sessions", async () => {
    const session = await startSession();

    await resetPassword();

    expect(await getAccessStatus(session)).toBe(401);
    expect((await postRefresh(session)).status).toBe(401);
  });

  it("accepts one of two simultaneous uses of a link", async () => {
    const request = { token: await requestResetToken(server, EMAIL), password: NEW_PASSWORD };

    const responses = await Promise.all([
      sendPostRequest("/auth/password", request),
      sendPostRequest("/auth/password", request),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it("revokes the user's other links", async () => {
    const token = await requestResetToken(server, EMAIL);
    await resetPassword();

    expect((await sendPostRequest("/auth/password", { token, password: NEW_PASSWORD })).body.code).toBe("invalid_link");
  });

  it.each([
    [59, 200],
    [60, 400],
  ])("answers a %i-minute-old link with %i", async (minuteCount, expectedStatus) => {
    const token = await requestResetToken(server, EMAIL);
    server.clock.advanceMinutes(minuteCount);

    expect((await sendPostRequest("/auth/password", { token, password: NEW_PASSWORD })).status).toBe(expectedStatus);
  });
});

describe("password change", () => {
  function postPasswordChange(session, currentPassword = TEST_PASSWORD) {
    return sendPostRequest(
      "/auth/change-password",
      { currentPassword, newPassword: NEW_PASSWORD },
      buildSessionHeaders(session),
    );
  }

  it("replaces the password", async () => {
    await postPasswordChange(await startSession());

    expect((await postLogin(server, EMAIL, NEW_PASSWORD)).status).toBe(200);
  });

  it("answers a wrong current password with 422, which signs nobody out", async () => {
    expect(await postPasswordChange(await startSession(), "wrong-password")).toMatchObject({
      status: 422,
      body: { code: "current_password_incorrect" },
    });
  });

  it("ends every session except the caller's", async () => {
    const [session, otherSession] = [await startSession(), await startSession()];

    await postPasswordChange(session);

    expect([await getAccessStatus(session), await getAccessStatus(otherSession)]).toEqual([200, 401]);
  });

  it("does not overwrite a reset that commits while it is hashing", async () => {
    const { userId } = company.officer;
    const request = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

    const pendingChange = changePassword(server, { userId, sessionId: "session-1" }, request);
    const pendingReset = runTransaction(server, (transaction) => storePasswordHash(transaction, userId, "reset-hash"));
    await Promise.allSettled([pendingChange, pendingReset]);

    expect(findUserByEmail(server.database, EMAIL).passwordHash).toBe("reset-hash");
  });
});
