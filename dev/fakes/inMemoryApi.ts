// The in-memory API is the real server on stand-in dependencies, so it repeats no rule.
import { createServer } from "../../apps/server/src/api/createServer";
import type { ApiInstance } from "../../apps/server/src/api/types";
import { readHttpConfig } from "../../apps/server/src/core/config";
import type { Dependencies } from "../../apps/server/src/core/context";
import { openDatabase } from "../../apps/server/src/core/database";
import { SERVER_MIGRATIONS_DIRECTORY } from "../paths";
import { createFakeClock, type FakeClock } from "./server/clock";
import { createFakeFileStorage, type FakeFileStorage } from "./server/fileStorage";
import { createFakeMailer, type FakeMailer } from "./server/mailer";

export interface InMemoryApi extends Dependencies {
  app: ApiInstance;
  clock: FakeClock;
  fileStorage: FakeFileStorage;
  mailer: FakeMailer;
}

export interface InMemoryApiOptions {
  now: string | Date;
  environment?: Record<string, string>;
  /** A file path or a serialized database, instead of an empty in-memory database. */
  databaseSource?: string | Buffer;
}

export async function createInMemoryApi({
  now,
  environment,
  databaseSource = ":memory:",
}: InMemoryApiOptions): Promise<InMemoryApi> {
  const dependencies = {
    config: readHttpConfig({ PUBLIC_URL: "https://ottempera.example.com", LOG_LEVEL: "error", ...environment }),
    database: openDatabase(databaseSource, SERVER_MIGRATIONS_DIRECTORY),
    clock: createFakeClock(now),
    fileStorage: createFakeFileStorage(),
    mailer: createFakeMailer(),
  };
  return { ...dependencies, app: await createServer(dependencies) };
}
