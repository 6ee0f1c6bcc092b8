// Production entry point of the server.
import { join } from "node:path";

import { createSmtpMailer } from "./adapters/mailer";
import { createServer } from "./api/createServer";
import { readDataDirectory, readHttpConfig, readMailConfig } from "./core/config";
import { systemClock } from "./core/context";
import { lockDataDirectory, openDataDirectory } from "./core/dataDirectory";
import { startServer } from "./startServer";

try {
  const config = readHttpConfig(process.env);
  const { SMTP_URL, MAIL_FROM } = readMailConfig(process.env);
  const dataDirectory = readDataDirectory(process.env);
  lockDataDirectory(dataDirectory);
  const storage = openDataDirectory(dataDirectory, join(import.meta.dirname, "../migrations"));
  await startServer(
    await createServer({ ...storage, config, mailer: createSmtpMailer(SMTP_URL, MAIL_FROM), clock: systemClock }),
  );
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
