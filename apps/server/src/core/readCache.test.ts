import { join } from "node:path";

import { expect, it, onTestFinished } from "vitest";

import { openDatabase } from "./database";
import { createInMemoryApi } from "../../../../dev/fakes/inMemoryApi";
import { SERVER_MIGRATIONS_DIRECTORY } from "../../../../dev/paths";
import { createCompany } from "../../../../tests/support/company";
import { createActivity } from "../../../../tests/support/records";
import { createTemporaryDirectory } from "../../../../tests/support/temporaryDirectory";

/** Polls until the session, the membership and the empty page are cached, and returns the cursor. */
async function fillCaches(member) {
  const { cursor } = await member.pullChanges();
  await member.pullChanges(cursor);
  return cursor;
}

it("refuses the next request of a member whom another process deactivates", async () => {
  const databaseSource = join(createTemporaryDirectory(), "ottempera.sqlite");
  const server = await createInMemoryApi({ now: "2027-01-15T09:00:00Z", databaseSource });
  const { operator } = await createCompany({ server });
  const otherConnection = openDatabase(databaseSource, SERVER_MIGRATIONS_DIRECTORY).$client;
  onTestFinished(() => [otherConnection, server.database.$client].forEach((connection) => connection.close()));
  const cursor = await fillCaches(operator);

  otherConnection.prepare("update members set active = 0 where id = ?").run(operator.id);

  expect(await operator.get(`/sync?cursor=${cursor}`)).toMatchObject({
    status: 401,
    body: { code: "member_deactivated" },
  });
});

it("refuses a cached access token once it expires", async () => {
  const { server, operator } = await createCompany();
  const cursor = await fillCaches(operator);
  const headers = await operator.getHeaders();

  server.clock.advanceMinutes(15);

  expect((await server.app.inject({ url: `/sync?cursor=${cursor}`, headers })).statusCode).toBe(401);
});

it("sends a change to a device whose last poll found nothing", async () => {
  const company = await createCompany();
  const cursor = await fillCaches(company.officer);

  const { id } = await createActivity(company);

  expect((await company.officer.pullChanges(cursor)).records.activities).toMatchObject([{ id }]);
});

it("sends everything to a member's second device while the first has nothing new", async () => {
  const { officer } = await createCompany();
  await fillCaches(officer);

  expect((await officer.pullChanges()).records.organizations).toHaveLength(1);
});
