import { randomUUID } from "node:crypto";

import { SAMPLE_PDF_BYTES } from "../../dev/fakes/device/sampleFiles";

/** Sends one request to `server` and returns `{ status, body, headers, bytes }`. A FormData body goes as multipart. */
export async function sendRequest(server, method, url, body, headers = {}) {
  let payload = body;
  if (body instanceof FormData) {
    const encodedForm = new Response(body);
    headers = { ...headers, "content-type": encodedForm.headers.get("content-type") };
    payload = Buffer.from(await encodedForm.arrayBuffer());
  }
  const response = await server.app.inject({ method, url, payload, headers });
  const isJson = response.headers["content-type"]?.includes("json");
  return {
    status: response.statusCode,
    body: isJson ? response.json() : response.body,
    headers: response.headers,
    bytes: response.rawPayload,
  };
}

/** Returns the body of a response that a test's setup relies on. */
export function getSuccessBody(response) {
  if (response.status !== 200) {
    throw new Error(`Setup request failed with status=${response.status}: ${JSON.stringify(response.body)}`);
  }
  return response.body;
}

export function buildFormData(fields, bytes, fileName) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, String(value)));
  formData.append("file", new Blob([bytes]), fileName);
  return formData;
}

/** The HTTP API as one member. `getHeaders` supplies the authentication headers. */
export function createApiClient(server, getHeaders) {
  async function sendMemberRequest(method, url, body, headers) {
    return sendRequest(server, method, url, body, { ...(await getHeaders()), ...headers });
  }

  return {
    sendRequest: sendMemberRequest,
    getHeaders,
    get: (url) => sendMemberRequest("GET", url),
    post: (url, body, headers) => sendMemberRequest("POST", url, body, headers),
    put: (url, body, headers) => sendMemberRequest("PUT", url, body, headers),
    patch: (url, body, headers) => sendMemberRequest("PATCH", url, body, headers),
    delete: (url) => sendMemberRequest("DELETE", url),

    uploadAttachment(
      ownerType,
      ownerId,
      { id = randomUUID(), bytes = SAMPLE_PDF_BYTES, fileName = "report.pdf", headers } = {},
    ) {
      return sendMemberRequest(
        "POST",
        "/attachments",
        buildFormData({ id, ownerType, ownerId }, bytes, fileName),
        headers,
      );
    },

    /** Follows the sync feed from `cursor` to its end and merges the pages. */
    async pullChanges(cursor = "") {
      const feed = getSuccessBody(await sendMemberRequest("GET", `/sync?cursor=${cursor}`));
      while (feed.hasMore) {
        const page = getSuccessBody(await sendMemberRequest("GET", `/sync?cursor=${feed.cursor}`));
        for (const collection of Object.keys(page.records)) {
          feed.records[collection].push(...page.records[collection]);
          feed.removedIds[collection].push(...page.removedIds[collection]);
        }
        Object.assign(feed, { cursor: page.cursor, hasMore: page.hasMore });
      }
      return feed;
    },
  };
}
