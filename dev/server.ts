// Development entry point of the server: demo data in dev/data, and mail printed instead of sent.
import { existsSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";

import { allowPreviewOrigins } from "./cors";
import { seedDemoData } from "./demo/seed";
import { CONSULTANT_EMAIL, NEW_ADMIN_EMAIL, TEST_EMAIL_BY_ROLE, TEST_PASSWORD } from "./logins";
import { SERVER_MIGRATIONS_DIRECTORY } from "./paths";
import type { Mailer } from "../apps/server/src/adapters/mailer";
import { createServer } from "../apps/server/src/api/createServer";
import { readHttpConfig } from "../apps/server/src/core/config";
import { systemClock, type Dependencies } from "../apps/server/src/core/context";
import { openDataDirectory } from "../apps/server/src/core/dataDirectory";
import { queuedMails } from "../apps/server/src/models";
import { startServer } from "../apps/server/src/startServer";
import { sendDailyDigests } from "../apps/server/src/tasks/jobs/sendDailyDigests";
import { sendSupervisoryMail } from "../apps/server/src/tasks/jobs/sendSupervisoryMail";

const DATA_DIRECTORY = join(import.meta.dirname, "data/demo");

const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
  },
};

// A phone on the same network must be able to reach the API.
const config = readHttpConfig({
  HOST: "0.0.0.0",
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
  LOG_LEVEL: "warn",
  ...process.env,
});

function openDependencies(dataDirectory: string): Dependencies {
  return {
    ...openDataDirectory(dataDirectory, SERVER_MIGRATIONS_DIRECTORY),
    config,
    mailer: consoleMailer,
    clock: systemClock,
  };
}

/** The mail about a year of history would scroll the test logins and Metro's QR code out of the terminal. */
async function discardHistoryMail(dependencies: Dependencies): Promise<void> {
  await sendDailyDigests(dependencies);
  await sendSupervisoryMail(dependencies);
  dependencies.database.delete(queuedMails).run();
}

/** Seeds a temporary directory and renames it, so an interrupted start leaves no partial demo. */
async function createDemoDirectory(): Promise<void> {
  const temporaryDirectory = `${DATA_DIRECTORY}.partial`;
  rmSync(temporaryDirectory, { recursive: true, force: true });
  const dependencies = openDependencies(temporaryDirectory);
  await seedDemoData(dependencies);
  await discardHistoryMail(dependencies);
  dependencies.database.$client.close();
  renameSync(temporaryDirectory, DATA_DIRECTORY);
}

if (!existsSync(DATA_DIRECTORY)) {
  console.log("Creating the demo company with a year of history…");
  await createDemoDirectory();
}
const app = await createServer(openDependencies(DATA_DIRECTORY));
allowPreviewOrigins(app);
await startServer(app);

console.log(
  `\nOttempera API: ${config.PUBLIC_URL} (delete dev/data to reset it)\nTest logins, with password "${TEST_PASSWORD}":`,
);
console.table({ ...TEST_EMAIL_BY_ROLE, "empty organization": NEW_ADMIN_EMAIL, "two organizations": CONSULTANT_EMAIL });
