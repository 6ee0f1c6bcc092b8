import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { Readable } from "node:stream";

import { expect, it } from "vitest";

import { verifyChain } from "./auditVerification";

const EXAMPLE_HASH = "e05b274838c9d11f10b379859a4dab9920c8f803cf7e97c6e2b0f922ad6d9b3f";

const page = readFileSync("docs/developer/audit-trail.md", "utf8");
const exampleEvent = JSON.parse(/```json\n(.*?)```/s.exec(page)[1]);

it("verifies the event of the documented example", async () => {
  expect(await verifyChain(Readable.from([exampleEvent]))).toEqual({
    isChainValid: true,
    eventCount: 1,
    headHash: EXAMPLE_HASH,
  });
});

it("gets the same hash from the documented input text", () => {
  expect(hash("sha256", /printf '%s' '(.*)' \| sha256sum/.exec(page)[1])).toBe(EXAMPLE_HASH);
});
