import { sendRequest } from "./apiClient";
import { deliverMail } from "../../apps/server/src/tasks/jobs/deliverMail";
import { TEST_PASSWORD } from "../../dev/logins";

export function postLogin(server, email, password = TEST_PASSWORD, headers = {}) {
  return sendRequest(server, "POST", "/auth/login", { email, password }, headers);
}

/** Returns the authentication headers for the first membership of a login response. */
export function buildSessionHeaders({ accessToken, memberships }) {
  return { authorization: `Bearer ${accessToken}`, "x-organization-id": memberships[0].orgId };
}

export function extractLinkToken(text) {
  return text.match(/\/set-password\?token=([\w-]+)/)[1];
}

/** Requests a password reset on the in-memory API, and returns the token in the mail. */
export async function requestResetToken(server, email) {
  await sendRequest(server, "POST", "/auth/reset", { email });
  await deliverMail(server);
  return extractLinkToken(server.mailer.sentMails.at(-1).text);
}
