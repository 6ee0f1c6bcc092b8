import type { Language, Member } from "@ottempera/domain";

import type { Transaction } from "../../core/context";
import { queuedMails } from "../../models";
import type { PasswordLinkRequest } from "../auth/passwordLinks";

export type LocalizedMail = Record<Language, { subject: string; paragraphs: string[] }>;

/** Queues `mail` in the recipient's language. With `linkPurpose`, delivery appends a set-password link. */
export function queueMail(
  { database, now }: Transaction,
  recipient: Member,
  mail: LocalizedMail,
  linkPurpose?: PasswordLinkRequest["purpose"],
): void {
  const { subject, paragraphs } = mail[recipient.language];
  const queuedMail = {
    recipient: recipient.email,
    subject,
    body: paragraphs.join("\n\n"),
    linkUserId: linkPurpose && recipient.userId,
    linkPurpose,
    nextAttemptAt: now.toISOString(),
  };
  database.insert(queuedMails).values(queuedMail).run();
}
