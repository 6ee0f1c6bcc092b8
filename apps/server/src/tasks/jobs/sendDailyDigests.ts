import { setImmediate } from "node:timers/promises";

import { canSignIn, getCalendarDate, type Member } from "@ottempera/domain";
import { formatInTimeZone } from "date-fns-tz";

import type { Dependencies, OrganizationContext } from "../../core/context";
import { getRecordLabel } from "../../core/recordLabel";
import { listRecords } from "../../core/recordQueries";
import { listDecidableRequests } from "../../services/approvals/inbox";
import { buildDigestMail, type Digest } from "../../services/digest/mail";
import { collectDigestWork, MAX_SECTION_ITEMS } from "../../services/digest/work";
import { findLastJobRun, recordJobRun } from "../../services/jobRuns";
import { queueMail, type LocalizedMail } from "../../services/mail/queue";
import { listOrganizations, runSystemWrite } from "../../services/organization/system";

const JOB_NAME = "sendDailyDigests";
const DIGEST_LOCAL_TIME = "07:00";

function isDigestDue(context: OrganizationContext): boolean {
  const { now, organization } = context;
  return (
    formatInTimeZone(now, organization.timeZone, "HH:mm") >= DIGEST_LOCAL_TIME &&
    findLastJobRun(context, JOB_NAME)?.lastRunDate !== getCalendarDate(now, organization.timeZone)
  );
}

function getApprovalSection(context: OrganizationContext, member: Member): Digest["approvals"] {
  const requests = listDecidableRequests(context, member);
  const items = requests
    .slice(0, MAX_SECTION_ITEMS)
    .map((request) => getRecordLabel(context, "approvalRequests", request));
  return requests.length > 0 ? { items, totalCount: requests.length } : undefined;
}

/** A member who has not accepted the invitation gets none: nobody has confirmed that the address is theirs. */
async function buildDigestMails(context: OrganizationContext): Promise<Map<Member, LocalizedMail>> {
  const { now, organization } = context;
  const workByMemberId = await collectDigestWork(context);
  const recipients = listRecords(context, "members").filter((member) => canSignIn(member) && member.isDigestEnabled);
  const mailByRecipient = new Map<Member, LocalizedMail>();
  for (const member of recipients) {
    const digest = { ...workByMemberId.get(member.id), approvals: getApprovalSection(context, member) };
    if (Object.values(digest).some(Boolean)) {
      mailByRecipient.set(
        member,
        buildDigestMail(organization, member, digest, getCalendarDate(now, organization.timeZone)),
      );
    }
    await setImmediate();
  }
  return mailByRecipient;
}

/** Queues each organization's digests at the first run from 07:00 of its day. */
export async function sendDailyDigests(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  for (const organization of listOrganizations(database)) {
    const context = { database, organization, now: clock.getCurrentTime() };
    if (isDigestDue(context)) {
      const mailByRecipient = await buildDigestMails(context);
      await runSystemWrite(dependencies, organization, (transaction) => {
        mailByRecipient.forEach((mail, recipient) => queueMail(transaction, recipient, mail));
        recordJobRun(transaction, JOB_NAME);
      });
    }
  }
}
