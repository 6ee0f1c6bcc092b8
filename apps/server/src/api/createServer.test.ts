import { beforeEach, describe, expect, it, vi } from "vitest";

import { sendRequest } from "../../../../tests/support/apiClient";
import { createCompany } from "../../../../tests/support/company";
import { createActivity, createUnit } from "../../../../tests/support/records";

const JSON_HEADERS = { "content-type": "application/json" };

let company;

beforeEach(async () => {
  company = await createCompany({ environment: { LOG_LEVEL: "silent" } });
});

describe("requests", () => {
  it("accepts an empty DELETE with a JSON content type", async () => {
    const unit = await createUnit(company);

    expect((await company.admin.sendRequest("DELETE", `/units/${unit.id}?version=1`, "", JSON_HEADERS)).status).toBe(
      200,
    );
  });

  it("accepts an upper-case X-Organization-Id", async () => {
    const headers = { "x-organization-id": company.organization.id.toUpperCase() };

    expect((await company.officer.sendRequest("GET", "/activities", undefined, headers)).status).toBe(200);
  });

  it("treats an upper-case id as its lower-case form", async () => {
    const unit = await createUnit(company, {
      id: "ABCDEF00-0000-4000-8000-000000000001",
      parentId: company.rootUnitId.toUpperCase(),
    });

    expect(unit).toMatchObject({ id: "abcdef00-0000-4000-8000-000000000001", parentId: company.rootUnitId });
  });

  it("requires X-Organization-Id", async () => {
    const { authorization } = await company.officer.getHeaders();

    expect(await sendRequest(company.server, "GET", "/activities", undefined, { authorization })).toMatchObject({
      status: 400,
      body: { message: "X-Organization-Id header is required" },
    });
  });

  it.each(["/health", "/activities", "/unknown"])("sends security headers for %s", async (url) => {
    expect((await sendRequest(company.server, "GET", url)).headers).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": "default-src 'none';base-uri 'none';form-action 'self';style-src 'unsafe-inline'",
      "strict-transport-security": "max-age=31536000; includeSubDomains",
      "x-content-type-options": "nosniff",
      "x-frame-options": "DENY",
    });
  });

  it("limits how long a slow client can hold a connection", () => {
    const { headersTimeout, timeout, requestTimeout } = company.server.app.server;

    expect({ headersTimeout, timeout, requestTimeout }).toEqual({
      headersTimeout: 60_000,
      timeout: 300_000,
      requestTimeout: 1_800_000,
    });
  });

  it("refuses a route that declares no permission", async () => {
    company.server.app.get("/unguarded", () => ({}));

    expect((await company.admin.get("/unguarded")).status).toBe(500);
  });
});

describe("errors", () => {
  it.each([
    ["an unknown route", "/unknown", "{}", JSON_HEADERS, 404, "not_found"],
    ["a malformed URL", "/activities/%E0%A4%A/complete", "{}", JSON_HEADERS, 400, "invalid_request"],
    ["malformed JSON", "/processes", "{", JSON_HEADERS, 400, "invalid_request"],
    ["XML", "/processes", "<process/>", { "content-type": "application/xml" }, 415, "media_type_unsupported"],
  ])("answers %s with a code", async (_name, url, body, headers, status, code) => {
    expect(await company.officer.post(url, body, headers)).toMatchObject({ status, body: { code } });
  });

  it.each([
    ["ENOSPC", 507, "storage_full"],
    ["EACCES", 500, "internal_error"],
  ])("answers %s with %i and reveals no path", async (errorCode, status, code) => {
    const activity = await createActivity(company);
    const error = Object.assign(new Error("cannot write /var/lib/ottempera"), { code: errorCode });
    vi.spyOn(company.server.fileStorage, "writeFile").mockRejectedValue(error);

    expect(await company.operator.uploadAttachment("activity", activity.id)).toMatchObject({
      status,
      body: { code, message: expect.not.stringContaining("/var/lib") },
    });
  });
});

describe("OpenAPI document", () => {
  let paths;

  beforeEach(async () => {
    ({ paths } = (await sendRequest(company.server, "GET", "/openapi.json")).body);
  });

  it("has a summary for every operation", () => {
    const operations = Object.values(paths).flatMap((operationByMethod) => Object.values(operationByMethod));

    expect(operations.filter((operation) => !operation.summary)).toEqual([]);
  });

  it("requires credentials except on public routes", () => {
    expect(paths["/activities"].get.security).toEqual([{ accessToken: [], organization: [] }]);
    expect(paths["/auth/login"].post.security).toEqual([]);
  });

  it.each([
    ["/auth/login", "application/json", ["email", "password"]],
    ["/attachments", "multipart/form-data", ["id", "ownerType", "ownerId", "file"]],
    ["/set-password", "application/x-www-form-urlencoded", ["token", "password", "confirmation"]],
  ])("describes the body of %s as %s", (path, mediaType, expectedFields) => {
    expect(paths[path].post.requestBody.content[mediaType].schema.required).toEqual(expectedFields);
  });
});
