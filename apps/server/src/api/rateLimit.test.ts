import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { TEST_PASSWORD } from "../../../../dev/logins";
import { buildSessionHeaders, postLogin } from "../../../../tests/support/accounts";
import { sendRequest } from "../../../../tests/support/apiClient";
import { createCompany } from "../../../../tests/support/company";

const EMAIL = "officer@example.com";

beforeEach(() => {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date("2027-01-15T09:00:00Z") });
});

afterEach(() => {
  vi.useRealTimers();
});

/** Sends `requestCount` simultaneous requests and returns the number of responses by status. */
async function countStatuses(requestCount, sendOneRequest) {
  const countByStatus = {};
  for (const { status } of await Promise.all(Array.from({ length: requestCount }, sendOneRequest))) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}

function failSignIns(server, attemptCount, headers) {
  return countStatuses(attemptCount, () => postLogin(server, EMAIL, "wrong-password", headers));
}

describe("sign-in", () => {
  it("checks ten of fifteen simultaneous wrong passwords", async () => {
    const { server } = await createCompany();

    expect(await failSignIns(server, 15)).toEqual({ 401: 10, 429: 5 });
  });

  it("accepts fifteen simultaneous right passwords", async () => {
    const { server } = await createCompany();

    expect(await countStatuses(15, () => postLogin(server, EMAIL))).toEqual({ 200: 15 });
  });

  it("refuses the right password after ten failures, whatever the case of the address", async () => {
    const { server } = await createCompany();
    await failSignIns(server, 10);

    expect(await postLogin(server, "OFFICER@example.com")).toMatchObject({
      status: 429,
      headers: { "retry-after": "900" },
      body: { code: "rate_limited" },
    });
  });

  it("accepts the right password 15 minutes later", async () => {
    const { server } = await createCompany();
    await failSignIns(server, 11);
    vi.setSystemTime(new Date("2027-01-15T09:15:01Z"));

    expect((await postLogin(server, EMAIL)).status).toBe(200);
  });

  it("clears the count after a success", async () => {
    const { server } = await createCompany();
    await failSignIns(server, 9);
    await postLogin(server, EMAIL);

    expect(await failSignIns(server, 10)).toEqual({ 401: 10 });
  });

  it("does not lock out a colleague at the same client address", async () => {
    const { server } = await createCompany();
    await failSignIns(server, 11);

    expect((await postLogin(server, "operator@example.com")).status).toBe(200);
  });

  it.each([
    ["false", "192.0.2.2", 429],
    ["true", "192.0.2.2", 200],
    ["true", "192.0.2.2, 192.0.2.1", 429],
    ["loopback", "192.0.2.2", 200],
    ["198.51.100.1", "192.0.2.2", 429],
  ])(
    "with TRUST_PROXY=%s and 192.0.2.1 locked out, answers X-Forwarded-For %s with %i",
    async (trustProxy, addresses, expectedStatus) => {
      const { server } = await createCompany({ environment: { TRUST_PROXY: trustProxy } });
      await failSignIns(server, 10, { "x-forwarded-for": "192.0.2.1" });

      expect((await postLogin(server, EMAIL, TEST_PASSWORD, { "x-forwarded-for": addresses })).status).toBe(
        expectedStatus,
      );
    },
  );
});

describe("passwords", () => {
  it.each([EMAIL, "unknown@example.com"])("accepts five reset requests for %s", async (email) => {
    const { server } = await createCompany();

    expect(await countStatuses(6, () => sendRequest(server, "POST", "/auth/reset", { email }))).toEqual({
      200: 5,
      429: 1,
    });
  });

  it("checks ten wrong current passwords", async () => {
    const { officer } = await createCompany();
    const request = { currentPassword: "wrong-password", newPassword: "a-new-password" };

    expect(await countStatuses(11, () => officer.post("/auth/change-password", request))).toEqual({ 422: 10, 429: 1 });
  });
});

describe("session", () => {
  let server;
  let session;

  beforeEach(async () => {
    ({ server } = await createCompany({ environment: { RATE_LIMIT_PER_MINUTE: "3" } }));
    session = (await postLogin(server, EMAIL)).body;
  });

  function sendReads(tokens, requestCount) {
    return countStatuses(requestCount, () =>
      sendRequest(server, "GET", "/activities", undefined, buildSessionHeaders(tokens)),
    );
  }

  it("accepts RATE_LIMIT_PER_MINUTE requests", async () => {
    expect(await sendReads(session, 4)).toEqual({ 200: 3, 429: 1 });
  });

  it("counts each device at one client address separately", async () => {
    await sendReads(session, 4);

    expect(await sendReads((await postLogin(server, EMAIL)).body, 3)).toEqual({ 200: 3 });
  });

  it("keeps the count across a token refresh", async () => {
    await sendReads(session, 3);

    const { body } = await sendRequest(server, "POST", "/auth/refresh", { refreshToken: session.refreshToken });

    expect(await sendReads(body, 1)).toEqual({ 429: 1 });
  });
});
