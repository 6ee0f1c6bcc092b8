// Mail passes through the real SMTP client and a local SMTP server.
import { randomUUID } from "node:crypto";

import { beforeEach, expect, it } from "vitest";

import { deliverMail } from "./deliverMail";
import { extractLinkToken } from "../../../../../tests/support/accounts";
import { getSuccessBody, sendRequest } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { startSmtpServer } from "../../../../../tests/support/smtpServer";
import { createSmtpMailer } from "../../adapters/mailer";
import { queuedMails } from "../../models";

const MINUTES_PER_DAY = 24 * 60;

let company;
let server;
let smtp;

beforeEach(async () => {
  company = await createCompany({ name: "Società\r\nBcc: other@example.com", language: "it" });
  smtp = await startSmtpServer();
  server = { ...company.server, mailer: createSmtpMailer(smtp.url, "Ottempera <ottempera@example.com>") };
});

function requestReset(email = "officer@example.com") {
  return sendRequest(server, "POST", "/auth/reset", { email });
}

async function inviteOperator() {
  const fields = { email: "new@example.com", displayName: "New", role: "operator", unitId: company.rootUnitId };
  getSuccessBody(await company.admin.post("/members", { id: randomUUID(), ...fields }));
}

function setPasswordFromMail() {
  const token = extractLinkToken(smtp.receivedMails[0].text);
  return sendRequest(server, "POST", "/auth/password", { token, password: "a-new-password" });
}

async function failDeliveries(attemptCount, intervalMinutes) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await expect(deliverMail(server)).rejects.toThrow("Refused");
    server.clock.advanceMinutes(intervalMinutes);
  }
}

it("sends a reset mail once, in the member's language", async () => {
  await requestReset();

  await deliverMail(server);
  server.clock.advanceMinutes(30);
  await deliverMail(server);

  expect(smtp.receivedMails).toEqual([
    {
      from: "ottempera@example.com",
      to: "officer@example.com",
      subject: "Reimposta la password di Ottempera",
      text: expect.stringMatching(/^È stato chiesto.*https:\/\/ottempera\.example\.com\/set-password\?token=/s),
    },
  ]);
});

it.each([
  [7 * MINUTES_PER_DAY - 1, 200],
  [7 * MINUTES_PER_DAY, 400],
])("sends an invitation whose link, %i minutes later, answers %i", async (minuteCount, expectedStatus) => {
  await inviteOperator();
  await deliverMail(server);
  server.clock.advanceMinutes(minuteCount);

  expect((await setPasswordFromMail()).status).toBe(expectedStatus);
});

it("keeps a line break in a name from starting a header", async () => {
  await inviteOperator();

  await deliverMail(server);

  expect(smtp.receivedMails[0].subject).toBe("Società Bcc: other@example.com ti invita su Ottempera");
});

it("sends a working link after an outage longer than the lifetime of a link", async () => {
  await requestReset();
  smtp.isAvailable = false;
  await failDeliveries(13, 15);

  smtp.isAvailable = true;
  await deliverMail(server);

  expect((await setPasswordFromMail()).status).toBe(200);
});

it("waits before it retries", async () => {
  await requestReset();
  smtp.isAvailable = false;
  await failDeliveries(1, 0);

  await deliverMail(server);

  expect(smtp.refusedConnectionCount).toBe(1);
});

it("sends the mail that is queued behind a rejected address", async () => {
  smtp.replyCodeByAddress["officer@example.com"] = 550;
  await requestReset("officer@example.com");
  await requestReset("operator@example.com");

  await expect(deliverMail(server)).rejects.toThrow("recipient=officer@example.com");
  await deliverMail(server);

  expect(smtp.receivedMails).toMatchObject([{ to: "operator@example.com" }]);
});

it.each([
  [550, "officer@example.com", 0],
  [450, "officer@example.com", 1],
  [550, "ottempera@example.com", 1],
])("after twelve %i replies to %s, has %i mail in the queue", async (replyCode, address, expectedCount) => {
  smtp.replyCodeByAddress[address] = replyCode;
  await requestReset();

  await failDeliveries(12, 2 * MINUTES_PER_DAY);

  expect(await server.database.$count(queuedMails)).toBe(expectedCount);
});
