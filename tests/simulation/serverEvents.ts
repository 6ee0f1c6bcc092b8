// Time, the nightly job, and the administrator's changes to scopes.
import { OPTIONAL_MODULE_KEY } from "./environment";
import { selectEntry, selectRecord } from "./selection";
import { markOverdueActivities } from "../../apps/server/src/tasks/jobs/markOverdueActivities";
import { switchModule } from "../support/records";
import { listServerRecords, updateOnServer } from "../support/sync";

/** A business rule may refuse the change, which is as valid a step as its success. */
async function updateSelectedRecord({ company, choice }, collection, changes) {
  const record = selectRecord(await listServerRecords(company, collection), choice);
  const response =
    record && (await company.admin.patch(`/${collection}/${record.id}`, { ...changes, version: record.version }));
  if (response && ![200, 422].includes(response.status)) {
    throw new Error(`PATCH /${collection} failed with status=${response.status}: ${JSON.stringify(response.body)}`);
  }
}

export const serverEvents = {
  expireAccessTokens: ({ company }) => company.server.clock.advanceMinutes(16),
  async runNightlyJob({ company }) {
    company.server.clock.advanceMinutes(24 * 60);
    await markOverdueActivities(company.server);
  },
  moveMember: ({ company, member, unitIds, variant }) =>
    updateOnServer(company, "members", member.id, { unitId: selectEntry(unitIds, variant) }),
  changeRole: ({ company, member, variant }) =>
    updateOnServer(company, "members", member.id, { role: selectEntry(["officer", "operator", "auditor"], variant) }),
  moveSite: (step) => updateSelectedRecord(step, "sites", { unitId: selectEntry(step.unitIds, step.variant) }),
  async moveAsset(step) {
    const site = selectRecord(await listServerRecords(step.company, "sites"), step.variant);
    await updateSelectedRecord(step, "assets", { siteId: site.id });
  },
  reassignActivity: (step) =>
    updateSelectedRecord(step, "activities", { assigneeId: selectEntry(step.members, step.variant).id }),
  switchModule: ({ company, variant }) => switchModule(company, OPTIONAL_MODULE_KEY, variant % 2 === 0),
};
