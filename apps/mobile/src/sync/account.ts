import { getCalendarDate, type Membership } from "@ottempera/domain";
import type { Mutex } from "async-mutex";
import { countDistinct, eq, inArray, sql } from "drizzle-orm";
import isEqual from "fast-deep-equal";
import type { StoreApi } from "zustand/vanilla";

import type { Adapters } from "../adapters";
import { UNSENT_STATUSES } from "./outboxQueries";
import { pullStateSetting } from "./pullState";
import type { MemberClient } from "../api/memberClient";
import type { Database, DatabaseFile } from "../database/connection";
import { members, organizations, orgModules, outbox } from "../database/schema";
import type { AccountState, Profile } from "../stores/accountStore";

/** One membership on one server. Its cache, outbox and drafts are in a database file of their own. */
export interface Account extends DatabaseFile {
  membership: Membership;
  adapters: Adapters;
  api: MemberClient;
  store: StoreApi<AccountState>;
  /** Held for the whole of a sync. */
  syncMutex: Mutex;
}

async function readProfile({ membership, adapters }: Account, database: Database): Promise<Profile | null> {
  const rows = await database
    .select({ member: members.record, organization: organizations.record, orgModule: orgModules.record })
    .from(members)
    .innerJoin(organizations, eq(organizations.id, membership.orgId))
    .leftJoin(orgModules, sql`${orgModules.record} ->> 'enabled'`)
    .where(eq(members.id, membership.memberId));
  if (!rows[0]) {
    return null;
  }
  const { member, organization } = rows[0];
  const enabledModuleKeys = rows.flatMap(({ orgModule }) => orgModule?.moduleKey ?? []);
  return {
    member,
    organization,
    enabledModuleKeys,
    today: getCalendarDate(adapters.system.getCurrentTime(), organization.timeZone),
  };
}

async function readStoredState(account: Account, database: Database): Promise<Partial<AccountState>> {
  const { lastSyncedAt } = await pullStateSetting.read(database);
  const [counts] = await database
    .select({
      pendingCount: countDistinct(outbox.actionId),
      attentionCount: countDistinct(sql`case when ${outbox.status} = 'rejected' then ${outbox.actionId} end`),
    })
    .from(outbox)
    .where(inArray(outbox.status, UNSENT_STATUSES));
  const profile = lastSyncedAt === null ? null : await readProfile(account, database);
  const previousProfile = account.store.getState().profile;
  return { ...counts, lastSyncedAt, profile: isEqual(profile, previousProfile) ? previousProfile : profile };
}

/** Reads the stored state again, which notices a new day. Queries run again only if the profile changed. */
export function refreshAccountState(account: Account): Promise<void> {
  return account.runTransaction(async (database) => {
    const storedState = await readStoredState(account, database);
    account.store.setState(({ profile, cacheRevision }) => ({
      ...storedState,
      cacheRevision: storedState.profile === profile ? cacheRevision : cacheRevision + 1,
    }));
  });
}

/** Has the screens query again. */
export function invalidateQueries({ store }: Account): void {
  store.setState(({ cacheRevision }) => ({ cacheRevision: cacheRevision + 1 }));
}

/** Runs `callback` in a transaction and, once it is committed, updates the store's counts and profile. */
export async function commitStoredState<Result>(
  account: Account,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { result, storedState } = await account.runTransaction(async (database) => ({
    result: await callback(database),
    storedState: await readStoredState(account, database),
  }));
  account.store.setState(storedState);
  return result;
}

/** As `commitStoredState`, and then has the screens query again. */
export async function commitAccountChange<Result>(
  account: Account,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const result = await commitStoredState(account, callback);
  invalidateQueries(account);
  return result;
}
