import { randomUUID } from "node:crypto";

import type { Member, Organization } from "@ottempera/domain";
import { eq } from "drizzle-orm";

import type { Transaction } from "../../core/context";
import type { Database } from "../../core/database";
import { getRecordColumns } from "../../core/recordTables";
import { members, organizations, users } from "../../models";

type User = typeof users.$inferSelect;

const membershipColumns = { member: getRecordColumns(members), organization: getRecordColumns(organizations) };

export function findUserByEmail(database: Database, email: string): User | undefined {
  return database.select().from(users).where(eq(users.email, email)).get();
}

export function findUserById(database: Database, userId: string): User | undefined {
  return database.select().from(users).where(eq(users.id, userId)).get();
}

export function findOrCreateUser({ database }: Transaction, email: string): User {
  return (
    findUserByEmail(database, email) ?? database.insert(users).values({ id: randomUUID(), email }).returning().get()
  );
}

/** Returns the user's memberships, deactivated ones included, by organization name. */
export function listUserMemberships(
  database: Database,
  userId: string,
): { member: Member; organization: Organization }[] {
  return database
    .select(membershipColumns)
    .from(members)
    .innerJoin(organizations, eq(organizations.id, members.orgId))
    .where(eq(members.userId, userId))
    .orderBy(organizations.name)
    .all();
}
