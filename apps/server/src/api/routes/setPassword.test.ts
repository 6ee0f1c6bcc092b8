import { beforeEach, expect, it } from "vitest";

import { postLogin, requestResetToken } from "../../../../../tests/support/accounts";
import { sendRequest } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";

const FORM_HEADERS = { "content-type": "application/x-www-form-urlencoded" };

let server;
let token;

beforeEach(async () => {
  ({ server } = await createCompany());
  token = await requestResetToken(server, "officer@example.com");
});

function openPage(headers) {
  return sendRequest(server, "GET", `/set-password?token=${token}`, undefined, headers);
}

function submitForm(password, confirmation = password) {
  const body = new URLSearchParams({ token, password, confirmation }).toString();
  return sendRequest(server, "POST", "/set-password", body, FORM_HEADERS);
}

function getHeading(response) {
  return response.body.match(/<h1>(.*)<\/h1>/)[1];
}

it.each([
  ["it-IT,it;q=0.9", "Scegli la password"],
  ["de-DE", "Choose your password"],
])("answers Accept-Language %s with “%s”", async (language, expectedHeading) => {
  expect(getHeading(await openPage({ "accept-language": language }))).toBe(expectedHeading);
});

it("names the account, so that a password manager can save it", async () => {
  expect((await openPage()).body).toContain('autocomplete="username" readonly value="officer@example.com"');
});

it("keeps the token out of caches and referrers", async () => {
  expect((await openPage()).headers).toMatchObject({ "cache-control": "no-store", "referrer-policy": "no-referrer" });
});

it("sets the password after a mail scanner has opened the link", async () => {
  await openPage();

  expect(getHeading(await submitForm("più lunga & sicura"))).toBe("Password saved");
  expect((await postLogin(server, "officer@example.com", "più lunga & sicura")).status).toBe(200);
});

it.each([
  ["too-short", "too-short", "Use 10 to 200 characters."],
  ["a-new-password", "another-password", "The two passwords differ."],
])("refuses %s confirmed by %s and keeps the link valid", async (password, confirmation, expectedMessage) => {
  expect((await submitForm(password, confirmation)).body).toContain(`<p role="alert">${expectedMessage}</p>`);
  expect(getHeading(await openPage())).toBe("Choose your password");
});

it("explains a used link", async () => {
  await submitForm("a-new-password");

  expect(getHeading(await openPage())).toBe("This link no longer works");
});

it("answers both requests of a double submission with a page", async () => {
  const responses = await Promise.all([submitForm("a-new-password"), submitForm("a-new-password")]);

  expect(responses.map(getHeading).sort()).toEqual(["Password saved", "This link no longer works"]);
});

it("accepts form bodies on no other route", async () => {
  const response = await sendRequest(server, "POST", "/auth/reset", "email=officer%40example.com", FORM_HEADERS);

  expect(response.status).toBe(415);
});
