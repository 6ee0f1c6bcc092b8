import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

/**
 * Starts an SMTP server on a loopback port until the test ends. While `isAvailable` is false it refuses connections,
 * and `replyCodeByAddress` makes it refuse a sender or recipient.
 */
export async function startSmtpServer() {
  const smtp = { url: "", receivedMails: [], isAvailable: true, refusedConnectionCount: 0, replyCodeByAddress: {} };

  function createReply(responseCode) {
    return responseCode && Object.assign(new Error("Refused"), { responseCode });
  }

  function checkAddress({ address }, _session, callback) {
    callback(createReply(smtp.replyCodeByAddress[address]));
  }

  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      smtp.refusedConnectionCount += smtp.isAvailable ? 0 : 1;
      callback(smtp.isAvailable ? undefined : createReply(421));
    },
    onMailFrom: checkAddress,
    onRcptTo: checkAddress,
    async onData(stream, _session, callback) {
      const { from, to, subject, text } = await simpleParser(stream);
      smtp.receivedMails.push({ from: from.value[0].address, to: to.text, subject, text });
      callback();
    },
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  smtp.url = `smtp://127.0.0.1:${server.server.address().port}`;
  return smtp;
}
