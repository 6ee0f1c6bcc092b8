import { randomUUID } from "node:crypto";

import { hashSync } from "@node-rs/argon2";

import { createApiClient } from "./apiClient";
import { runTransaction } from "../../apps/server/src/core/transaction";
import { auditEvents } from "../../apps/server/src/models";
import { storePasswordHash } from "../../apps/server/src/services/auth/passwords";
import { createSession } from "../../apps/server/src/services/auth/sessions";
import { createMember } from "../../apps/server/src/services/members/creation";
import { createOrganization } from "../../apps/server/src/services/organization/creation";
import { runSystemWrite } from "../../apps/server/src/services/organization/system";
import { createInMemoryApi } from "../../dev/fakes/inMemoryApi";
import { TEST_PASSWORD } from "../../dev/logins";

// The lowest Argon2 cost keeps sign-in fast in tests.
const TEST_PASSWORD_HASH = hashSync(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });

/** Gives `member` the test password, and returns the member's fields together with an API client. */
async function activateMember(server, member) {
  if (!member.hasPassword) {
    await runTransaction(server, (transaction) => storePasswordHash(transaction, member.userId, TEST_PASSWORD_HASH));
  }
  // One session for each clock time, so a test can move the clock past the lifetime of an access token.
  const sessionByTime = new Map();
  const client = createApiClient(server, async () => {
    const time = server.clock.getCurrentTime().getTime();
    if (!sessionByTime.has(time)) {
      sessionByTime.set(
        time,
        runTransaction(server, (transaction) => createSession(transaction, member.userId)),
      );
    }
    return {
      authorization: `Bearer ${(await sessionByTime.get(time)).accessToken}`,
      "x-organization-id": member.orgId,
    };
  });
  return { ...member, hasPassword: true, ...client };
}

/**
 * Creates an organization in Europe/Rome with one member of each role in its root unit, on a new in-memory API whose
 * clock stands at `now`. To add a second organization, pass the first one's `server` and another `emailDomain`.
 */
export async function createCompany({
  now = "2027-01-15T09:00:00Z",
  name = "Acme Srl",
  emailDomain = "example.com",
  language = "en",
  server,
  ...apiOptions
} = {}) {
  server ??= await createInMemoryApi({ now, ...apiOptions });
  const fields = {
    name,
    sector: "other",
    timeZone: "Europe/Rome",
    language,
    adminEmail: `admin@${emailDomain}`,
    adminName: "Test admin",
  };
  const { organization, admin } = await runTransaction(server, (transaction) =>
    createOrganization(transaction, fields),
  );

  async function addMember(role, memberFields = {}) {
    const id = randomUUID();
    const request = {
      id,
      role,
      email: `${id}@${emailDomain}`,
      displayName: `Second ${role}`,
      unitId: admin.unitId,
      ...memberFields,
    };
    return activateMember(
      server,
      await runSystemWrite(server, organization, (context) => createMember(context, request)),
    );
  }

  /** Returns the organization's audit events in order, optionally those of one record. */
  function listAuditEvents(entityId) {
    const rows = server.database.select().from(auditEvents).orderBy(auditEvents.sequence).all();
    return rows
      .filter((row) => row.orgId === organization.id && (entityId === undefined || row.entityId === entityId))
      .map((row) => ({ ...row, diff: JSON.parse(row.diff) }));
  }

  const company = {
    server,
    organization,
    rootUnitId: admin.unitId,
    addMember,
    listAuditEvents,
    admin: await activateMember(server, admin),
  };
  for (const role of ["officer", "approver", "operator", "auditor"]) {
    company[role] = await addMember(role, { email: `${role}@${emailDomain}`, displayName: `Test ${role}` });
  }
  return company;
}
