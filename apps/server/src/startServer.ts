import { setTimeout } from "node:timers/promises";

import type { ApiInstance } from "./api/types";
import { startScheduler } from "./tasks/scheduler";

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** The listeners stay registered, because npm forwards a signal that the terminal has already delivered. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}

/** Listens and runs the jobs. On SIGINT or SIGTERM it lets the work in progress finish, and ends the process. */
export async function startServer(app: ApiInstance): Promise<void> {
  const { config, database } = app.dependencies;
  await app.listen({ host: config.HOST, port: config.PORT });
  const stopSignal = waitForStopSignal();
  const stopScheduler = startScheduler(app.dependencies, app.log);

  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    app.log.info({ signal }, "shutting down");
    // `close` ends only the connections that are idle now; this ends the others after their response.
    app.server.keepAliveTimeout = 1;
    // Transactions are synchronous, so the timeout interrupts none. Clients retry, and the jobs run again at start.
    await Promise.race([Promise.all([app.close(), stopScheduler()]), setTimeout(SHUTDOWN_TIMEOUT_MS)]);
    database.$client.close();
    process.exit();
  }

  void stopSignal.then(stopServer);
}
