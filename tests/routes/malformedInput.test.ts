import fc from "fast-check";
import { beforeAll, expect, it } from "vitest";

import { ACCESS_RULES, getPermittedRole } from "./support/accessTable";
import { createRouteFixture } from "./support/fixture";
import { createMutatedRequestArbitrary } from "./support/mutations";
import { sendRouteRequest } from "./support/requests";
import { REQUEST_BUILDERS } from "./support/validRequests";

const SEED = Number(process.env.FUZZ_SEED ?? 231);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 50);
const SEQUENCE_LENGTH = 100;

const REQUEST_NAMES = ACCESS_RULES.map((rule) => rule.requestName);
const READ_REQUEST_NAMES = REQUEST_NAMES.filter((name) => name.startsWith("GET"));
const WRITE_REQUEST_NAMES = REQUEST_NAMES.filter((name) => !name.startsWith("GET"));

let fixture;

beforeAll(async () => {
  fixture = await createRouteFixture();
});

async function expectNoServerError(requestName, request) {
  const headers = await fixture.company[getPermittedRole(requestName)].getHeaders();
  const { status } = await sendRouteRequest(fixture.server, requestName, request, headers);
  expect(status, requestName).toBeLessThan(500);
}

it.each(Object.keys(REQUEST_BUILDERS))("%s answers no mutated request with a server error", async (requestName) => {
  const property = fc.asyncProperty(createMutatedRequestArbitrary(fixture, requestName), (request) =>
    fixture.runWithRollback(() => expectNoServerError(requestName, request)),
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});

it("serves every read and keeps the audit chain valid after a sequence of mutated writes", async () => {
  const writeArbitrary = fc
    .constantFrom(...WRITE_REQUEST_NAMES)
    .chain((requestName) => fc.tuple(fc.constant(requestName), createMutatedRequestArbitrary(fixture, requestName)));
  const sequenceArbitrary = fc.noBias(
    fc.array(writeArbitrary, { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH }),
  );

  const property = fc.asyncProperty(sequenceArbitrary, (writes) =>
    fixture.runWithRollback(async () => {
      const reads = READ_REQUEST_NAMES.map((requestName) => [
        requestName,
        REQUEST_BUILDERS[requestName](fixture.company),
      ]);
      for (const [requestName, request] of [...writes, ...reads]) {
        await expectNoServerError(requestName, request);
      }
      expect((await fixture.company.admin.get("/audit-events/verification")).body.isChainValid).toBe(true);
    }),
  );

  await fc.assert(property, { seed: SEED, numRuns: Math.ceil(RUN_COUNT / 5), endOnFailure: true });
});
