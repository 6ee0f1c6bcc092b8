import { addMinutes, addSeconds } from "date-fns";
import { eq, lte } from "drizzle-orm";

import { MailRejectedError } from "../../adapters/mailer";
import type { Dependencies } from "../../core/context";
import { runTransaction } from "../../core/transaction";
import { queuedMails } from "../../models";
import { createPasswordLink } from "../../services/auth/passwordLinks";

const BATCH_SIZE = 20;
const MAX_RETRY_DELAY_SECONDS = 15 * 60;
// With a delay that doubles from two minutes, the last attempt comes after about three days.
const MAX_REJECTION_COUNT = 12;

type QueuedMail = typeof queuedMails.$inferSelect;

async function buildMailText(
  dependencies: Dependencies,
  { body, linkUserId, linkPurpose }: QueuedMail,
): Promise<string> {
  if (linkUserId === null || linkPurpose === null) {
    return body;
  }
  const link = await runTransaction(dependencies, (transaction) =>
    createPasswordLink(transaction, dependencies.config.PUBLIC_URL, { userId: linkUserId, purpose: linkPurpose }),
  );
  return `${body}\n\n${link}\n`;
}

/** A misconfigured relay also answers 5xx, so a rejected mail is kept long enough for an administrator to notice. */
function recordRejection({ database, clock }: Dependencies, mail: QueuedMail): void {
  const isThisMail = eq(queuedMails.id, mail.id);
  const rejectionCount = mail.rejectionCount + 1;
  if (rejectionCount < MAX_REJECTION_COUNT) {
    const nextAttemptAt = addMinutes(clock.getCurrentTime(), 2 ** rejectionCount).toISOString();
    database.update(queuedMails).set({ rejectionCount, nextAttemptAt }).where(isThisMail).run();
  } else {
    database.delete(queuedMails).where(isThisMail).run();
  }
}

async function sendQueuedMail(dependencies: Dependencies, mail: QueuedMail): Promise<void> {
  const { database, clock, mailer } = dependencies;
  const isThisMail = eq(queuedMails.id, mail.id);
  const attempts = mail.attempts + 1;
  const retryDelaySeconds = Math.min(2 ** attempts, MAX_RETRY_DELAY_SECONDS);
  const nextAttemptAt = addSeconds(clock.getCurrentTime(), retryDelaySeconds).toISOString();
  // The retry is scheduled first, so a database that refuses writes stops the job instead of repeating the mail.
  database.update(queuedMails).set({ attempts, nextAttemptAt }).where(isThisMail).run();
  try {
    await mailer.sendMail({ to: mail.recipient, subject: mail.subject, text: await buildMailText(dependencies, mail) });
  } catch (error) {
    if (error instanceof MailRejectedError) {
      recordRejection(dependencies, mail);
    }
    throw error;
  }
  database.delete(queuedMails).where(isThisMail).run();
}

/**
 * Sends the mail that is due, at least once. A failure ends the run and reaches the scheduler's log; the next run
 * continues with the other mail. During an outage, mail is retried with exponential back-off and without limit.
 */
export async function deliverMail(dependencies: Dependencies): Promise<void> {
  const dueMails = dependencies.database
    .select()
    .from(queuedMails)
    .where(lte(queuedMails.nextAttemptAt, dependencies.clock.getCurrentTime().toISOString()))
    .orderBy(queuedMails.nextAttemptAt, queuedMails.id)
    .limit(BATCH_SIZE)
    .all();
  for (const mail of dueMails) {
    await sendQueuedMail(dependencies, mail);
  }
}
