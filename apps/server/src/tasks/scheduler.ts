import { Cron } from "croner";
import type { FastifyBaseLogger } from "fastify";

import type { Dependencies } from "../core/context";
import { deleteExpiredTokens } from "./jobs/deleteExpiredTokens";
import { deleteOrphanedFiles } from "./jobs/deleteOrphanedFiles";
import { deliverMail } from "./jobs/deliverMail";
import { markOverdueActivities } from "./jobs/markOverdueActivities";
import { sendDailyDigests } from "./jobs/sendDailyDigests";
import { sendSupervisoryMail } from "./jobs/sendSupervisoryMail";

interface Job {
  name: string;
  cronPattern: string;
  runJob: (dependencies: Dependencies) => Promise<void>;
}

// Every time zone's midnight falls on a quarter hour. The jobs are idempotent, so the other runs change nothing.
const EVERY_QUARTER_HOUR = "1 */15 * * * *";
const EVERY_SECOND = "* * * * * *";
const EVERY_DAY = "0 20 2 * * *";

const JOBS: Job[] = [
  { name: "markOverdueActivities", cronPattern: EVERY_QUARTER_HOUR, runJob: markOverdueActivities },
  { name: "sendDailyDigests", cronPattern: EVERY_QUARTER_HOUR, runJob: sendDailyDigests },
  { name: "sendSupervisoryMail", cronPattern: EVERY_QUARTER_HOUR, runJob: sendSupervisoryMail },
  { name: "deliverMail", cronPattern: EVERY_SECOND, runJob: deliverMail },
  { name: "deleteExpiredTokens", cronPattern: EVERY_DAY, runJob: deleteExpiredTokens },
  { name: "deleteOrphanedFiles", cronPattern: EVERY_DAY, runJob: deleteOrphanedFiles },
];

/** Runs `job` now and then on its schedule, never twice at once. The returned function waits for a run to end. */
function scheduleJob(job: Job, dependencies: Dependencies, logger: FastifyBaseLogger): () => Promise<void> {
  let currentRun = Promise.resolve();
  const cron = new Cron(job.cronPattern, { protect: true, timezone: "UTC" }, () => {
    currentRun = job
      .runJob(dependencies)
      .catch((error: unknown) => logger.error({ err: error, job: job.name }, "job failed"));
    return currentRun;
  });
  void cron.trigger();
  return () => {
    cron.stop();
    return currentRun;
  };
}

/** Starts every job and returns the function that stops them. */
export function startScheduler(dependencies: Dependencies, logger: FastifyBaseLogger): () => Promise<void> {
  const stopCallbacks = JOBS.map((job) => scheduleJob(job, dependencies, logger));
  return async () => {
    await Promise.all(stopCallbacks.map((stopJob) => stopJob()));
  };
}
