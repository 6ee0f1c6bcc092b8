import { addSeconds } from "date-fns";
import { eq, lte } from "drizzle-orm";

import type { Dependencies } from "../../core/context";
import { runTransaction } from "../../core/transaction";
import { queuedMails } from "../../models";
import { createPasswordLink } from "../../services/auth/passwordLinks";

const BATCH_SIZE = 20;
const MAX_RETRY_DELAY_SECONDS = 15 * 60;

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

/**
 * Sends the mail that is due. A failure ends the run and reaches the scheduler's log; the failed mail is retried with
 * exponential back-off and without limit. Delivery is at least once.
 */
export async function deliverMail(dependencies: Dependencies): Promise<void> {
  const { database, clock, mailer } = dependencies;
  const isDue = lte(queuedMails.nextAttemptAt, clock.getCurrentTime().toISOString());
  const dueMails = database
    .select()
    .from(queuedMails)
    .where(isDue)
    .orderBy(queuedMails.nextAttemptAt, queuedMails.id)
    .limit(BATCH_SIZE)
    .all();
  for (const mail of dueMails) {
    const isThisMail = eq(queuedMails.id, mail.id);
    const attempts = mail.attempts + 1;
    const nextAttemptAt = addSeconds(
      clock.getCurrentTime(),
      Math.min(2 ** attempts, MAX_RETRY_DELAY_SECONDS),
    ).toISOString();
    database.update(queuedMails).set({ attempts, nextAttemptAt }).where(isThisMail).run();
    await mailer.sendMail({ to: mail.recipient, subject: mail.subject, text: await buildMailText(dependencies, mail) });
    database.delete(queuedMails).where(isThisMail).run();
  }
}
