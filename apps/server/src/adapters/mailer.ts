import { createTransport } from "nodemailer";

const SMTP_TIMEOUT_MS = 20_000;

/** Mail is plain text, so users' text cannot become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** The SMTP server is working, and refused this recipient or message with a permanent (5xx) reply. */
export class MailRejectedError extends Error {}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

/** A refused login or sender is a fault of the configuration, not of one mail, so it counts as an outage. */
function isPermanentRejection({ command, responseCode = 0 }: SmtpError): boolean {
  return responseCode >= 500 && (command === "RCPT TO" || command === "DATA");
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from }).catch((error: SmtpError) => {
        throw isPermanentRejection(error) ? new MailRejectedError(`recipient=${mail.to}: ${error.message}`) : error;
      });
    },
  };
}
