import type { Member, Organization } from "@ottempera/domain";

import type { HttpConfig } from "./config";
import type { Database } from "./database";
import type { FileStorage } from "../adapters/fileStorage";
import type { Mailer } from "../adapters/mailer";

export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

/** What an entry point hands to the server. */
export interface Dependencies {
  config: HttpConfig;
  database: Database;
  fileStorage: FileStorage;
  mailer: Mailer;
  clock: Clock;
}

export interface OrganizationContext {
  database: Database;
  now: Date;
  organization: Organization;
}

/** An authenticated member's request. */
export interface ReadContext extends OrganizationContext {
  member: Member;
}

/** Only `runTransaction` creates one, so a function that requires it cannot run outside a transaction. */
export interface Transaction {
  database: Database;
  now: Date;
  isTransaction: true;
}

/** A transaction in one organization. `member` is null when a job or the command line acts. */
export interface AuditedContext extends OrganizationContext, Transaction {
  member: Member | null;
}

export interface WriteContext extends AuditedContext {
  member: Member;
}
