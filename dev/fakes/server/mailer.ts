import type { Mail, Mailer } from "../../../apps/server/src/adapters/mailer";

export interface FakeMailer extends Mailer {
  sentMails: Mail[];
}

export function createFakeMailer(): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
    },
  };
}
