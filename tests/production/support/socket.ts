// Raw HTTP, for clients that `fetch` cannot imitate: slow ones, and those that read only after they have sent everything.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect } from "node:net";
import { promisify } from "node:util";

import { onTestFinished } from "vitest";

import { buildFormData } from "../../support/apiClient";

export function encodeRequest(method, url, headers, body = Buffer.alloc(0)) {
  const headerLines = Object.entries({ host: "127.0.0.1", "content-length": body.length, ...headers }).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  return Buffer.concat([Buffer.from(`${method} ${url} HTTP/1.1\r\n${headerLines.join("")}\r\n`), body]);
}

export async function encodeUpload(headers, processId, sizeBytes) {
  const fields = { id: randomUUID(), ownerType: "process", ownerId: processId };
  const form = new Response(buildFormData(fields, Buffer.alloc(sizeBytes, "%PDF"), "report.pdf"));
  const uploadHeaders = { ...headers, "content-type": form.headers.get("content-type") };
  return encodeRequest("POST", "/attachments", uploadHeaders, Buffer.from(await form.arrayBuffer()));
}

export async function openConnection(installation) {
  const socket = connect(Number(new URL(installation.origin).port), "127.0.0.1");
  onTestFinished(() => socket.destroy());
  await once(socket, "connect");
  return {
    socket,
    sendBytes: promisify(socket.write).bind(socket),
    /** Reads the status line only; the rest of the response stays in the socket. */
    async readStatus() {
      await once(socket, "readable");
      return Number(socket.read("HTTP/1.1 200".length).toString().split(" ")[1]);
    },
  };
}
