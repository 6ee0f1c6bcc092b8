// A service is a function of a context. Queries read the cache, commands write through the outbox, and server commands
// call the API directly.
import { getCalendarDate } from "@ottempera/domain";

import type { Adapters } from "../adapters";
import type { ApiClient } from "../api/http";
import type { Database } from "../database/connection";
import type { Profile } from "../stores/accountStore";
import { commitAccountChange, type Account } from "../sync/account";
import type { OutboxContext } from "../sync/enqueue";
import { synchronizeAccount } from "../sync/synchronize";

export interface QueryContext extends Profile {
  database: Database;
  adapters: Adapters;
  now: Date;
}

export interface CommandContext extends QueryContext, OutboxContext {}

export interface ServerContext extends QueryContext {
  api: ApiClient;
}

export interface PageRange {
  offset: number;
  limit: number;
}

export function createContext({ store, database, adapters, api, membership }: Account): ServerContext {
  const { profile } = store.getState();
  if (!profile) {
    throw new Error(`memberId=${membership.memberId} has not completed a first sync`);
  }
  const now = adapters.system.getCurrentTime();
  return { ...profile, today: getCalendarDate(now, profile.organization.timeZone), database, adapters, api, now };
}

/** Commits the local changes and outbox items of one user action in one transaction. It never waits for the network. */
export async function runCommand<Result>(
  account: Account,
  command: (context: CommandContext) => Promise<Result>,
): Promise<Result> {
  const actionId = account.adapters.system.generateId();
  const result = await commitAccountChange(account, (database) =>
    command({ ...createContext(account), database, actionId }),
  );
  account.store.setState(({ commandCount }) => ({ commandCount: commandCount + 1 }));
  return result;
}

/** Sends the queued changes that `command` may rely on, runs it, and pulls its result into the cache. */
export async function runServerCommand<Result>(
  account: Account,
  command: (context: ServerContext) => Promise<Result>,
): Promise<Result> {
  if (account.store.getState().pendingCount > 0) {
    await synchronizeAccount(account);
  }
  try {
    const result = await command(createContext(account));
    await synchronizeAccount(account);
    return result;
  } catch (error) {
    // A refusal often means that the cache is behind. The error is reported without waiting for the pull.
    void synchronizeAccount(account);
    throw error;
  }
}
