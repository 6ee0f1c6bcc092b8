import type { ApiInstance } from "./api/types";
import { startScheduler } from "./tasks/scheduler";

/** Listens and runs the jobs. On SIGINT or SIGTERM it finishes the work in progress and closes the database. */
export async function startServer(app: ApiInstance): Promise<void> {
  const { config, database } = app.dependencies;
  await app.listen({ host: config.HOST, port: config.PORT });
  const stopScheduler = startScheduler(app.dependencies, app.log);

  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    app.log.info({ signal }, "shutting down");
    await Promise.all([app.close(), stopScheduler()]);
    database.$client.close();
  }

  process.once("SIGINT", (signal) => void stopServer(signal));
  process.once("SIGTERM", (signal) => void stopServer(signal));
}
