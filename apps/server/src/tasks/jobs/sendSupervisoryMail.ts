// Art. 6(2)(d). The mail goes out in a week without events too, because its head hash is the auditors' checkpoint.
import { canSignIn, formatCalendarDate, getCalendarDate, type Member, type Organization } from "@ottempera/domain";
import { parseISO, startOfISOWeek } from "date-fns";

import { getChainHead } from "../../core/auditChain";
import type { Dependencies, OrganizationContext } from "../../core/context";
import { listRecords } from "../../core/recordQueries";
import { findLastJobRun, recordJobRun } from "../../services/jobRuns";
import { queueMail } from "../../services/mail/queue";
import { listOrganizations, runSystemWrite } from "../../services/organization/system";
import { iterateSupervisoryEvents, readCandidateEvents } from "../../services/supervisory/feed";
import { buildSupervisoryMail } from "../../services/supervisory/mail";
import { addSummaryEvent, createSupervisorySummary } from "../../services/supervisory/summary";

const JOB_NAME = "sendSupervisoryMail";

/** An address is unconfirmed until its invitation is accepted. */
function listRecipients(context: OrganizationContext): Member[] {
  return listRecords(context, "members", { role: "auditor" }).filter(canSignIn);
}

function isMailDue(context: OrganizationContext): boolean {
  const today = getCalendarDate(context.now, context.organization.timeZone);
  const monday = formatCalendarDate(startOfISOWeek(parseISO(today)));
  const lastRun = findLastJobRun(context, JOB_NAME);
  return (!lastRun || lastRun.lastRunDate < monday) && listRecipients(context).length > 0;
}

async function queueOrganizationMail(dependencies: Dependencies, organization: Organization): Promise<void> {
  const readContext = { database: dependencies.database, now: dependencies.clock.getCurrentTime(), organization };
  if (!isMailDue(readContext)) {
    return;
  }
  const afterSequence = findLastJobRun(readContext, JOB_NAME)?.lastSequence ?? 0;
  const lastSequence = getChainHead(readContext).sequence;
  const summary = createSupervisorySummary();
  for await (const event of iterateSupervisoryEvents(readContext, { afterSequence, lastSequence })) {
    addSummaryEvent(summary, event);
  }
  await runSystemWrite(dependencies, organization, (context) => {
    // Requests ran during the scan. Their events belong in this mail, because the run records the current head.
    const headSequence = getChainHead(context).sequence;
    readCandidateEvents(
      context,
      { afterSequence: lastSequence, lastSequence: headSequence },
      headSequence - lastSequence,
    )
      .filter((event) => event.kinds.length > 0)
      .forEach((event) => addSummaryEvent(summary, event));
    const mail = buildSupervisoryMail(context, summary);
    listRecipients(context).forEach((auditor) => queueMail(context, auditor, mail));
    recordJobRun(context, JOB_NAME);
  });
}

/** Queues each organization's mail at the first run of its week, which starts on Monday. */
export async function sendSupervisoryMail(dependencies: Dependencies): Promise<void> {
  for (const organization of listOrganizations(dependencies.database)) {
    await queueOrganizationMail(dependencies, organization);
  }
}
